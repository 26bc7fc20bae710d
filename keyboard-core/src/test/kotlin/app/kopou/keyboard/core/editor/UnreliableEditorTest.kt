package app.kopou.keyboard.core.editor

import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.session.TypingHarness
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.SENTENCE_TEXT
import app.kopou.keyboard.core.testing.SelectionCallbacks
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

private val ENGLISH_SETTINGS = Settings(defaultMode = Script.ENGLISH)

class UnreliableEditorTest {
    private fun createUnreadableEditor(initialText: String, callbacks: SelectionCallbacks) =
        FakeEditor(initialText, FakeEditorBehavior(callbacks, returnsNullReads = true))

    private fun createDeferringEditor(initialText: String) =
        FakeEditor(initialText, FakeEditorBehavior(defersBatchEdits = true))

    @ParameterizedTest
    @EnumSource
    fun `typing reads nothing from the editor after the first word`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(FakeEditor("", FakeEditorBehavior(callbacks)))
        harness.typeInput("namaskaar{space}")
        val initialReadCount = harness.editor.readCount
        harness.typeInput("mai{space}bhaal{suggestion:ভাল}aachoo{backspace}^.{space}{backspace}{enter}")
        assertEquals(initialReadCount, harness.editor.readCount)
    }

    @ParameterizedTest
    @EnumSource
    fun `the old word does not return after the app clears its field`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(FakeEditor("", FakeEditorBehavior(callbacks)))
        harness.typeInput("k{backspace}asam")
        harness.editor.clearText()
        harness.typeInput("k")
        assertEquals("ক", harness.editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `the old word does not return after an unreadable field is cleared`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(createUnreadableEditor("", callbacks))
        harness.typeInput("asam")
        harness.editor.clearText()
        harness.typeInput("k")
        assertEquals("ক", harness.editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `null reads lose and double nothing on Phonetic`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(createUnreadableEditor("মই |", callbacks))
        harness.typeInput("bhaal{suggestion:ভাল},{space}aacho^k{space}{backspace}{backspace}.")
        assertEquals("মই ভাল, আছোঁ।", harness.editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `null reads lose and double nothing on Simple`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(createUnreadableEditor("", callbacks), LayoutId.SIMPLE)
        harness.typeInput("শিক{suggestion:ক্ষ}া{space}অসমী{suggestion:অসমীয়া}.")
        assertEquals("শিক্ষা অসমীয়া।", harness.editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `backspace on unknown text sends the delete key`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(createUnreadableEditor("মই 😀😀|", callbacks))
        harness.typeInput("{backspace}{backspace}khaao^")
        assertEquals("মই খাওঁ", harness.editor.text)
        assertEquals(listOf(KEYCODE_DEL, KEYCODE_DEL), harness.editor.sentKeyCodes)
    }

    @Test
    fun `backspace in an empty field sends the delete key`() {
        val harness = TypingHarness()
        harness.typeInput("{backspace}")
        assertEquals(listOf(KEYCODE_DEL), harness.editor.sentKeyCodes)
    }

    @Test
    fun `unknown text is not the start of a sentence`() {
        val harness = TypingHarness(
            createUnreadableEditor("hel|", SelectionCallbacks.IMMEDIATE),
            inputType = SENTENCE_TEXT,
            settings = ENGLISH_SETTINGS,
        )
        harness.typeInput("lo.{space}yes")
        assertEquals("hello. Yes", harness.editor.text)
    }

    @Test
    fun `short reads do not split an emoji`() {
        val harness = TypingHarness(FakeEditor("ক😀😀😀|", FakeEditorBehavior(maxReadLength = 3)))
        harness.typeInput("{backspace}{backspace}")
        assertEquals("ক😀", harness.editor.text)
    }

    @Test
    fun `backspace continues past the cached text`() {
        val harness = TypingHarness(FakeEditor("ক" + "👍🏽".repeat(400)))
        harness.typeInput("{backspace}".repeat(400))
        assertEquals("ক", harness.editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `an unknown, stale or reversed initial selection does not split a word`(callbacks: SelectionCallbacks) {
        for ((start, end) in listOf(-1 to -1, 0 to 0, 2 to 2, 9 to 1)) {
            val harness = TypingHarness(FakeEditor("মই |", FakeEditorBehavior(callbacks)))
            harness.session.startInput(
                FieldInfo(InputTypes.TEXT, initialSelectionStart = start, initialSelectionEnd = end),
            )
            harness.typeInput("{backspace}{space}bhaat{space}khaao^")
            assertEquals("মই ভাত খাওঁ", harness.editor.text, "initial selection $start..$end")
        }
    }

    @ParameterizedTest
    @EnumSource
    fun `selecting text during a word commits it, and the next key replaces the selection`(
        callbacks: SelectionCallbacks,
    ) {
        val harness = TypingHarness(FakeEditor("মই |", FakeEditorBehavior(callbacks)))
        harness.typeInput("bhaal")
        harness.editor.moveCursor(0, 2)
        harness.typeInput("si")
        assertEquals("সি| ভাল", harness.editor.textWithCursor)
    }

    @Test
    fun `a completion deletes nothing when the field has rejected part of the prefix`() {
        val harness = TypingHarness(FakeEditor("many |", FakeEditorBehavior(maxTextLength = 7)))
        harness.typeInput("{mode}peopl{suggestion:people}")
        assertEquals("many pe", harness.editor.text)
    }

    @Test
    fun `a correction applies when the editor returns the space as U+00A0`() {
        val harness = TypingHarness(layout = LayoutId.SIMPLE)
        harness.connection = object : EditorConnection by harness.editor {
            override fun getTextBeforeCursor(length: Int) =
                harness.editor.getTextBeforeCursor(length)?.replace(' ', '\u00A0')
        }
        harness.typeInput("সমুহ{space}{suggestion:সমূহ}")
        assertEquals("সমূহ ", harness.editor.text)
    }

    @Test
    fun `keys without a connection change nothing`() {
        val harness = TypingHarness()
        harness.connection = null
        harness.typeInput("asam{space}{backspace}{enter}")
        harness.connection = harness.editor
        harness.typeInput("k")
        assertEquals("ক", harness.editor.text)
    }

    @Test
    fun `a failed edit closes its batch on the same connection`() {
        val harness = TypingHarness()
        harness.connection = object : EditorConnection by harness.editor {
            override fun commitText(text: String) {
                harness.connection = FakeEditor()
                error("commitText failed")
            }
        }
        assertFailsWith<IllegalStateException> { harness.session.pressSpace() }
        assertEquals(0, harness.editor.batchDepth)
    }

    @Test
    fun `backspace deletes a character after the selection is collapsed to its start`() {
        val harness = TypingHarness(FakeEditor("one two"), inputType = SENTENCE_TEXT, settings = ENGLISH_SETTINGS)
        harness.editor.moveCursor(4, 7)
        harness.editor.moveCursor(4)
        harness.typeInput("{backspace}")
        assertEquals("one|two", harness.editor.textWithCursor)
    }

    @Test
    fun `backspace in repeated syllables inserts nothing in an editor that defers edits`() {
        val harness = TypingHarness(createDeferringEditor("হা".repeat(30)))
        harness.typeInput("{backspace}")
        assertEquals("হা".repeat(29) + "হ", harness.editor.text)
    }

    @Test
    fun `backspace past the cached text splits no emoji in an editor that defers edits`() {
        val harness = TypingHarness(createDeferringEditor("a😀".repeat(400)))
        for (pairCount in 399 downTo 0) {
            harness.typeInput("{backspace}")
            assertEquals("a😀".repeat(pairCount) + "a", harness.editor.text)
            harness.typeInput("{backspace}")
        }
    }

    @Test
    fun `backspace after a cursor step splits no emoji in an editor that defers edits`() {
        val editor = createDeferringEditor("a😀b")
        val harness = TypingHarness(editor, inputType = SENTENCE_TEXT, settings = ENGLISH_SETTINGS)
        harness.session.moveCursor(-1)
        harness.typeInput("{backspace}")
        assertEquals("a|b", editor.textWithCursor)
    }
}
