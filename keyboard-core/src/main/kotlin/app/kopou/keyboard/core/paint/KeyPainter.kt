package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.KeyAppearance
import app.kopou.keyboard.core.layout.KeyGrid
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.LruCache
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.layout.PositionedKey
import app.kopou.keyboard.core.layout.createCenteredBounds
import app.kopou.keyboard.core.scene.KeyStatus
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.session.ShiftMode

/** Covers the pages and shift states that one typing session alternates between. */
private const val CACHED_PAGE_COUNT = 12
private const val LOCK_BAR_HEIGHT_DP = 2f

/** Draws the keys. Each page is measured once. */
internal class KeyPainter {
    private class KeyDrawing(
        val bounds: Bounds,
        val shadowBounds: Bounds,
        val color: ArgbColor,
        val pressedColor: ArgbColor,
        val runs: List<TextRun>,
        val lockBar: Bounds?,
    )

    private val drawings = LruCache<Triple<KeyGrid, KeyStatus, KeyboardStyle>, List<KeyDrawing>>(CACHED_PAGE_COUNT)

    fun paintKeys(canvas: KeyboardCanvas, scene: KeyboardScene, pressedKeys: List<PositionedKey>) {
        val colors = scene.style.colors
        val radius = scene.frame.metrics.keyRadius
        for (drawing in getDrawings(canvas, scene)) {
            // Bounds identify a key, because pressing shift replaces the page under the finger.
            val isPressed = pressedKeys.any { it.bounds == drawing.bounds }
            canvas.fillRoundRect(drawing.shadowBounds, radius, colors.keyShadow)
            canvas.fillRoundRect(drawing.bounds, radius, if (isPressed) drawing.pressedColor else drawing.color)
            drawing.runs.forEach(canvas::drawText)
            drawing.lockBar?.let { canvas.fillRoundRect(it, it.height / 2, colors.accentLabel) }
        }
    }

    private fun getDrawings(measurer: TextMeasurer, scene: KeyboardScene): List<KeyDrawing> =
        drawings.getOrPut(Triple(scene.keyGrid, scene.keyStatus, scene.style)) {
            val labels = KeyLabels(measurer, scene.style, scene.keyStatus)
            scene.keyGrid.keys.map { createDrawing(it.key, it.bounds, labels.layOutKey(it.key, it.bounds), scene) }
        }

    private fun createDrawing(key: Key, bounds: Bounds, runs: List<TextRun>, scene: KeyboardScene): KeyDrawing {
        val colors = scene.style.colors
        val shift = if (key.action == KeyAction.SHIFT) scene.keyStatus.shift else ShiftMode.OFF
        val (color, pressedColor) = when (if (shift == ShiftMode.OFF) key.appearance else KeyAppearance.LETTER) {
            KeyAppearance.LETTER -> colors.key to colors.keyPressed
            KeyAppearance.FUNCTION -> colors.functionKey to colors.functionKeyPressed
            KeyAppearance.ACCENT -> colors.accentKey to colors.accentKeyPressed
        }
        val shadowBounds = bounds.offsetBy(0f, scene.frame.metrics.keyShadowHeight).roundToPixels()
        val lockBar = if (shift == ShiftMode.LOCK) positionLockBar(bounds, scene.frame) else null
        return KeyDrawing(bounds, shadowBounds, color, pressedColor, runs, lockBar)
    }

    private fun positionLockBar(keyBounds: Bounds, frame: KeyboardFrame): Bounds {
        val height = frame.toPixels(LOCK_BAR_HEIGHT_DP)
        val iconRadius = frame.metrics.iconSize / 2
        val centerY = minOf(keyBounds.center.y + iconRadius, keyBounds.bottom - height)
        return createCenteredBounds(Point(keyBounds.center.x, centerY), iconRadius + height, height)
    }
}
