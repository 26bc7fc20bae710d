package app.kopou.keyboard.core.editor

import app.kopou.keyboard.core.session.TypingHarness
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.SelectionCallbacks
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertEquals

class CursorMovementTest {
    @ParameterizedTest
    @CsvSource(
        "abc|, -2, a|bc",
        "নমস্কাৰ|, -2, নম|স্কাৰ",
        "নম|স্কাৰ, 1, নমস্কা|ৰ",
        "সময়|, -1, সম|য়",
        "a👩🏽‍💻|, -1, a|👩🏽‍💻",
        "|🇮🇳🇮🇳, 1, 🇮🇳|🇮🇳",
        "a|bc|d, -1, a|bcd",
        "a|bc|d, 1, abc|d",
    )
    fun `a step moves over one cluster or collapses the selection`(text: String, stepCount: Int, expectedText: String) {
        val harness = TypingHarness(FakeEditor(text))
        harness.session.moveCursor(stepCount)
        assertEquals(expectedText, harness.editor.textWithCursor)
    }

    @ParameterizedTest
    @CsvSource("-5, |ab", "5, ab|")
    fun `the cursor stops at the edge without a key event that would move the focus`(
        stepCount: Int,
        expectedText: String,
    ) {
        val harness = TypingHarness(FakeEditor("a|b"))
        harness.session.moveCursor(stepCount)
        assertEquals(expectedText, harness.editor.textWithCursor)
        assertEquals(emptyList(), harness.editor.sentKeyCodes)
    }

    @ParameterizedTest
    @EnumSource
    fun `a move commits the word, and typing continues at the cursor`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(FakeEditor("", FakeEditorBehavior(callbacks)))
        harness.typeInput("aar")
        harness.session.moveCursor(-1)
        harness.typeInput("maa")
        assertEquals("আমা|ৰ", harness.editor.textWithCursor)
    }

    @Test
    fun `a stale initial selection does not make the cursor jump`() {
        val harness = TypingHarness(FakeEditor("abcde|"))
        harness.session.startInput(FieldInfo(InputTypes.TEXT, initialSelectionStart = 2, initialSelectionEnd = 2))
        harness.session.moveCursor(-1)
        assertEquals("abcd|e", harness.editor.textWithCursor)
    }

    @Test
    fun `arrow keys move the cursor in unknown text`() {
        val harness = TypingHarness(FakeEditor("abc|", FakeEditorBehavior(returnsNullReads = true)))
        harness.session.moveCursor(-2)
        assertEquals(listOf(KEYCODE_DPAD_LEFT, KEYCODE_DPAD_LEFT), harness.editor.sentKeyCodes)
    }
}
