package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.session.EQUIVALENT_EDITORS
import app.kopou.keyboard.core.session.parseTypingCases
import app.kopou.keyboard.core.testing.runTypeScript
import kotlin.test.Test
import kotlin.test.assertEquals

class SuggestionParityTest {
    @Test
    fun `2,000 seeded inputs give the same strips as in TypeScript`() {
        val cases = parseTypingCases(runTypeScript("test/parity/printSuggestionCases.ts"))
        assertEquals(2000, cases.size)
        cases.forEach { it.assertResults(EQUIVALENT_EDITORS.keys.first()) }
    }
}
