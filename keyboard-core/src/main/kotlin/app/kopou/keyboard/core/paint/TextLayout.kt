package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.editor.getFirstClusterLength
import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Point

private const val ELLIPSIS = "…"
private const val MIN_SHRINK_SCALE = 0.7f

/** Distances in em from the visual centre of a line down to its baseline. */
private const val TEXT_BASELINE_OFFSET = 0.33f
private const val ICON_BASELINE_OFFSET = 0.375f

internal data class TextStyle(val size: Float, val color: ArgbColor, val isBold: Boolean = false)

/** The system font lacks the dandas, or draws them in a Devanagari face. */
private fun needsAssameseFont(character: Char): Boolean = character in '\u0980'..'\u09FF' || character in "।॥"

private fun selectFont(text: String, isBold: Boolean): KeyboardFont = when {
    text.any(::needsAssameseFont) -> if (isBold) KeyboardFont.ASSAMESE_BOLD else KeyboardFont.ASSAMESE
    else -> if (isBold) KeyboardFont.SYSTEM_BOLD else KeyboardFont.SYSTEM
}

internal fun createTextRun(text: String, style: TextStyle, center: Point): TextRun = TextRun(
    text = text,
    font = selectFont(text, style.isBold),
    size = style.size,
    color = style.color,
    centerX = center.x,
    baseline = center.y + style.size * TEXT_BASELINE_OFFSET,
)

internal fun createIconRun(glyph: String, size: Float, color: ArgbColor, center: Point): TextRun =
    TextRun(glyph, KeyboardFont.ICONS, size, color, center.x, center.y + size * ICON_BASELINE_OFFSET)

internal fun TextMeasurer.measureRun(run: TextRun): Float = measureText(run.text, run.font, run.size)

/** Reduces the text size until the text fits [maxWidth]. */
internal fun TextMeasurer.shrinkText(text: String, style: TextStyle, center: Point, maxWidth: Float): TextRun {
    val run = createTextRun(text, style, center)
    val width = measureRun(run)
    return if (width <= maxWidth) run else createTextRun(text, style.copy(size = style.size * maxWidth / width), center)
}

/** Shrinks within limits, then removes whole clusters from the start: the end is what the user is typing. */
internal fun TextMeasurer.fitText(text: String, style: TextStyle, center: Point, maxWidth: Float): TextRun {
    val minSize = style.size * MIN_SHRINK_SCALE
    val wholeRun = shrinkText(text, style, center, maxWidth)
    if (wholeRun.size >= minSize) return wholeRun
    val suffixes = generateSequence(text) { it.drop(getFirstClusterLength(it)).ifEmpty { null } }.toList()
    return suffixes.asReversed().asSequence()
        .map { suffix -> shrinkText(ELLIPSIS + suffix, style, center, maxWidth) }
        .takeWhile { it.size >= minSize }
        .lastOrNull() ?: wholeRun
}

/** Moves [runs] so that they follow each other, [gap] apart, centred as a group on [centerX]. */
internal fun TextMeasurer.joinRuns(runs: List<TextRun>, centerX: Float, gap: Float = 0f): List<TextRun> {
    val widths = runs.map { measureRun(it) + gap }
    val leftEdges = widths.runningFold(centerX - widths.sum() / 2, Float::plus)
    return runs.mapIndexed { index, run -> run.copy(centerX = leftEdges[index] + widths[index] / 2) }
}
