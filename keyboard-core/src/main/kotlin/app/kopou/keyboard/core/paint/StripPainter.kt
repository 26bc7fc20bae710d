package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.LruCache
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.layout.createCenteredBounds
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.scene.Notice
import app.kopou.keyboard.core.scene.SuggestionSlot
import app.kopou.keyboard.core.suggestions.SuggestionKind

private const val DIVIDER_WIDTH_DP = 1f
private const val HIGHLIGHT_MARGIN_DP = 4f
private const val TEXT_MARGIN_DP = 8f
private const val NOTICE_ICON_GAP_DP = 6f
private const val DIVIDER_HEIGHT_FRACTION = 0.55f

/** The size of the literal, notices and menu items, relative to that of a suggestion. */
internal const val SECONDARY_TEXT_SCALE = 0.86f

/** Fills the rounded background of a suggestion or a category tab. */
internal fun KeyboardCanvas.fillHighlight(bounds: Bounds, frame: KeyboardFrame, color: ArgbColor) {
    fillRoundRect(bounds.insetBy(frame.toPixels(HIGHLIGHT_MARGIN_DP)), frame.metrics.keyRadius, color)
}

/** Draws the suggestions or the notice. Text is measured only when it changes. */
internal class StripPainter {
    private val runs = LruCache<Triple<List<SuggestionSlot>, Notice?, KeyboardStyle>, List<TextRun>>(capacity = 1)

    fun paintStrip(canvas: KeyboardCanvas, scene: KeyboardScene, highlight: Bounds?) {
        val style = scene.style
        val slots = scene.suggestionSlots
        for (slot in slots) {
            if (slot !== slots.first()) paintDivider(canvas, slot.bounds, style)
            when {
                slot.bounds == highlight -> canvas.fillHighlight(slot.bounds, style.frame, style.colors.functionKey)
                slot.suggestion.isAutoCorrection -> canvas.fillHighlight(slot.bounds, style.frame, style.colors.key)
            }
        }
        runs.getOrPut(Triple(slots, scene.notice, style)) {
            scene.notice?.let { layOutNotice(canvas, it, style) } ?: layOutSuggestions(canvas, slots, style)
        }.forEach(canvas::drawText)
    }

    private fun paintDivider(canvas: KeyboardCanvas, slotBounds: Bounds, style: KeyboardStyle) {
        val center = Point(slotBounds.left, slotBounds.center.y)
        val bounds = createCenteredBounds(
            center,
            style.frame.toPixels(DIVIDER_WIDTH_DP),
            slotBounds.height * DIVIDER_HEIGHT_FRACTION,
        )
        canvas.fillRoundRect(bounds, 0f, style.colors.divider)
    }

    private fun layOutSuggestions(
        measurer: TextMeasurer,
        slots: List<SuggestionSlot>,
        style: KeyboardStyle,
    ): List<TextRun> {
        val size = style.frame.metrics.suggestionSize
        val bestSlot = slots.find { it.suggestion.isAutoCorrection } ?: slots.firstOrNull()
        return slots.map { slot ->
            val textStyle = when {
                slot.suggestion.kind == SuggestionKind.LITERAL ->
                    TextStyle(size * SECONDARY_TEXT_SCALE, style.colors.secondaryLabel)
                slot === bestSlot -> TextStyle(size, style.colors.accentLabel, isBold = true)
                else -> TextStyle(size, style.colors.label)
            }
            val area = slot.bounds.insetBy(style.frame.toPixels(TEXT_MARGIN_DP))
            measurer.fitText(slot.suggestion.text, textStyle, area.center, area.width)
        }
    }

    private fun layOutNotice(measurer: TextMeasurer, notice: Notice, style: KeyboardStyle): List<TextRun> {
        val (frame, colors, icons) = style
        val area = frame.stripBounds.insetBy(frame.toPixels(TEXT_MARGIN_DP))
        val gap = frame.toPixels(NOTICE_ICON_GAP_DP)
        val (glyph, color) = if (notice.isError) icons.error to colors.danger else icons.success to colors.success
        val icon = createIconRun(glyph, frame.metrics.suggestionSize, color, area.center)
        val textStyle = TextStyle(frame.metrics.suggestionSize * SECONDARY_TEXT_SCALE, color)
        val text = measurer.shrinkText(notice.text, textStyle, area.center, area.width - icon.size - gap)
        return measurer.joinRuns(listOf(icon, text), area.center.x, gap)
    }
}
