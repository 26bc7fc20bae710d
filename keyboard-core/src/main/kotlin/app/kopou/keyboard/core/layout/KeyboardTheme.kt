package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LayoutId
import kotlinx.serialization.KSerializer
import kotlinx.serialization.Serializable
import kotlinx.serialization.descriptors.PrimitiveKind
import kotlinx.serialization.descriptors.PrimitiveSerialDescriptor
import kotlinx.serialization.descriptors.SerialDescriptor
import kotlinx.serialization.encoding.Decoder
import kotlinx.serialization.encoding.Encoder

/** Converts between `#RRGGBB` or `#RRGGBBAA` and Android's ARGB integer. */
object ColorSerializer : KSerializer<Int> {
    override val descriptor: SerialDescriptor = PrimitiveSerialDescriptor("ArgbColor", PrimitiveKind.STRING)

    override fun deserialize(decoder: Decoder): Int {
        val rgba = decoder.decodeString().removePrefix("#").padEnd(length = 8, padChar = 'F')
        return rgba.toLong(radix = 16).toInt().rotateRight(Byte.SIZE_BITS)
    }

    override fun serialize(encoder: Encoder, value: Int) {
        encoder.encodeString("#%08X".format(value.rotateLeft(Byte.SIZE_BITS)))
    }
}

typealias ArgbColor =
    @Serializable(ColorSerializer::class)
    Int

@Serializable
class KeyboardColors(
    val background: ArgbColor,
    val key: ArgbColor,
    val keyPressed: ArgbColor,
    val functionKey: ArgbColor,
    val functionKeyPressed: ArgbColor,
    val accentKey: ArgbColor,
    val accentKeyPressed: ArgbColor,
    val accentKeyLabel: ArgbColor,
    val keyShadow: ArgbColor,
    val label: ArgbColor,
    val secondaryLabel: ArgbColor,
    val accentLabel: ArgbColor,
    val divider: ArgbColor,
    val popup: ArgbColor,
    val popupShadow: ArgbColor,
    val scrim: ArgbColor,
    val success: ArgbColor,
    val danger: ArgbColor,
)

@Serializable
class ColorSchemes(val light: KeyboardColors, val dark: KeyboardColors)

/** Sizes are dp in the theme and pixels in a [KeyboardFrame]. */
@Serializable
data class KeyboardMetrics(
    val keyAreaHeights: Map<LayoutId, Float>,
    val stripHeight: Float,
    val padding: Float,
    val horizontalGap: Float,
    val verticalGap: Float,
    val keyRadius: Float,
    val keyShadowHeight: Float,
    val labelSize: Float,
    val functionLabelSize: Float,
    val hintSize: Float,
    val iconSize: Float,
    val suggestionSize: Float,
    val popupCellWidth: Float,
    val popupCellHeight: Float,
    val menuWidth: Float,
    val menuItemHeight: Float,
    val emojiCellSize: Float,
) {
    fun convertToPixels(density: Float, fontScale: Float): KeyboardMetrics = KeyboardMetrics(
        keyAreaHeights = keyAreaHeights.mapValues { it.value * density },
        stripHeight = stripHeight * density,
        padding = padding * density,
        horizontalGap = horizontalGap * density,
        verticalGap = verticalGap * density,
        keyRadius = keyRadius * density,
        keyShadowHeight = keyShadowHeight * density,
        labelSize = labelSize * density,
        functionLabelSize = functionLabelSize * density,
        hintSize = hintSize * density,
        iconSize = iconSize * density,
        suggestionSize = suggestionSize * density * fontScale,
        popupCellWidth = popupCellWidth * density,
        popupCellHeight = popupCellHeight * density,
        menuWidth = menuWidth * density * fontScale,
        menuItemHeight = menuItemHeight * density,
        emojiCellSize = emojiCellSize * density,
    )
}

@Serializable
class MetricsByFormFactor(val phone: KeyboardMetrics, val phoneLandscape: KeyboardMetrics, val tablet: KeyboardMetrics)

@Serializable
class KeyboardTimings(
    val longPressMillis: Long,
    val repeatDelayMillis: Long,
    val firstRepeatIntervalMillis: Long,
    val minRepeatIntervalMillis: Long,
    val repeatIntervalStepMillis: Long,
    val noticeMillis: Long,
)

/** Characters of Ionicons.ttf. */
@Serializable
class IconGlyphs(
    val shift: String,
    val backspace: String,
    val globe: String,
    val emoji: String,
    val newline: String,
    val go: String,
    val search: String,
    val send: String,
    val next: String,
    val previous: String,
    val done: String,
    val save: String,
    val hide: String,
    val delete: String,
    val success: String,
    val error: String,
)

@Serializable
class KeyboardTheme(
    val colors: ColorSchemes,
    val metrics: MetricsByFormFactor,
    val heightScales: Map<HeightSetting, Float>,
    val maxScreenFraction: Float,
    val timings: KeyboardTimings,
    /** The Ionicons names of [iconGlyphs], which the app's components take. */
    val icons: Map<String, String>,
    val iconGlyphs: IconGlyphs,
)
