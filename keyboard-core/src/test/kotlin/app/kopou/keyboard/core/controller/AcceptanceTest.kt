package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.MULTILINE_TEXT
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

/** The keyboard's acceptance checks, from touch coordinates to the editor's text. */
class AcceptanceTest {
    @Test
    fun `check 3 - namaskaar and a space give the Assamese word`(): Unit = with(KeyboardDriver()) {
        typeText("namaskaar ")
        assertEquals("নমস্কাৰ ", editor.text)
    }

    @Test
    fun `check 4 - backspace removes one Latin letter from the preview`(): Unit = with(KeyboardDriver()) {
        typeText("kaa")
        assertEquals("কা", editor.composingText)
        tapKey(KeyAction.BACKSPACE)
        assertEquals("ক", editor.composingText)
    }

    @ParameterizedTest
    @EnumSource(names = ["SIMPLE", "OLD"])
    fun `check 5 - a conjunct replaces its consonant`(layout: LayoutId): Unit = with(KeyboardDriver(layout)) {
        tapKey("ক")
        assertEquals(setOf("ক্ষ", "ক্ত", "ক্ৰ"), suggestions.toSet())
        tapSuggestion("ক্ষ")
        assertEquals("ক্ষ", editor.text)
    }

    @ParameterizedTest
    @EnumSource
    fun `check 6 - the mode key gives English on the same keyboard`(layout: LayoutId): Unit =
        with(KeyboardDriver(layout)) {
            openField(inputType = MULTILINE_TEXT or InputTypes.FLAG_CAP_SENTENCES)
            tapKey(KeyAction.MODE)
            "hello".forEach { tapKey("$it") }
            assertEquals("hello", editor.text)
            assertEquals(0, host.switchCount)
        }

    @ParameterizedTest
    @CsvSource("ৰঙালী, rangaalii", "জিতুমণিকা, jitumaNikaa")
    fun `check 7 - an added word is the first suggestion`(word: String, latin: String): Unit = with(KeyboardDriver()) {
        addUserWord(word)
        typeText(latin)
        assertEquals(Suggestion(word, SuggestionKind.USER), scene.suggestionSlots.first().suggestion)
    }

    @Test
    fun `check 9 - a hidden word leaves the strip and is stored`(): Unit = with(KeyboardDriver()) {
        typeText("bhaal")
        chooseMenuItem("ভাল", "Hide word")
        waitUntilNoticeEnds()
        assertEquals(3, suggestions.size)
        assertFalse("ভাল" in suggestions)
        assertEquals(listOf("ভাল"), hiddenWords.readWords().map { it.word })
    }

    @Test
    fun `check 12 - the bundled assets alone transliterate and suggest`(): Unit = with(KeyboardDriver()) {
        typeText("asamii")
        assertEquals("অসমী", editor.composingText)
        tapSuggestion("অসমীয়া")
        assertEquals("অসমীয়া ", editor.text)
    }
}
