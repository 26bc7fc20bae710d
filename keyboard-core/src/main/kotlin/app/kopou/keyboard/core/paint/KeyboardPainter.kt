package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.touch.TouchEffects

/** Draws one frame, from the background to the popups. */
class KeyboardPainter {
    private val keyPainter = KeyPainter()
    private val stripPainter = StripPainter()
    private val emojiPainter = EmojiPainter()
    private val popupPainter = PopupPainter()

    fun paintScene(canvas: KeyboardCanvas, scene: KeyboardScene, effects: TouchEffects) {
        val style = scene.style
        canvas.fillRoundRect(scene.frame.viewBounds, 0f, style.colors.background)
        stripPainter.paintStrip(canvas, scene, effects.menu?.slot?.bounds ?: effects.highlight)
        scene.emojiPanel?.let { emojiPainter.paintPanel(canvas, it, style, effects.highlight) }
        keyPainter.paintKeys(canvas, scene, effects.pressedKeys)
        if (scene.showsKeyPreview) {
            effects.pressedKeys.find { it.key.text.isNotEmpty() }?.let { popupPainter.paintPreview(canvas, it, style) }
        }
        effects.alternatives?.let { popupPainter.paintAlternatives(canvas, it, style) }
        effects.menu?.let { popupPainter.paintMenu(canvas, it.popup, style) }
    }
}
