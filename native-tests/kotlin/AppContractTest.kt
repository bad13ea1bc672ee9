package app.dayhue.widget.core

import org.junit.Assert.assertEquals
import org.junit.Test

private class ContractFixture(
    val taskId: String,
    val date: String,
    val taskUrl: String,
    val editorUrl: String,
    val todayUrl: String,
    val reminderId: String,
)

class AppContractTest {
    private val expected = Fixtures.decode<ContractFixture>("app-contract.json")

    @Test
    fun `builds the deep links of the app`() {
        assertEquals(expected.taskUrl, AppContract.buildTaskUrl(expected.taskId, expected.date))
        assertEquals(expected.editorUrl, AppContract.EDITOR_URL)
        assertEquals(expected.todayUrl, AppContract.TODAY_URL)
    }

    @Test
    fun `builds the reminder id of the app`() {
        assertEquals(expected.reminderId, AppContract.buildReminderId(expected.taskId, expected.date))
    }
}
