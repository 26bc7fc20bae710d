package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.editor.EnterAction
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.MULTILINE_TEXT
import app.kopou.keyboard.core.testing.PHONE_LANDSCAPE
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

private const val SENTENCE_CAPS = MULTILINE_TEXT or InputTypes.FLAG_CAP_SENTENCES

/** Faults that users report in other Assamese keyboards. */
class TypingFaultsTest {
    @ParameterizedTest
    @CsvSource("PHONETIC, guwaahaaTiir", "SIMPLE, গুৱাহাটীৰ", "OLD, গুৱাহাটীৰ")
    fun `wa and ra are the Assamese letters`(layout: LayoutId, input: String): Unit = with(KeyboardDriver(layout)) {
        typeText(input)
        assertEquals("গু\u09F1াহাটী\u09F0", editor.text)
    }

    @Test
    fun `auto-capitals do not change an Assamese letter`(): Unit = with(KeyboardDriver()) {
        openField(inputType = SENTENCE_CAPS)
        "tumi".forEach { tapKey("$it") }
        assertEquals("তুমি", editor.text)
    }

    @Test
    fun `English gets a capital after a full stop`(): Unit = with(KeyboardDriver()) {
        openField(FakeEditor("Ok."), SENTENCE_CAPS)
        tapKey(KeyAction.MODE)
        val points = listOf(findKey(KeyAction.SPACE), findKey("y"), findKey("e"), findKey("s"))
        points.forEach(screen::tapAt)
        assertEquals("Ok. Yes", editor.text)
    }

    @Test
    fun `the danda follows a chosen word with no gap`(): Unit = with(KeyboardDriver()) {
        typeText("bhaal")
        tapSuggestion("ভাল")
        tapKey(".")
        assertEquals("ভাল।", editor.text)
    }

    @ParameterizedTest
    @EnumSource(names = ["SIMPLE", "OLD"])
    fun `a long press on hasanta types the non-joiner`(layout: LayoutId): Unit = with(KeyboardDriver(layout)) {
        typeText("ডাউন্")
        chooseAlternative(findKey("্"), "\u200C")
        typeText("লোড")
        assertEquals("ডাউন্\u200Cলোড", editor.text)
    }

    @Test
    fun `a saved word keeps its non-joiner`(): Unit = with(KeyboardDriver()) {
        typeText("Daaun")
        chooseAlternative(findKey("c"), "`")
        typeText("loD")
        chooseMenuItem("Daaun`loD", "Save “ডাউন্\u200Cলোড”")
        assertEquals("ডাউন্\u200Cলোড", userWords.readWords().single().word)
    }

    @Test
    fun `suggestions continue after a vowel sign`(): Unit = with(KeyboardDriver(LayoutId.SIMPLE)) {
        addUserWord("ৰঙালী")
        typeText("ৰঙা")
        assertContains(suggestions, "ৰঙালী")
    }

    @Test
    fun `a sign from the symbol page joins the buffer`(): Unit = with(KeyboardDriver()) {
        typeText("aacho")
        tapKey(KeyAction.SYMBOLS)
        tapKey(KeyAction.MORE_SYMBOLS)
        typeText("^ ")
        assertEquals("আছোঁ ", editor.text)
    }

    @ParameterizedTest
    @CsvSource("ASSAMESE, ১২", "ENGLISH, 12")
    fun `digits in As follow the setting`(digitScript: Script, expected: String): Unit = with(KeyboardDriver()) {
        changeSettings(Settings(digitScript = digitScript))
        tapKey(KeyAction.SYMBOLS)
        typeText("12")
        assertEquals(expected, editor.text)
    }

    @Test
    fun `a long press on the danda types a dot`(): Unit = with(KeyboardDriver()) {
        typeText("Da")
        chooseAlternative(findKey("."), ".")
        assertEquals("ড.", editor.text)
    }

    @Test
    fun `globe commits the word once`() = assertCommitsOnce { tapKey(KeyAction.GLOBE) }

    @Test
    fun `hiding the keyboard commits the word once`() = assertCommitsOnce { controller.finishInputView() }

    @Test
    fun `rotation commits the word once`() = assertCommitsOnce { changeDisplay(PHONE_LANDSCAPE) }

    @Test
    fun `a hardware key commits the word once`() = assertCommitsOnce { controller.handleHardwareKey() }

    @Test
    fun `the literal types English without a toggle`(): Unit = with(KeyboardDriver()) {
        typeText("meeting")
        screen.tapAt(scene.suggestionSlots.last().bounds.center)
        typeText("aache")
        assertEquals("meeting আছে", editor.text)
    }

    @Test
    fun `enter commits the word and searches once`(): Unit = with(KeyboardDriver()) {
        val searchActionId = EnterAction.SEARCH.imeActionId!!
        openField(inputType = InputTypes.TEXT, imeOptions = searchActionId)
        typeText("asam")
        tapKey(KeyAction.ENTER)
        assertEquals("অসম", editor.text)
        assertEquals(listOf(searchActionId), editor.performedActionIds)
    }

    private fun assertCommitsOnce(trigger: KeyboardDriver.() -> Unit): Unit = with(KeyboardDriver()) {
        typeText("asam")
        trigger()
        assertEquals("", editor.composingText)
        controller.finishInput()
        assertEquals("অসম", editor.text)
    }
}
