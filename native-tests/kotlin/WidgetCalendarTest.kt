package app.dayhue.widget.core

import org.junit.After
import org.junit.Assert.assertEquals
import org.junit.Test
import java.time.OffsetDateTime
import java.util.Locale
import java.util.TimeZone

private class DayChangeCase(
    val name: String,
    val timeZone: String,
    val now: String,
    val expectedDate: String,
    val expectedNextDayStart: String,
)

class WidgetCalendarTest {
    private val originalLocale = Locale.getDefault()

    @After
    fun restoreLocale() = Locale.setDefault(originalLocale)

    @Test
    fun `passes the day change cases`() {
        for (case in Fixtures.decode<Array<DayChangeCase>>("day-change-cases.json")) {
            val timeZone = TimeZone.getTimeZone(case.timeZone)
            val nowMs = parseInstantMs(case.now)
            val expectedNextDayStartMs = parseInstantMs(case.expectedNextDayStart)

            assertEquals(case.name, case.expectedDate, WidgetCalendar.formatDate(nowMs, timeZone))
            assertEquals(case.name, expectedNextDayStartMs, WidgetCalendar.findNextDayStartMs(nowMs, timeZone))
        }
    }

    @Test
    fun `formats a Gregorian date on a device with the Buddhist calendar and Thai digits`() {
        Locale.setDefault(Locale.forLanguageTag("th-TH-u-ca-buddhist-nu-thai"))

        val date = WidgetCalendar.formatDate(parseInstantMs("2027-03-01T09:00:00Z"), TimeZone.getTimeZone("UTC"))

        assertEquals("2027-03-01", date)
    }

    @Test
    fun `formats a time for the 24-hour setting`() {
        assertEquals("18:30", WidgetCalendar.formatTime("18:30", is24Hour = true))
    }

    @Test
    fun `formats a time for the 12-hour setting`() {
        val labels = listOf("00:05", "12:00", "18:30").map { WidgetCalendar.formatTime(it, is24Hour = false) }

        assertEquals(listOf("12:05 AM", "12:00 PM", "6:30 PM"), labels)
    }

    @Test
    fun `formats the month and day of a date`() {
        assertEquals("Mar 1", WidgetCalendar.formatMonthAndDay("2027-03-01"))
    }

    private fun parseInstantMs(text: String) = OffsetDateTime.parse(text).toInstant().toEpochMilli()
}
