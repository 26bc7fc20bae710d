package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.Bounds

/** [assetPath] is the font file in the APK's assets; null selects the system font. */
enum class KeyboardFont(val assetPath: String?, val isBold: Boolean = false) {
    SYSTEM(null),
    SYSTEM_BOLD(null, isBold = true),
    ASSAMESE("fonts/NotoSansBengali.ttf"),
    ASSAMESE_BOLD("fonts/NotoSansBengali_bold.ttf", isBold = true),
    ICONS("fonts/Ionicons.ttf"),
}

/** One line of text in one font. [size] is the em size in pixels. */
data class TextRun(
    val text: String,
    val font: KeyboardFont,
    val size: Float,
    val color: ArgbColor,
    val centerX: Float,
    val baseline: Float,
)

fun interface TextMeasurer {
    /** Returns the advance width in pixels. */
    fun measureText(text: String, font: KeyboardFont, size: Float): Float
}

/** Coordinates are pixels. */
interface KeyboardCanvas : TextMeasurer {
    fun fillRoundRect(bounds: Bounds, radius: Float, color: ArgbColor)

    /** Draws with centre alignment. */
    fun drawText(run: TextRun)

    fun drawClipped(bounds: Bounds, draw: () -> Unit)
}
