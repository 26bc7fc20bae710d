package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.testing.fixturesDirectory
import org.junit.jupiter.api.DynamicTest
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import java.io.File
import kotlin.test.assertTrue

class TypingFixturesTest {
    @TestFactory
    fun `each case passes in every kind of editor`(): List<DynamicTest> {
        val overridePath = System.getenv("TYPING_FIXTURES_DIR")
        val directory = if (overridePath.isNullOrEmpty()) File(fixturesDirectory, "typing") else File(overridePath)
        val files = directory.listFiles().orEmpty().filter { it.extension == "json" }.sorted()
        assertTrue(files.isNotEmpty(), "$directory contains no JSON file")
        return files.flatMap { file ->
            parseTypingCases(file.readText()).map { case ->
                dynamicTest("${file.name}: ${case.name}") { EQUIVALENT_EDITORS.keys.forEach(case::assertResults) }
            }
        }
    }
}
