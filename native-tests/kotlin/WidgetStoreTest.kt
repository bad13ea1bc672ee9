package app.dayhue.widget.core

import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.File
import kotlin.concurrent.thread

class WidgetStoreTest {
    @get:Rule
    val temporaryDirectory = TemporaryFolder()

    @Test
    fun `reads no days from a missing directory`() {
        assertEquals(0, temporaryDirectory.createStore().readState().days.size)
    }

    @Test
    fun `reads no days from an invalid snapshot`() {
        for (fixturePath in Fixtures.listPaths("invalid-snapshots")) {
            val store = temporaryDirectory.createStore("snapshot.json" to fixturePath)

            assertEquals(fixturePath, 0, store.readState().days.size)
        }
    }

    @Test
    fun `reads the next snapshot while the current one is being replaced`() {
        val store = temporaryDirectory.createStore("snapshot.next.json" to "snapshot.json")

        assertEquals(4, store.readState().days.size)
    }

    @Test
    fun `reads the current snapshot while the next one is being written`() {
        val store = temporaryDirectory.createStore(
            "snapshot.json" to "snapshot.json",
            "snapshot.next.json" to "invalid-snapshots/truncated.txt",
        )

        assertEquals(4, store.readState().days.size)
    }

    @Test
    fun `skips an invalid intent and reads the others`() {
        val target = CompletionTarget("gym", subtaskId = null, "2027-03-01")
        for (fixturePath in Fixtures.listPaths("invalid-intents")) {
            val store = temporaryDirectory.createStore("intents/0-invalid.json" to fixturePath)
            store.writeTap(target)

            assertEquals(fixturePath, listOf(target), store.readState().intents.map { it.target })
        }
    }

    @Test
    fun `skips an intent that has not been renamed yet`() {
        val store = temporaryDirectory.createStore("intents/0-pending.tmp" to Fixtures.listPaths("intents")[0])

        assertEquals(0, store.readState().intents.size)
    }

    @Test
    fun `writes intents with the names and content of the fixtures`() {
        val store = WidgetStore(temporaryDirectory.root)
        for (path in Fixtures.listPaths("intents")) {
            val expectedText = Fixtures.getFile(path).readText()

            store.writeIntent(WidgetJson.decodeIntent(expectedText))

            val writtenText = File(temporaryDirectory.root, "widget/$path").readText()
            assertEquals(JsonParser.parseString(expectedText), JsonParser.parseString(writtenText))
        }
    }

    @Test
    fun `keeps every concurrently written intent`() {
        val store = temporaryDirectory.createStore()
        val targets = List(200) { index -> CompletionTarget("task-$index", subtaskId = null, "2027-03-01") }

        targets.map { target -> thread { store.writeTap(target) } }.forEach { it.join() }

        assertEquals(targets.toSet(), store.readState().intents.map { it.target }.toSet())
    }
}
