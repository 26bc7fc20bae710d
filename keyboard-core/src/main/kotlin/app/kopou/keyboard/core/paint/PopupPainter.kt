package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.LruCache
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.layout.PopupCell
import app.kopou.keyboard.core.layout.PositionedKey
import app.kopou.keyboard.core.layout.positionPreview
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.scene.MenuItem

private const val PREVIEW_LABEL_SCALE = 1.4f
private const val CELL_MARGIN_DP = 3f
private const val MENU_TEXT_END_MARGIN_DP = 12f

/** Stacked translucent layers stand in for a blur, which Android accelerates only from API 28. */
private val SHADOW_SPREADS_DP = listOf(3f, 2f, 1f, 0.5f)

/** Draws the key preview, the long-press popup and the hold menu. Each is measured when it opens. */
internal class PopupPainter {
    private val previewRuns = LruCache<Pair<PositionedKey, KeyboardStyle>, TextRun>(capacity = 1)
    private val cellRuns = LruCache<Pair<List<PopupCell<*>>, KeyboardStyle>, List<List<TextRun>>>(capacity = 1)

    fun paintPreview(canvas: KeyboardCanvas, pressedKey: PositionedKey, style: KeyboardStyle) {
        val bounds = positionPreview(pressedKey.bounds, style.frame)
        val run = previewRuns.getOrPut(pressedKey to style) {
            layOutKey(canvas, PopupCell(pressedKey.key, bounds), style, PREVIEW_LABEL_SCALE)
        }
        // The bubble extends over its key, so that it cannot be mistaken for a key of the row above.
        paintCard(canvas, bounds.copy(bottom = pressedKey.bounds.bottom), style)
        val keyBounds = pressedKey.bounds.copy(left = bounds.left, right = bounds.right)
        paintSelection(canvas, keyBounds, style.frame, style.colors.keyPressed)
        canvas.drawText(run)
    }

    fun paintAlternatives(canvas: KeyboardCanvas, popup: Popup<Key>, style: KeyboardStyle) {
        paintPopup(canvas, popup, style) { cell -> listOf(layOutKey(canvas, cell, style, labelScale = 1f)) }
    }

    fun paintMenu(canvas: KeyboardCanvas, popup: Popup<MenuItem>, style: KeyboardStyle) {
        paintPopup(canvas, popup, style) { cell -> layOutMenuItem(canvas, cell, style) }
    }

    private fun <Item> paintPopup(
        canvas: KeyboardCanvas,
        popup: Popup<Item>,
        style: KeyboardStyle,
        layOutCell: (PopupCell<Item>) -> List<TextRun>,
    ) {
        val (frame, colors) = style
        canvas.fillRoundRect(frame.keyAreaBounds, 0f, colors.scrim)
        paintCard(canvas, popup.bounds, style)
        popup.selectedCell?.let { paintSelection(canvas, it.bounds, frame, colors.accentKey) }
        val runsByCell = cellRuns.getOrPut(popup.cells to style) { popup.cells.map(layOutCell) }
        for ((cell, runs) in popup.cells.zip(runsByCell)) {
            val isSelected = cell == popup.selectedCell
            for (run in runs) canvas.drawText(if (isSelected) run.copy(color = colors.accentKeyLabel) else run)
        }
    }

    private fun paintSelection(canvas: KeyboardCanvas, bounds: Bounds, frame: KeyboardFrame, color: ArgbColor) {
        canvas.fillRoundRect(bounds.insetBy(frame.toPixels(CELL_MARGIN_DP)), frame.metrics.keyRadius, color)
    }

    private fun paintCard(canvas: KeyboardCanvas, bounds: Bounds, style: KeyboardStyle) {
        val radius = style.frame.metrics.keyRadius + style.frame.toPixels(CELL_MARGIN_DP)
        for (spreadDp in SHADOW_SPREADS_DP) {
            val spread = style.frame.toPixels(spreadDp)
            canvas.fillRoundRect(
                bounds.insetBy(-spread).offsetBy(0f, spread / 2),
                radius + spread,
                style.colors.popupShadow,
            )
        }
        canvas.fillRoundRect(bounds, radius, style.colors.popup)
    }

    private fun layOutKey(
        measurer: TextMeasurer,
        cell: PopupCell<Key>,
        style: KeyboardStyle,
        labelScale: Float,
    ): TextRun {
        val metrics = style.frame.metrics
        val label = cell.item.label
        val size = if (isWordLabel(label)) metrics.functionLabelSize else metrics.labelSize * labelScale
        val area = cell.bounds.insetBy(style.frame.toPixels(CELL_MARGIN_DP + 1))
        return measurer.shrinkText(label, TextStyle(size, style.colors.label), area.center, area.width)
    }

    private fun layOutMenuItem(measurer: TextMeasurer, cell: PopupCell<MenuItem>, style: KeyboardStyle): List<TextRun> {
        val (frame, colors) = style
        val (item, bounds) = cell
        val iconArea = bounds.copy(right = bounds.left + bounds.height)
        val maxWidth = bounds.right - iconArea.right - frame.toPixels(MENU_TEXT_END_MARGIN_DP)
        val textStyle = TextStyle(frame.metrics.suggestionSize * SECONDARY_TEXT_SCALE, colors.label)
        val label = measurer.fitText(item.label, textStyle, bounds.center, maxWidth)
        return listOf(
            createIconRun(item.iconGlyph, frame.metrics.iconSize, colors.label, iconArea.center),
            label.copy(centerX = iconArea.right + measurer.measureRun(label) / 2),
        )
    }
}
