package app.kopou.keyboard.core.scene

import app.kopou.keyboard.core.layout.formatWithWord
import app.kopou.keyboard.core.session.HoldAction
import app.kopou.keyboard.core.session.HoldActionKind
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind

data class MenuItem(val action: HoldAction, val label: String, val iconGlyph: String)

fun createMenuItems(suggestion: Suggestion, actions: List<HoldAction>, style: KeyboardStyle): List<MenuItem> {
    val labels = style.strings.menu
    // The literal can save either its Assamese preview or the Latin text, so its items name the word.
    val saveTemplate = if (suggestion.kind == SuggestionKind.LITERAL) labels.saveNamed else labels.save
    return actions.map { action ->
        when (action.kind) {
            HoldActionKind.SAVE -> MenuItem(action, formatWithWord(saveTemplate, action.word), style.icons.save)
            HoldActionKind.HIDE -> MenuItem(action, labels.hide, style.icons.hide)
            HoldActionKind.DELETE -> MenuItem(action, labels.delete, style.icons.delete)
        }
    }
}
