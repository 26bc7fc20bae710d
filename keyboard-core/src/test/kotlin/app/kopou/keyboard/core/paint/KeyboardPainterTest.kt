package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.ThemeSetting
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.PHONE
import app.kopou.keyboard.core.testing.RecordingCanvas
import app.kopou.keyboard.core.testing.SMALL_PHONE
import app.kopou.keyboard.core.testing.UI_MODE_DAY
import app.kopou.keyboard.core.testing.UI_MODE_NIGHT
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotEquals
import kotlin.test.assertNotNull
import kotlin.test.assertTrue

class KeyboardPainterTest {
    private val keyboard = KeyboardDriver()
    private val colors get() = keyboard.scene.style.colors

    @ParameterizedTest
    @CsvSource(
        "SYSTEM, $UI_MODE_DAY, FFE3E8F0",
        "SYSTEM, $UI_MODE_NIGHT, FF111827",
        "LIGHT, $UI_MODE_NIGHT, FFE3E8F0",
        "DARK, $UI_MODE_DAY, FF111827",
    )
    fun `the background follows the theme`(theme: ThemeSetting, uiMode: Int, expected: String): Unit = with(keyboard) {
        changeSettings(Settings(theme = theme))
        changeDisplay(PHONE.copy(uiMode = uiMode))
        assertEquals(expected, "%08X".format(paintFrame().getColorAt(Point(0f, 0f))))
    }

    @Test
    fun `an unchanged scene is repainted without measuring text`(): Unit = with(keyboard) {
        typeText("bhaal")
        screen.holdAt(findKey("d"))
        assertNotEquals(0, paintFrame().measureCount)
        assertEquals(0, paintFrame().measureCount)
    }

    @Test
    fun `returning to a page measures no text`(): Unit = with(keyboard) {
        paintFrame()
        tapKey(KeyAction.SYMBOLS)
        paintFrame()
        tapKey(KeyAction.LETTERS)
        assertEquals(0, paintFrame().measureCount)
    }

    @Test
    fun `a pressed key changes colour`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.SPACE))
        assertEquals(colors.keyPressed, paintFrame().getColorAt(findKey(KeyAction.SPACE)))
    }

    @Test
    fun `a pressed letter shows a preview above its key`(): Unit = with(keyboard) {
        screen.pressAt(findKey("g"))
        val (label, preview) = paintFrame().runs.filter { it.text == "g" }
        assertTrue(preview.baseline < label.baseline - label.size)
    }

    @Test
    fun `the first alternative is a hint in the top right corner`(): Unit = with(keyboard) {
        val hint = paintFrame().runs.single { it.text == "১" }
        assertTrue(hint.centerX > findKey("q").x && hint.baseline < findKey("q").y)
    }

    @ParameterizedTest
    @EnumSource
    fun `labels fit their keys on a small phone`(layout: LayoutId): Unit = with(KeyboardDriver(layout)) {
        changeDisplay(SMALL_PHONE)
        val canvas = paintFrame()
        for (run in canvas.runs) {
            val bounds = scene.keyGrid.findNearestKey(Point(run.centerX, run.baseline)).bounds
            val halfWidth = canvas.measureRun(run) / 2
            assertTrue(run.centerX - halfWidth >= bounds.left && run.centerX + halfWidth <= bounds.right, run.text)
        }
    }

    @Test
    fun `each enter action has its own icon`(): Unit = with(keyboard) {
        val icons = (1..7).map { imeAction ->
            openField(inputType = InputTypes.TEXT, imeOptions = imeAction)
            paintFrame().runs.single { it.color == colors.accentKeyLabel }.text
        }
        assertEquals(7, icons.distinct().size)
    }

    @Test
    fun `the best word and the literal are styled apart`(): Unit = with(keyboard) {
        typeText("bhaal")
        val runs = paintFrame().runs.filter { it.text in suggestions }
        assertEquals(listOf(colors.accentLabel, colors.label, colors.secondaryLabel), runs.map { it.color })
    }

    @Test
    fun `only the word that space will pick has a background`(): Unit = with(keyboard) {
        changeSettings(Settings(autoCorrectAs = true))
        typeText("bhal")
        val canvas = paintFrame()
        val fills = scene.suggestionSlots.map { canvas.getColorAt(it.bounds.center) }
        assertEquals(listOf(colors.key, colors.background, colors.background), fills)
    }

    @ParameterizedTest
    @CsvSource("abcde, abcde, 10", "abcdef, abcdef, 8.33", "abcdefghij, …efghij, 7.14", "বিশ্ববিদ্যালয়, …লয়, 10")
    fun `a long word shrinks and then loses whole clusters from its start`(
        text: String,
        expected: String,
        size: Float,
    ) {
        val run = RecordingCanvas().fitText(text, TextStyle(size = 10f, color = 0), Point(0f, 0f), maxWidth = 30f)
        assertEquals(expected, run.text)
        assertEquals(size, run.size, absoluteTolerance = 0.01f)
    }

    @Test
    fun `every font asset exists`() {
        KeyboardFont.entries.mapNotNull { it.assetPath }.forEach { assertNotNull(findFontFile(it), it) }
    }
}
