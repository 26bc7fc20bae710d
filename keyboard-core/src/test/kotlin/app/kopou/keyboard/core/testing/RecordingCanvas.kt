package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.paint.KeyboardCanvas
import app.kopou.keyboard.core.paint.KeyboardFont
import app.kopou.keyboard.core.paint.TextRun

private const val CHARACTER_WIDTH_EM = 0.6f

/** Records one frame. Every character has the same width, so no font is needed. */
class RecordingCanvas : KeyboardCanvas {
    val fills = mutableListOf<Pair<Bounds, Int>>()
    val runs = mutableListOf<TextRun>()
    var measureCount = 0

    val texts get() = runs.map { it.text }

    fun getColorAt(point: Point) = fills.last { (bounds, _) -> point in bounds }.second

    override fun measureText(text: String, font: KeyboardFont, size: Float): Float {
        measureCount++
        return text.length * size * CHARACTER_WIDTH_EM
    }

    override fun fillRoundRect(bounds: Bounds, radius: Float, color: Int) {
        fills.add(bounds to color)
    }

    override fun drawText(run: TextRun) {
        runs.add(run)
    }

    override fun drawClipped(bounds: Bounds, draw: () -> Unit) = draw()
}
