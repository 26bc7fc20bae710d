package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.SystemInsets
import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.PHONE
import app.kopou.keyboard.core.testing.PHONE_LANDSCAPE
import app.kopou.keyboard.core.testing.widthPixels
import app.kopou.keyboard.core.touch.TouchEffects
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class KeyboardControllerTest {
    private val keyboard = KeyboardDriver()

    private val firstKeyLabel get() = keyboard.scene.keyGrid.keys.first().key.label

    @ParameterizedTest
    @EnumSource
    fun `the height is the same on every page and in both modes`(layout: LayoutId): Unit =
        with(KeyboardDriver(layout)) {
            val expectedHeight = controller.measureHeight(PHONE.widthPixels)
            val actions =
                listOf(KeyAction.SHIFT, KeyAction.MODE, KeyAction.SYMBOLS, KeyAction.MORE_SYMBOLS, KeyAction.EMOJI)
            for (action in actions) {
                tapKey(action)
                assertEquals(expectedHeight, controller.measureHeight(PHONE.widthPixels))
            }
        }

    @Test
    fun `a navigation bar adds its inset to the height`(): Unit = with(keyboard) {
        val height = controller.measureHeight(PHONE.widthPixels)
        host.layoutRequestCount = 0
        controller.updateInsets(SystemInsets(bottom = 48))
        assertEquals(1, host.layoutRequestCount)
        assertEquals(height + 48, controller.measureHeight(PHONE.widthPixels))
    }

    @Test
    fun `only a setting that changes the height requests a layout`(): Unit = with(keyboard) {
        host.layoutRequestCount = 0
        changeSettings(Settings(keySound = true))
        assertEquals(0, host.layoutRequestCount)
        changeSettings(Settings(height = HeightSetting.L))
        assertEquals(1, host.layoutRequestCount)
    }

    @Test
    fun `a move within a key requests no repaint`(): Unit = with(keyboard) {
        host.repaintCount = 0
        screen.pressAt(findKey("g"))
        screen.moveBy(3f, 3f)
        assertEquals(1, host.repaintCount)
    }

    @Test
    fun `the host learns the layout and each mode`(): Unit = with(keyboard) {
        typeText("a")
        tapKey(KeyAction.MODE)
        assertEquals(
            listOf(LayoutId.PHONETIC to Script.ASSAMESE, LayoutId.PHONETIC to Script.ENGLISH),
            host.activeKeyboards,
        )
    }

    @Test
    fun `a space after a symbol returns to the letters`(): Unit = with(keyboard) {
        tapKey(KeyAction.SYMBOLS)
        typeText(" ?!")
        assertEquals("১", firstKeyLabel)
        typeText(" ")
        assertEquals("q", firstKeyLabel)
    }

    @Test
    fun `an apostrophe returns to the letters`(): Unit = with(keyboard) {
        typeText("ha")
        tapKey(KeyAction.SYMBOLS)
        typeText("'ba")
        assertEquals("হ'ব", editor.composingText)
    }

    @Test
    fun `a new field opens on the letters`(): Unit = with(keyboard) {
        tapKey(KeyAction.SYMBOLS)
        openField()
        assertEquals("q", firstKeyLabel)
    }

    @Test
    fun `a key that is down when the field changes types in neither field`(): Unit = with(keyboard) {
        val firstEditor = editor
        screen.pressAt(findKey("k"))
        openField()
        screen.releasePointer()
        assertEquals("", firstEditor.text + editor.text)
    }

    @Test
    fun `a restart of the same field keeps the pressed key`(): Unit = with(keyboard) {
        screen.pressAt(findKey("k"))
        controller.startInput(editor.createFieldInfo(), isRestart = true)
        screen.releasePointer()
        assertEquals("ক", editor.text)
    }

    @Test
    fun `hiding the keyboard stops backspace`(): Unit = with(keyboard) {
        openField(FakeEditor("abcdef"))
        screen.pressAt(findKey(KeyAction.BACKSPACE))
        controller.finishInputView()
        scheduler.advanceTime(2000)
        assertEquals("abcde", editor.text)
    }

    @Test
    fun `rotation closes a popup`(): Unit = with(keyboard) {
        screen.holdAt(findKey("e"))
        changeDisplay(PHONE_LANDSCAPE)
        assertEquals(TouchEffects(), effects)
    }

    @Test
    fun `a disposed controller ignores store changes`(): Unit = with(keyboard) {
        controller.dispose()
        host.repaintCount = 0
        addUserWord("ৰঙালী")
        assertEquals(0, host.repaintCount)
    }

    @Test
    fun `settings that became readable on unlock apply before the view opens`(): Unit = with(keyboard) {
        controller.finishInputView()
        keyValueStore.values["settings"] = """{"theme":"dark"}"""
        controller.startInput(editor.createFieldInfo(), isRestart = false)
        scheduler.runUntilIdle()
        assertTrue(controller.isDarkTheme)
    }
}
