package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.controller.KeyboardHost
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.touch.FeedbackPlayer
import app.kopou.keyboard.core.touch.KeySound
import app.kopou.keyboard.core.touch.Vibration

/** Records what the controller asks of the Android layer. */
class FakeKeyboardHost(var editor: FakeEditor) :
    KeyboardHost,
    FeedbackPlayer {
    var hasNextKeyboard = true
    var repaintCount = 0
    var nodeInvalidationCount = 0
    var layoutRequestCount = 0
    var switchCount = 0
    var pickerCount = 0
    val announcements = mutableListOf<String>()
    val activeKeyboards = mutableListOf<Pair<LayoutId, Script>>()
    val sounds = mutableListOf<KeySound>()
    val vibrations = mutableListOf<Vibration>()

    override fun getEditorConnection() = editor

    override fun invalidateView() {
        repaintCount++
    }

    override fun invalidateAccessibilityNodes() {
        nodeInvalidationCount++
    }

    override fun requestLayout() {
        layoutRequestCount++
    }

    override fun switchToNextKeyboard(): Boolean {
        if (hasNextKeyboard) switchCount++
        return hasNextKeyboard
    }

    override fun showKeyboardPicker() {
        pickerCount++
    }

    override fun announceText(text: String) {
        announcements.add(text)
    }

    override fun reportActiveKeyboard(layout: LayoutId, mode: Script) {
        activeKeyboards.add(layout to mode)
    }

    override fun playSound(sound: KeySound) {
        sounds.add(sound)
    }

    override fun playVibration(vibration: Vibration) {
        vibrations.add(vibration)
    }
}
