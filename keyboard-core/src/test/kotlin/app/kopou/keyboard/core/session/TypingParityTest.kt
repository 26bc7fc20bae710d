package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.testing.runTypeScript
import org.junit.jupiter.api.DynamicTest
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import kotlin.test.assertTrue

class TypingParityTest {
    @TestFactory
    fun `random key sequences give the same result as in TypeScript`(): List<DynamicTest> {
        val cases = parseTypingCases(runTypeScript("test/parity/printTypingCases.ts"))
        assertTrue(cases.isNotEmpty())
        return EQUIVALENT_EDITORS.keys.map { editorName ->
            dynamicTest(editorName) { cases.forEach { it.assertResults(editorName) } }
        }
    }
}
