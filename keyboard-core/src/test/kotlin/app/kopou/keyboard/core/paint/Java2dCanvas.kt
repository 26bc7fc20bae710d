package app.kopou.keyboard.core.paint

import app.kopou.keyboard.core.emoji.GlyphChecker
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.testing.projectDirectory
import java.awt.Color
import java.awt.Font
import java.awt.RenderingHints
import java.awt.font.TextLayout
import java.awt.geom.AffineTransform
import java.awt.geom.Rectangle2D
import java.awt.geom.RoundRectangle2D
import java.awt.image.BufferedImage
import java.io.File

private const val VARIATION_SELECTOR = "\uFE0F"

/** The directories that the Android build merges into the APK's assets. */
private val ASSET_DIRECTORIES = listOf("assets", "node_modules/@react-native-vector-icons/ionicons")

fun findFontFile(assetPath: String) =
    ASSET_DIRECTORIES.map { File(projectDirectory, "$it/$assetPath") }.find(File::exists)

/** Draws with the bundled fonts, with Roboto as the system font. */
class Java2dCanvas(image: BufferedImage) : KeyboardCanvas {
    private val graphics = image.createGraphics().apply {
        setRenderingHint(RenderingHints.KEY_ANTIALIASING, RenderingHints.VALUE_ANTIALIAS_ON)
        setRenderingHint(RenderingHints.KEY_FRACTIONALMETRICS, RenderingHints.VALUE_FRACTIONALMETRICS_ON)
    }

    override fun measureText(text: String, font: KeyboardFont, size: Float) = shapeText(text, font, size).advance

    override fun fillRoundRect(bounds: Bounds, radius: Float, color: Int) {
        graphics.color = Color(color, true)
        graphics.fill(with(bounds) { RoundRectangle2D.Float(left, top, width, height, 2 * radius, 2 * radius) })
    }

    override fun drawText(run: TextRun) {
        val layout = shapeText(run.text, run.font, run.size)
        val origin = AffineTransform.getTranslateInstance(run.centerX - layout.advance / 2.0, run.baseline.toDouble())
        graphics.color = Color(run.color, true)
        graphics.fill(layout.getOutline(origin))
    }

    override fun drawClipped(bounds: Bounds, draw: () -> Unit) {
        graphics.clip = Rectangle2D.Float(bounds.left, bounds.top, bounds.width, bounds.height)
        draw()
        graphics.clip = null
    }

    private fun shapeText(text: String, font: KeyboardFont, size: Float): TextLayout {
        val plainText = text.replace(VARIATION_SELECTOR, "")
        val candidates = listOfNotNull(fonts[font], emojiFont.takeIf { font.assetPath == null })
        val awtFont =
            checkNotNull(candidates.find { it.canDisplayUpTo(plainText) == -1 }) { "$font lacks a glyph of \"$text\"" }
        return TextLayout(plainText, awtFont.deriveFont(size), graphics.fontRenderContext)
    }

    companion object {
        /** Java2D cannot draw colour emoji fonts. */
        private val emojiFont = getSystemFont("Symbola", isBold = false)

        private val fonts = KeyboardFont.entries.associateWith { font ->
            font.assetPath?.let { Font.createFont(Font.TRUETYPE_FONT, findFontFile(it)) }
                ?: getSystemFont("Roboto", font.isBold)
        }

        val glyphChecker = GlyphChecker { emoji ->
            val codePoints = emoji.replace(VARIATION_SELECTOR, "").codePoints().toArray()
            codePoints.size == 1 && emojiFont.canDisplay(codePoints.single())
        }

        private fun getSystemFont(family: String, isBold: Boolean): Font {
            val font = Font(family, if (isBold) Font.BOLD else Font.PLAIN, 1)
            check(font.family == family) { "The font family $family is not installed" }
            return font
        }
    }
}
