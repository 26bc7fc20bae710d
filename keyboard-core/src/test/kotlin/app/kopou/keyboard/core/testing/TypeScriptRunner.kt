package app.kopou.keyboard.core.testing

import java.io.File

/** Runs the script at [scriptPath], relative to the project directory, and returns its standard output. */
fun runTypeScript(scriptPath: String): String {
    val errorFile = File.createTempFile("tsx-stderr", ".txt")
    try {
        val process = ProcessBuilder(File(projectDirectory, "node_modules/.bin/tsx").path, scriptPath)
            .directory(projectDirectory)
            .redirectError(errorFile)
            .start()
        val output = process.inputStream.bufferedReader().use { it.readText() }
        val exitCode = process.waitFor()
        check(exitCode == 0) { "$scriptPath exited with code $exitCode:\n${errorFile.readText()}" }
        return output
    } finally {
        errorFile.delete()
    }
}
