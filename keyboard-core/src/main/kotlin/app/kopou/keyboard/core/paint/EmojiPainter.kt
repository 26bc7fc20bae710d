package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.emoji.EmojiSection
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.LruCache
import app.kopou.keyboard.core.scene.KeyboardStyle

private const val HEADER_INDENT_DP = 8f
private const val EMOJI_CELL_FRACTION = 0.62f

/** Draws the category tabs and the visible part of the emoji grid. */
internal class EmojiPainter {
    private val headerRuns = LruCache<Pair<EmojiPanel, KeyboardStyle>, List<TextRun>>(capacity = 1)

    fun paintPanel(canvas: KeyboardCanvas, panel: EmojiPanel, style: KeyboardStyle, highlight: Bounds?) {
        paintTabs(canvas, panel, style)
        canvas.drawClipped(panel.bounds) {
            highlight?.let { canvas.fillRoundRect(it, style.frame.metrics.keyRadius, style.colors.functionKeyPressed) }
            paintHeaders(canvas, panel, style)
            val textStyle = TextStyle(style.frame.metrics.emojiCellSize * EMOJI_CELL_FRACTION, style.colors.label)
            for (cell in panel.visibleCells) {
                canvas.drawText(createTextRun(cell.key.text, textStyle, panel.toViewBounds(cell.bounds).center))
            }
        }
    }

    private fun paintTabs(canvas: KeyboardCanvas, panel: EmojiPanel, style: KeyboardStyle) {
        val (frame, colors) = style
        val selectedSection = panel.selectedSection
        selectedSection?.let { canvas.fillHighlight(it.tabBounds, frame, colors.key) }
        for (section in panel.sections) {
            val color = if (section === selectedSection) colors.accentLabel else colors.secondaryLabel
            canvas.drawText(
                createIconRun(section.category.iconGlyph, frame.metrics.iconSize, color, section.tabBounds.center),
            )
        }
    }

    private fun paintHeaders(canvas: KeyboardCanvas, panel: EmojiPanel, style: KeyboardStyle) {
        val runs = headerRuns.getOrPut(panel to style) { panel.sections.map { layOutHeader(canvas, it, style) } }
        for ((section, run) in panel.sections.zip(runs)) {
            val bounds = panel.toViewBounds(section.headerBounds)
            val isVisible = bounds.bottom > panel.bounds.top && bounds.top < panel.bounds.bottom
            if (isVisible) canvas.drawText(run.copy(baseline = run.baseline - panel.scroller.offset))
        }
    }

    private fun layOutHeader(measurer: TextMeasurer, section: EmojiSection, style: KeyboardStyle): TextRun {
        val name = style.strings.emojiCategories.getValue(section.category.id)
        val area = section.headerBounds.insetBy(style.frame.toPixels(HEADER_INDENT_DP), 0f)
        val textStyle = TextStyle(style.frame.metrics.functionLabelSize, style.colors.secondaryLabel, isBold = true)
        val run = measurer.shrinkText(name, textStyle, area.center, area.width)
        return run.copy(centerX = area.left + measurer.measureRun(run) / 2)
    }
}
