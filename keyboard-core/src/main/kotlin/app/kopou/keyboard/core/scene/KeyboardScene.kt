package app.kopou.keyboard.core.scene

import app.kopou.keyboard.core.editor.EnterAction
import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.IconGlyphs
import app.kopou.keyboard.core.layout.KeyGrid
import app.kopou.keyboard.core.layout.KeyboardColors
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.KeyboardStrings
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.session.ShiftMode
import app.kopou.keyboard.core.suggestions.STRIP_SLOT_COUNT
import app.kopou.keyboard.core.suggestions.Suggestion

/** The part of a scene that only a setting or the display changes. */
data class KeyboardStyle(
    val frame: KeyboardFrame,
    val colors: KeyboardColors,
    val icons: IconGlyphs,
    val language: Script,
    val strings: KeyboardStrings,
)

/** The state that the function keys show. */
data class KeyStatus(val layout: LayoutId, val mode: Script, val shift: ShiftMode, val enterAction: EnterAction)

/** A result or an error that briefly replaces the suggestions. */
data class Notice(val text: String, val isError: Boolean)

data class SuggestionSlot(val suggestion: Suggestion, val bounds: Bounds)

/** What is on the screen apart from touch effects. Painting, hit testing and accessibility all read it. */
class KeyboardScene(
    val style: KeyboardStyle,
    val keyGrid: KeyGrid,
    val keyStatus: KeyStatus,
    val showsKeyPreview: Boolean,
    suggestions: List<Suggestion>,
    val notice: Notice?,
    val emojiPanel: EmojiPanel?,
) {
    val frame: KeyboardFrame get() = style.frame

    val suggestionSlots: List<SuggestionSlot> =
        suggestions.zip(frame.stripBounds.splitIntoColumns(STRIP_SLOT_COUNT), ::SuggestionSlot)
}
