package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LayoutId
import kotlin.math.floor
import kotlin.math.round

/** Larger text would not fit the strip. Key labels already fill their keys and do not scale. */
private const val MAX_FONT_SCALE = 1.3f

data class Viewport(val display: DisplayConfiguration, val widthPixels: Int, val insets: SystemInsets)

/** The areas of the view. They depend on neither the page nor the mode, so the height is constant. */
data class KeyboardFrame(
    val viewBounds: Bounds,
    /** [viewBounds] without the system insets. */
    val contentBounds: Bounds,
    val metrics: KeyboardMetrics,
    val density: Float,
) {
    val stripBounds: Bounds = contentBounds.copy(bottom = round(metrics.stripHeight))
    val keyAreaBounds: Bounds = contentBounds.copy(top = stripBounds.bottom)

    fun toPixels(dp: Float): Float = dp * density
}

fun computeFrame(theme: KeyboardTheme, viewport: Viewport, layout: LayoutId, height: HeightSetting): KeyboardFrame {
    val (display, width, insets) = viewport
    val metrics = when {
        display.isTablet -> theme.metrics.tablet
        display.isLandscape -> theme.metrics.phoneLandscape
        else -> theme.metrics.phone
    }.convertToPixels(display.density, minOf(display.fontScale, MAX_FONT_SCALE))
    val keyAreaHeight = metrics.keyAreaHeights.getValue(layout) * theme.heightScales.getValue(height)
    val maxContentHeight = display.screenHeightDp * display.density * theme.maxScreenFraction
    val contentHeight = floor(minOf(metrics.stripHeight + keyAreaHeight + metrics.padding, maxContentHeight))
    return KeyboardFrame(
        viewBounds = Bounds(0f, 0f, width.toFloat(), contentHeight + insets.bottom),
        contentBounds = Bounds(insets.left.toFloat(), 0f, (width - insets.right).toFloat(), contentHeight),
        metrics = metrics,
        density = display.density,
    )
}
