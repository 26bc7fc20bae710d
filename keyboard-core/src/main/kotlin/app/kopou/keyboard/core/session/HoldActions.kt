package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.store.validateLatin
import app.kopou.keyboard.core.store.validateWord
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind
import app.kopou.keyboard.core.text.detectScript

enum class HoldActionKind { SAVE, HIDE, DELETE }

/** An entry of the menu that holding a suggestion opens. [latin] is the spelling to save with [word]. */
data class HoldAction(val kind: HoldActionKind, val word: String, val script: Script, val latin: String? = null)

internal fun buildHoldActions(suggestion: Suggestion, composition: Composition?): List<HoldAction> {
    val word = suggestion.text
    val script = detectScript(word)
    val hideAction = HoldAction(HoldActionKind.HIDE, word, script)
    return when (suggestion.kind) {
        SuggestionKind.CONJUNCT -> emptyList()
        SuggestionKind.USER -> listOf(HoldAction(HoldActionKind.DELETE, word, script))
        // The buffer can be a prefix or a misspelling of a listed word, so it is not saved as its spelling.
        SuggestionKind.BUILT_IN, SuggestionKind.CORRECTION -> buildSaveActions(word, script, null) + hideAction
        SuggestionKind.GENERATED -> buildSaveActions(word, script, composition?.buffer) + hideAction
        SuggestionKind.LITERAL ->
            buildSaveActions(composition?.preview.orEmpty(), Script.ASSAMESE, word) +
                buildSaveActions(word, Script.ENGLISH, null)
    }
}

/** Returns no action for an invalid [word], and omits an invalid [latin]. */
private fun buildSaveActions(word: String, script: Script, latin: String?): List<HoldAction> {
    if (validateWord(word, script) != null) return emptyList()
    return listOf(HoldAction(HoldActionKind.SAVE, word, script, latin?.takeIf { validateLatin(it) == null }))
}
