package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.editor.EnterAction
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.SystemInsets
import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LanguageSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.ThemeSetting
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.PHONE_LANDSCAPE
import app.kopou.keyboard.core.testing.SMALL_PHONE
import app.kopou.keyboard.core.testing.TABLET
import app.kopou.keyboard.core.testing.TABLET_LANDSCAPE
import app.kopou.keyboard.core.testing.projectDirectory
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import java.awt.image.BufferedImage
import java.io.File
import javax.imageio.ImageIO
import kotlin.test.Test

private val SAMPLE_INPUTS = mapOf(LayoutId.PHONETIC to "namaskaar", LayoutId.SIMPLE to "শিক", LayoutId.OLD to "আমাৰ স")

private val OTHER_DISPLAYS = mapOf(
    "small" to SMALL_PHONE,
    "landscape" to PHONE_LANDSCAPE,
    "tablet" to TABLET,
    "tablet-landscape" to TABLET_LANDSCAPE,
)

/** Renders the painter to screenshots/keyboard/. Surefire runs this class only when it is named. */
internal class KeyboardScreenshots {
    private val outputDirectory = File(projectDirectory, "screenshots/keyboard").apply { mkdirs() }

    @ParameterizedTest
    @EnumSource
    fun renderPages(layout: LayoutId) = runInBothThemes(layout) {
        typeText(SAMPLE_INPUTS.getValue(layout))
        saveScreenshot("${layout.id}-letters")
        tapKey(KeyAction.SHIFT)
        saveScreenshot("${layout.id}-shifted")
        tapKey(KeyAction.SYMBOLS)
        saveScreenshot("${layout.id}-symbols")
        tapKey(KeyAction.MORE_SYMBOLS)
        saveScreenshot("${layout.id}-more-symbols")
        tapKey(KeyAction.LETTERS)
        tapKey(KeyAction.MODE)
        doubleTapShift()
        typeText(" HEL")
        saveScreenshot("${layout.id}-english-locked")
    }

    @ParameterizedTest
    @EnumSource
    fun renderFormFactors(layout: LayoutId) = runInBothThemes(layout) {
        for ((name, display) in OTHER_DISPLAYS) {
            changeDisplay(display)
            openField()
            typeText(SAMPLE_INPUTS.getValue(layout))
            saveScreenshot("$name-${layout.id}")
        }
    }

    @ParameterizedTest
    @EnumSource
    fun renderHeights(height: HeightSetting) = runInBothThemes(LayoutId.SIMPLE, Settings(height = height)) {
        controller.updateInsets(SystemInsets(bottom = 48))
        typeText("অসমী")
        saveScreenshot("height-$height")
    }

    @ParameterizedTest
    @CsvSource(
        "number, 0x2, DONE",
        "phone, 0x3, NEXT",
        "date, 0x4, PREVIOUS",
        "email, 0x21, SEND",
        "uri, 0x11, GO",
        "search, 0x1, SEARCH",
    )
    fun renderFields(name: String, inputType: Int, action: EnterAction) = runInBothThemes {
        openField(inputType = inputType, imeOptions = action.imeActionId!!)
        saveScreenshot("field-$name")
    }

    @ParameterizedTest
    @CsvSource("top-row, PHONETIC, p", "full-stop, PHONETIC, .", "ra, SIMPLE, ৰ", "hasanta, OLD, ্")
    fun renderPopups(name: String, layout: LayoutId, key: String) = runInBothThemes(layout) {
        screen.pressAt(findKey(key))
        saveScreenshot("preview-$name")
        screen.holdAt(findKey(key))
        saveScreenshot("popup-$name")
    }

    @ParameterizedTest
    @CsvSource("en, ENGLISH", "as, ASSAMESE")
    fun renderMenus(name: String, language: LanguageSetting) =
        runInBothThemes(settings = Settings(language = language)) {
            typeText("namaskaar")
            openMenu("নমস্কাৰ")
            saveScreenshot("menu-word-$name")
            screen.tapAt(findMenuItem(menuLabels.first()))
            saveScreenshot("notice-saved-$name")
            waitUntilNoticeEnds()
            screen.holdAt(findSuggestion("namaskaar"))
            screen.moveTo(findMenuItem(menuLabels.first()))
            saveScreenshot("menu-literal-$name")
            screen.releasePointer()
            scheduler.runUntilIdle()
            saveScreenshot("notice-duplicate-$name")
        }

    @Test
    fun renderStrips() = runInBothThemes(settings = Settings(autoCorrectAs = true)) {
        typeText("bhal")
        saveScreenshot("strip-auto-correction")
        typeText(" bishwabidyaalayasamuuh")
        saveScreenshot("strip-long-words")
    }

    @Test
    fun renderEmojiPanels() = runInBothThemes {
        val panel = openEmojiPanel()
        saveScreenshot("emoji")
        panel.scroller.scrollTo(panel.sections[3].headerBounds.top - panel.bounds.center.y)
        saveScreenshot("emoji-scrolled")
        for ((name, display) in OTHER_DISPLAYS) {
            changeDisplay(display)
            saveScreenshot("$name-emoji")
        }
    }

    private fun runInBothThemes(
        layout: LayoutId = LayoutId.PHONETIC,
        settings: Settings = Settings(),
        steps: KeyboardDriver.() -> Unit,
    ) {
        for (theme in listOf(ThemeSetting.LIGHT, ThemeSetting.DARK)) {
            KeyboardDriver(layout, settings.copy(theme = theme), Java2dCanvas.glyphChecker).steps()
        }
    }

    private fun KeyboardDriver.saveScreenshot(name: String) {
        val bounds = scene.frame.viewBounds
        val image = BufferedImage(bounds.width.toInt(), bounds.height.toInt(), BufferedImage.TYPE_INT_RGB)
        controller.paintKeyboard(Java2dCanvas(image))
        val themeName = if (controller.isDarkTheme) "dark" else "light"
        ImageIO.write(image, "png", File(outputDirectory, "$name-$themeName.png"))
    }
}
