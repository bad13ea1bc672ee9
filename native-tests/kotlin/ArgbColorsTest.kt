package app.dayhue.widget.core

import org.junit.Assert.assertEquals
import org.junit.Test

private class OutlineCase(val name: String, val colorHex: String, val backgroundHex: String, val expected: Boolean)

class ArgbColorsTest {
    @Test
    fun `parses a hex color as opaque`() {
        assertEquals(0xFF1F9D55.toInt(), ArgbColors.parseHex("#1F9D55"))
    }

    @Test
    fun `passes the outline cases`() {
        for (case in Fixtures.decode<Array<OutlineCase>>("outline-cases.json")) {
            val color = ArgbColors.parseHex(case.colorHex)
            val background = ArgbColors.parseHex(case.backgroundHex)

            assertEquals(case.name, case.expected, ArgbColors.needsOutline(color, background))
        }
    }
}
