package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.suggestions.PhoneticQuery
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.SENTENCE_TEXT
import app.kopou.keyboard.core.testing.SelectionCallbacks
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class LifecycleTest {
    @ParameterizedTest
    @EnumSource
    fun `a restart keeps the preview once and starts a new buffer`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(FakeEditor("", FakeEditorBehavior(callbacks)))
        harness.typeInput("asam")
        harness.startInput(isRestart = true)
        harness.typeInput("iiyaa")
        assertEquals("অসমীয়া", harness.editor.text)
    }

    @Test
    fun `a toggle survives a restart`() {
        val harness = TypingHarness()
        harness.typeInput("{mode}")
        harness.startInput(isRestart = true)
        assertEquals(Script.ENGLISH, harness.session.mode)
    }

    @Test
    fun `a restart into a password field discards the toggle`() {
        val harness = TypingHarness(settings = Settings(defaultMode = Script.ENGLISH))
        harness.typeInput("{mode}")
        harness.session.startInput(harness.editor.createFieldInfo(InputTypes.WEB_PASSWORD), isRestart = true)
        assertEquals(Script.ENGLISH, harness.session.mode)
    }

    @Test
    fun `hiding the keyboard and finishing input leave the word once`() {
        val harness = TypingHarness()
        harness.typeInput("asam{commit}")
        harness.session.finishInput()
        assertEquals("অসম", harness.editor.text)
        assertEquals("", harness.editor.composingText)
    }

    @Test
    fun `a buffer does not follow the focus when the old connection is gone`() {
        val harness = TypingHarness()
        val nextEditor = FakeEditor()
        harness.typeInput("asam")
        harness.connection = nextEditor
        harness.session.startInput(nextEditor.createFieldInfo())
        harness.typeInput("k")
        assertEquals("ক", nextEditor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `text from a hardware key follows the committed preview`(callbacks: SelectionCallbacks) {
        val harness = TypingHarness(FakeEditor("", FakeEditorBehavior(callbacks)))
        harness.typeInput("asam")
        harness.session.handleHardwareKey()
        harness.editor.commitText(" ")
        harness.typeInput("aamaar")
        assertEquals("অসম আমাৰ", harness.editor.text)
    }

    @Test
    fun `typing works before the dictionary has loaded`() {
        val harness = TypingHarness(suggester = null)
        harness.typeInput("namaskaar{space}")
        assertEquals("নমস্কাৰ ", harness.editor.text)
    }

    @Test
    fun `the strip gains words when the dictionary loads during a word`() {
        val harness = TypingHarness(suggester = null)
        harness.typeInput("bhaal")
        assertEquals(listOf("bhaal"), harness.suggestionTexts)
        harness.session.suggester = createSuggester()
        assertContains(harness.suggestionTexts, "ভাল")
    }

    @Test
    fun `turning suggestions off empties the strip and keeps the buffer`() {
        val harness = TypingHarness()
        harness.typeInput("bhaal")
        harness.session.settings = Settings(suggestions = false)
        assertEquals(emptyList(), harness.suggestionTexts)
        assertEquals("bhaal", harness.session.composing)
    }

    @Test
    fun `settings that load after input has started set the mode`() {
        val harness = TypingHarness()
        harness.session.settings = Settings(defaultMode = Script.ENGLISH)
        assertEquals(Script.ENGLISH, harness.session.mode)
    }

    @Test
    fun `the suggester is asked once for each key`() {
        val dictionarySuggester = createSuggester()
        val buffers = mutableListOf<String>()
        val suggester = object : Suggester by dictionarySuggester {
            override fun suggestPhonetic(query: PhoneticQuery) =
                dictionarySuggester.suggestPhonetic(query).also { buffers.add(query.buffer) }
        }
        TypingHarness(settings = Settings(autoCorrectAs = true), suggester = suggester).typeInput("moi{space}")
        assertEquals(listOf("m", "mo", "moi"), buffers)
    }

    @Test
    fun `a suggestion that has left the strip is ignored`() {
        val harness = TypingHarness()
        harness.typeInput("bhaal")
        val literal = harness.findSuggestion("bhaal")
        repeat(2) { harness.session.chooseSuggestion(literal) }
        assertEquals("bhaal ", harness.editor.text)
    }

    @Test
    fun `a pressed shift survives a restart`() {
        val harness = TypingHarness()
        harness.typeInput("{shift}")
        harness.startInput(isRestart = true)
        harness.typeInput("t")
        assertEquals("ট", harness.editor.text)
    }

    @Test
    fun `a restart after the toggle does not arm shift`() {
        val harness = TypingHarness(inputType = SENTENCE_TEXT)
        harness.typeInput("{mode}")
        harness.startInput(isRestart = true)
        harness.typeInput("hello")
        assertEquals("hello", harness.editor.text)
    }

    @Test
    fun `a hidden keyboard reads nothing while a hardware keyboard types`() {
        val harness = TypingHarness(inputType = SENTENCE_TEXT, settings = Settings(defaultMode = Script.ENGLISH))
        harness.session.handleHardwareKey()
        harness.editor.commitText("a")
        assertEquals(0, harness.editor.readCount)
    }
}
