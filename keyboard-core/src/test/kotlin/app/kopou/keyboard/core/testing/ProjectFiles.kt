package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.platform.AssetReader
import kotlinx.serialization.json.Json
import java.io.File

/** Maven runs the tests in keyboard-core/. */
val projectDirectory: File = File("..").canonicalFile
val fixturesDirectory = File(projectDirectory, "__tests__/fixtures")

val generatedAssetReader = AssetReader { fileName -> File(projectDirectory, "assets/generated/$fileName").readText() }

inline fun <reified T> readFixture(path: String): T = Json.decodeFromString(File(fixturesDirectory, path).readText())
