package app.dayhue.widget.core

import com.google.gson.Gson
import org.junit.rules.TemporaryFolder
import java.io.File
import java.util.UUID

/** Paths are relative to fixtures/widget. The tests run from the repository root. */
object Fixtures {
    fun getFile(path: String): File = File("fixtures/widget", path)

    fun listPaths(directory: String): List<String> = getFile(directory).list()!!.map { "$directory/$it" }

    inline fun <reified T> decode(path: String): T = Gson().fromJson(getFile(path).readText(), T::class.java)
}

/** Creates a store in a new directory. [files] maps each path in it to a fixture path. */
fun TemporaryFolder.createStore(vararg files: Pair<String, String>): WidgetStore {
    val filesDirectory = newFolder()
    for ((path, fixturePath) in files) Fixtures.getFile(fixturePath).copyTo(File(filesDirectory, "widget/$path"))
    return WidgetStore(filesDirectory)
}

fun WidgetStore.writeTap(target: CompletionTarget) =
    writeIntent(CompletionIntent(UUID.randomUUID().toString(), target, createdAtMs = 0))
