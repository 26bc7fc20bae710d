package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.session.ShiftMode
import app.kopou.keyboard.core.testing.KeyboardDriver
import kotlin.test.Test
import kotlin.test.assertEquals

class ShiftGestureTest {
    private val keyboard = KeyboardDriver(LayoutId.OLD)

    /** ক, or খ while shift is on. */
    private val letterKey = keyboard.findKey("ক")

    @Test
    fun `shift applies to one letter`(): Unit = with(keyboard) {
        tapKey(KeyAction.SHIFT)
        repeat(2) { screen.tapAt(letterKey) }
        assertEquals("খক", editor.text)
    }

    @Test
    fun `a double tap locks shift until the next tap`(): Unit = with(keyboard) {
        doubleTapShift()
        repeat(2) { screen.tapAt(letterKey) }
        tapKey(KeyAction.SHIFT)
        screen.tapAt(letterKey)
        assertEquals("খখক", editor.text)
    }

    @Test
    fun `two slow taps leave shift off`(): Unit = with(keyboard) {
        repeat(2) { tapKey(KeyAction.SHIFT) }
        assertEquals(ShiftMode.OFF, scene.keyStatus.shift)
    }

    @Test
    fun `a letter between two fast taps prevents the lock`(): Unit = with(keyboard) {
        screen.tapAt(findKey(KeyAction.SHIFT), pauseMillis = 50)
        screen.tapAt(letterKey, pauseMillis = 50)
        tapKey(KeyAction.SHIFT)
        assertEquals(ShiftMode.ONCE, scene.keyStatus.shift)
    }

    @Test
    fun `a held shift applies until it is released`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.SHIFT), pointerId = 1)
        repeat(2) { screen.tapAt(letterKey) }
        screen.releasePointer(1)
        screen.tapAt(letterKey)
        assertEquals("খখক", editor.text)
    }

    @Test
    fun `a slide from shift types one shifted letter`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.SHIFT))
        screen.moveTo(letterKey)
        screen.releasePointer()
        screen.tapAt(letterKey)
        assertEquals("খক", editor.text)
    }
}
