package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.KeyboardDriver
import kotlin.test.Test
import kotlin.test.assertEquals

class FeedbackTest {
    @Test
    fun `by default a key vibrates on touch down and makes no sound`(): Unit = with(KeyboardDriver()) {
        screen.pressAt(findKey("a"))
        assertEquals(listOf(Vibration.KEYBOARD_TAP), host.vibrations)
        assertEquals(emptyList(), host.sounds)
    }

    @Test
    fun `each kind of key has its sound`(): Unit = with(KeyboardDriver(settings = Settings(keySound = true))) {
        listOf(KeyAction.TEXT, KeyAction.SPACE, KeyAction.BACKSPACE, KeyAction.ENTER).forEach(::tapKey)
        assertEquals(listOf(KeySound.STANDARD, KeySound.SPACEBAR, KeySound.DELETE, KeySound.RETURN), host.sounds)
    }

    @Test
    fun `a long press vibrates again`(): Unit = with(KeyboardDriver()) {
        screen.holdAt(findKey("a"))
        assertEquals(listOf(Vibration.KEYBOARD_TAP, Vibration.LONG_PRESS), host.vibrations)
    }

    @Test
    fun `nothing vibrates when the setting is off`(): Unit =
        with(KeyboardDriver(settings = Settings(vibrate = false))) {
            chooseAlternative(findKey("a"), "@")
            screen.pressAt(findKey(KeyAction.BACKSPACE))
            scheduler.advanceTime(1000)
            assertEquals(emptyList(), host.vibrations)
        }
}
