package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.editor.EnterAction
import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.KeyAppearance
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.scene.KeyStatus
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.session.ShiftMode
import app.kopou.keyboard.core.text.isLatinLetter

private const val LABEL_MARGIN_DP = 2f
private const val HINT_MARGIN_DP = 2f
private const val WIDE_KEY_ASPECT_RATIO = 1.3f

// Fractions of the key's height, which keep the contents of a short key apart.
private const val MAX_LABEL_FRACTION = 0.62f
private const val MAX_LABEL_UNDER_HINT_FRACTION = 0.5f
private const val MAX_HINT_OVER_LABEL_FRACTION = 0.225f
private const val MAX_ICON_FRACTION = 0.72f

/** Moves Assamese text down, in em, to leave room for the strokes above its headline. */
private const val ASSAMESE_OFFSET = 0.15f

private val MODE_LABELS = mapOf(Script.ASSAMESE to "As", Script.ENGLISH to "En")

/** Multi-letter Latin labels, such as ZWNJ and .com, take the function label size. */
internal fun isWordLabel(label: String): Boolean = label.count(::isLatinLetter) > 1

/** A wide key has room for its hint beside the label. */
private fun isHintAboveLabel(keyBounds: Bounds): Boolean = keyBounds.width < keyBounds.height * WIDE_KEY_ASPECT_RATIO

private fun offsetAssamese(run: TextRun): TextRun =
    if (run.font == KeyboardFont.ASSAMESE) run.copy(baseline = run.baseline + run.size * ASSAMESE_OFFSET) else run

/** Lays out the label, icon and corner hint of a key. */
internal class KeyLabels(
    private val measurer: TextMeasurer,
    private val style: KeyboardStyle,
    private val status: KeyStatus,
) {
    private val metrics = style.frame.metrics
    private val colors = style.colors
    private val icons = style.icons

    fun layOutKey(key: Key, bounds: Bounds): List<TextRun> = when (key.action) {
        KeyAction.MODE -> layOutMode(bounds)
        else -> listOfNotNull(layOutLabel(key, bounds), key.alternatives.firstOrNull()?.let { layOutHint(it, bounds) })
    }

    private fun layOutLabel(key: Key, bounds: Bounds): TextRun {
        val isActive = key.action == KeyAction.SHIFT && status.shift != ShiftMode.OFF
        val color = when {
            key.appearance == KeyAppearance.ACCENT -> colors.accentKeyLabel
            isActive -> colors.accentLabel
            else -> colors.label
        }
        val icon = findIcon(key)
        return when {
            icon != null ->
                createIconRun(icon, minOf(metrics.iconSize, bounds.height * MAX_ICON_FRACTION), color, bounds.center)
            key.action == KeyAction.SPACE ->
                layOutText(getSpaceLabel(key), TextStyle(metrics.functionLabelSize, colors.secondaryLabel), bounds)
            key.text.isEmpty() || isWordLabel(key.label) ->
                layOutText(key.label, TextStyle(metrics.functionLabelSize, color, isBold = true), bounds)
            else -> layOutCharacter(key.label, color, bounds)
        }
    }

    private fun layOutCharacter(label: String, color: ArgbColor, bounds: Bounds): TextRun {
        val maxFraction = if (isHintAboveLabel(bounds)) MAX_LABEL_UNDER_HINT_FRACTION else MAX_LABEL_FRACTION
        val size = minOf(metrics.labelSize, bounds.height * maxFraction)
        val run = layOutText(label, TextStyle(size, color), bounds)
        return if (isHintAboveLabel(bounds)) offsetAssamese(run) else run
    }

    private fun layOutText(text: String, textStyle: TextStyle, bounds: Bounds): TextRun =
        measurer.shrinkText(text, textStyle, bounds.center, bounds.width - 2 * style.frame.toPixels(LABEL_MARGIN_DP))

    /** A keypad's space key is too small to be recognised by its shape. */
    private fun getSpaceLabel(key: Key): String = when (key.appearance) {
        KeyAppearance.FUNCTION -> style.strings.keyNames.space
        else -> style.strings.layoutNames.getValue(status.layout)
    }

    private fun layOutMode(bounds: Bounds): List<TextRun> {
        val activeStyle = TextStyle(metrics.functionLabelSize, colors.accentLabel, isBold = true)
        val size = layOutText(MODE_LABELS.values.joinToString("/"), activeStyle, bounds).size
        val inactiveStyle = TextStyle(size, colors.secondaryLabel)
        val (assamese, english) = MODE_LABELS.map { (mode, label) ->
            val textStyle = if (mode == status.mode) activeStyle.copy(size = size) else inactiveStyle
            createTextRun(label, textStyle, bounds.center)
        }
        val separator = createTextRun("/", inactiveStyle, bounds.center)
        return measurer.joinRuns(listOf(assamese, separator, english), bounds.center.x)
    }

    private fun layOutHint(alternative: Key, bounds: Bounds): TextRun {
        val margin = style.frame.toPixels(HINT_MARGIN_DP)
        val area = bounds.insetBy(if (isHintAboveLabel(bounds)) margin else 2 * margin, margin)
        val maxSize = if (isHintAboveLabel(bounds)) bounds.height * MAX_HINT_OVER_LABEL_FRACTION else area.height
        val hintStyle = TextStyle(minOf(metrics.hintSize, maxSize), colors.secondaryLabel)
        val center = Point(area.right, area.top + hintStyle.size / 2)
        val maxWidth = minOf(area.width, 2 * hintStyle.size)
        val run = findIcon(alternative)?.let { createIconRun(it, hintStyle.size, hintStyle.color, center) }
            ?: offsetAssamese(measurer.shrinkText(alternative.label, hintStyle, center, maxWidth))
        // A narrow hint keeps clear of the rounded corner.
        return run.copy(centerX = area.right - maxOf(measurer.measureRun(run), metrics.keyRadius) / 2)
    }

    private fun findIcon(key: Key): String? = when (key.action) {
        KeyAction.SHIFT -> icons.shift.takeIf { key.label.isEmpty() }
        KeyAction.BACKSPACE -> icons.backspace
        KeyAction.GLOBE -> icons.globe
        KeyAction.EMOJI -> icons.emoji
        KeyAction.ENTER -> getEnterIcon()
        else -> null
    }

    private fun getEnterIcon(): String = when (status.enterAction) {
        EnterAction.NEWLINE -> icons.newline
        EnterAction.GO, EnterAction.CUSTOM -> icons.go
        EnterAction.SEARCH -> icons.search
        EnterAction.SEND -> icons.send
        EnterAction.NEXT -> icons.next
        EnterAction.PREVIOUS -> icons.previous
        EnterAction.DONE -> icons.done
    }
}
