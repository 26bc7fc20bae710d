package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.testing.readFixture
import kotlinx.serialization.Serializable
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import kotlin.test.assertEquals

class WordValidationTest {
    @Serializable
    private class WordCase(val name: String, val word: String, val script: Script, val expectedError: String?)

    @Serializable
    private class LatinCase(val name: String, val latin: String, val expectedError: String?)

    @Serializable
    private class ValidationFixture(val words: List<WordCase>, val latinSpellings: List<LatinCase>)

    private val fixture = readFixture<ValidationFixture>("wordValidation.json")

    @TestFactory
    fun `a word gives the expected error`() = fixture.words.map { case ->
        dynamicTest(case.name) {
            assertEquals(toEnumName(case.expectedError), validateWord(case.word, case.script)?.name)
        }
    }

    @TestFactory
    fun `a Latin spelling gives the expected error`() = fixture.latinSpellings.map { case ->
        dynamicTest(case.name) { assertEquals(toEnumName(case.expectedError), validateLatin(case.latin)?.name) }
    }

    private fun toEnumName(camelCaseName: String?) = camelCaseName?.replace(Regex("[A-Z]"), "_$0")?.uppercase()
}
