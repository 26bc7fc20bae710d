package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.EditorConnection
import app.kopou.keyboard.core.editor.ImeOptions
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.editor.KEYCODE_DEL
import app.kopou.keyboard.core.editor.KEYCODE_ENTER
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.SelectionCallbacks
import kotlin.test.Test
import kotlin.test.assertEquals

private const val IME_ACTION_SEARCH = 3
private const val NO_SUGGESTIONS_TEXT = InputTypes.TEXT or InputTypes.FLAG_NO_SUGGESTIONS

class FieldTypesTest {
    private fun createNoLearningHarness(): TypingHarness {
        val userWord = UserWord(1, "জিতুমণি", "jitu", Script.ASSAMESE, 0, "2025-01-01T00:00:00.000Z", null)
        return TypingHarness(
            imeOptions = ImeOptions.FLAG_NO_PERSONALIZED_LEARNING,
            suggester = createSuggester(listOf(userWord)),
        )
    }

    private fun createTerminalHarness() = TypingHarness(
        FakeEditor("", FakeEditorBehavior(SelectionCallbacks.ABSENT, returnsNullReads = true)),
        inputType = InputTypes.NULL,
    )

    @Test
    fun `a password is typed in English without a composing span`() {
        val harness = TypingHarness(inputType = InputTypes.PASSWORD or InputTypes.FLAG_CAP_SENTENCES)
        harness.typeInput("pass.1word")
        assertEquals("pass.1word", harness.editor.text)
        assertEquals("", harness.editor.composingText)
    }

    @Test
    fun `a password field has an empty strip in both modes`() {
        val harness = TypingHarness(layout = LayoutId.SIMPLE, inputType = InputTypes.PASSWORD)
        harness.typeInput("hel")
        assertEquals(emptyList(), harness.suggestionTexts)
        harness.typeInput("{space}{mode}ক")
        assertEquals(emptyList(), harness.suggestionTexts)
    }

    @Test
    fun `a no-suggestions field transliterates with an empty strip`() {
        val harness = TypingHarness(inputType = NO_SUGGESTIONS_TEXT)
        harness.typeInput("asam")
        assertEquals("অসম", harness.editor.composingText)
        assertEquals(emptyList(), harness.suggestionTexts)
    }

    @Test
    fun `a no-suggestions field is not auto-corrected`() {
        val harness = TypingHarness(inputType = NO_SUGGESTIONS_TEXT, settings = Settings(autoCorrectAs = true))
        harness.typeInput("bhal{space}")
        assertEquals("ভল ", harness.editor.text)
    }

    @Test
    fun `a no-learning field does not report a chosen user word`() {
        val harness = createNoLearningHarness()
        harness.typeInput("jitu{suggestion:জিতুমণি}")
        assertEquals("জিতুমণি ", harness.editor.text)
        assertEquals(emptyList(), harness.chosenUserWords)
    }

    @Test
    fun `a no-learning field has no hold actions`() {
        val harness = createNoLearningHarness()
        harness.typeInput("jitu")
        assertEquals(emptyList(), harness.describeHoldActions("জিতুমণি") + harness.describeHoldActions("jitu"))
    }

    @Test
    fun `an email field adds no space after a chosen word`() {
        val harness = TypingHarness(inputType = InputTypes.EMAIL)
        harness.typeInput("peopl{suggestion:people}@example.in")
        assertEquals("people@example.in", harness.editor.text)
    }

    @Test
    fun `a number field takes ASCII digits whatever the toggle does`() {
        val harness = TypingHarness(inputType = InputTypes.NUMBER)
        harness.typeInput("12{mode}.5")
        assertEquals("12.5", harness.editor.text)
    }

    @Test
    fun `enter in a search field commits the word and then searches once`() {
        val harness = TypingHarness(inputType = InputTypes.TEXT, imeOptions = IME_ACTION_SEARCH)
        val actions = mutableListOf<Triple<Int, String, String>>()
        harness.connection = object : EditorConnection by harness.editor {
            override fun performEditorAction(actionId: Int) {
                actions.add(Triple(actionId, harness.editor.text, harness.editor.composingText))
            }
        }
        harness.typeInput("asam{enter}")
        assertEquals(listOf(Triple(IME_ACTION_SEARCH, "অসম", "")), actions)
        assertEquals("অসম", harness.editor.text)
    }

    @Test
    fun `enter with NO_ENTER_ACTION inserts a newline`() {
        val harness = TypingHarness(imeOptions = IME_ACTION_SEARCH or ImeOptions.FLAG_NO_ENTER_ACTION)
        harness.typeInput("asam{enter}")
        assertEquals("অসম\n", harness.editor.text)
        assertEquals(emptyList(), harness.editor.performedActionIds)
    }

    @Test
    fun `enter in a single-line field without an action sends the key event`() {
        val harness = TypingHarness(inputType = InputTypes.TEXT)
        harness.typeInput("asam{enter}")
        assertEquals(listOf(KEYCODE_ENTER), harness.editor.sentKeyCodes)
    }

    @Test
    fun `a terminal receives backspace and enter as key events`() {
        val harness = createTerminalHarness()
        harness.typeInput("lss{backspace}{enter}")
        assertEquals("ls", harness.editor.text)
        assertEquals(listOf(KEYCODE_DEL, KEYCODE_ENTER), harness.editor.sentKeyCodes)
    }

    @Test
    fun `a terminal shows the preview without a composing span`() {
        val harness = createTerminalHarness()
        harness.typeInput("{mode}bhaal")
        assertEquals("ভাল", harness.editor.text)
        assertEquals("", harness.editor.composingText)
    }
}
