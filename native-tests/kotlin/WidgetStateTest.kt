package app.dayhue.widget.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder

private const val FIRST_DATE = "2027-03-01"

private data class Summary(val totalCount: Int, val openCount: Int, val overdueCount: Int, val rowIds: List<String>)

private class ContentCase(val name: String, val date: String, val taps: List<CompletionTarget>, val expected: Summary?)

private class RowSelectionCase(
    val name: String,
    val maxRowCount: Int,
    val includesSubtasks: Boolean,
    val expectedRowIds: List<String>,
    val expectedHiddenCount: Int,
)

class WidgetStateTest {
    @get:Rule
    val temporaryDirectory = TemporaryFolder()

    @Test
    fun `passes the content cases`() {
        for (case in Fixtures.decode<Array<ContentCase>>("content-cases.json")) {
            val store = createStoreWithSnapshot()
            case.taps.forEach(store::writeTap)

            val content = store.readState().buildContent(case.date)

            val summary = content?.run { Summary(totalCount, openCount, overdueCount, listRowIds(rows)) }
            assertEquals(case.name, case.expected, summary)
        }
    }

    @Test
    fun `passes the row selection cases`() {
        for (case in Fixtures.decode<Array<RowSelectionCase>>("row-selection-cases.json")) {
            val selection = buildFirstDayContent().selectRows(case.maxRowCount, case.includesSubtasks)

            assertEquals(case.name, case.expectedRowIds, listRowIds(selection.visibleRows))
            assertEquals(case.name, case.expectedHiddenCount, selection.hiddenCount)
        }
    }

    @Test
    fun `gives a task row its title, color and due time`() {
        val expected = WidgetRow("gym", subtaskId = null, "Gym", "#1F9D55", "18:30")

        assertEquals(expected, buildFirstDayContent().rows.find { it.title == "Gym" })
    }

    @Test
    fun `gives a sub-task row the color of its parent`() {
        val expected = WidgetRow("gym", "stretch", "Stretch", "#1F9D55", dueTime = null)

        assertEquals(expected, buildFirstDayContent().rows.find { it.title == "Stretch" })
    }

    @Test
    fun `gives each row a distinct non-negative item id`() {
        val rows = buildFirstDayContent().rows

        assertEquals(rows.size, rows.map { it.itemId }.filter { it >= 0 }.toSet().size)
    }

    @Test
    fun `reports a task as done only after its last sub-task`() {
        val store = createStoreWithSnapshot()

        store.writeTap(CompletionTarget("roadmap", "slide", FIRST_DATE))
        assertFalse(store.readState().isTaskDone("roadmap", FIRST_DATE))

        store.writeTap(CompletionTarget("roadmap", "agenda", FIRST_DATE))
        assertTrue(store.readState().isTaskDone("roadmap", FIRST_DATE))
    }

    private fun createStoreWithSnapshot() = temporaryDirectory.createStore("snapshot.json" to "snapshot.json")

    private fun buildFirstDayContent() = createStoreWithSnapshot().readState().buildContent(FIRST_DATE)!!

    private fun listRowIds(rows: List<WidgetRow>) = rows.map { it.subtaskId ?: it.taskId }
}
