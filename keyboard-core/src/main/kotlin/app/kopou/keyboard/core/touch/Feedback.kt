package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.Settings

/** [effectId] is the value of the matching `AudioManager.FX_KEYPRESS` constant. */
enum class KeySound(val effectId: Int) { STANDARD(5), SPACEBAR(6), DELETE(7), RETURN(8) }

/** [feedbackId] is the value of the `HapticFeedbackConstants` constant with the same name. */
enum class Vibration(val feedbackId: Int) { LONG_PRESS(0), KEYBOARD_TAP(3), CLOCK_TICK(4) }

interface FeedbackPlayer {
    fun playSound(sound: KeySound)

    fun playVibration(vibration: Vibration)
}

/** Plays only the feedback that Settings turns on. */
class TouchFeedback(private val player: FeedbackPlayer, private val getSettings: () -> Settings) {
    fun playPress(action: KeyAction = KeyAction.TEXT) {
        if (getSettings().keySound) player.playSound(getSound(action))
        playVibration(Vibration.KEYBOARD_TAP)
    }

    fun playVibration(vibration: Vibration) {
        if (getSettings().vibrate) player.playVibration(vibration)
    }

    private fun getSound(action: KeyAction): KeySound = when (action) {
        KeyAction.SPACE -> KeySound.SPACEBAR
        KeyAction.BACKSPACE -> KeySound.DELETE
        KeyAction.ENTER -> KeySound.RETURN
        else -> KeySound.STANDARD
    }
}
