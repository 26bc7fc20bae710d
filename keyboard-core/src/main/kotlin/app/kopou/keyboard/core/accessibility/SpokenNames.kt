package app.kopou.keyboard.core.accessibility

import app.kopou.keyboard.core.editor.EnterAction
import app.kopou.keyboard.core.layout.EnterNames
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.KeyNames
import app.kopou.keyboard.core.layout.KeyboardStrings
import app.kopou.keyboard.core.layout.SuggestionNames
import app.kopou.keyboard.core.layout.formatWithWord
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.scene.KeyStatus
import app.kopou.keyboard.core.session.ShiftMode
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind

internal fun getKeyName(key: Key, status: KeyStatus, strings: KeyboardStrings): String {
    val names = strings.keyNames
    return when (key.action) {
        KeyAction.TEXT, KeyAction.LITERAL -> strings.characterNames[key.label] ?: key.label
        KeyAction.SHIFT -> getShiftName(key, status.shift, names)
        KeyAction.BACKSPACE -> names.backspace
        KeyAction.SPACE -> names.space
        KeyAction.ENTER -> getEnterName(status.enterAction, strings.enterNames)
        KeyAction.MODE -> if (status.mode == Script.ASSAMESE) names.switchToEnglish else names.switchToAssamese
        KeyAction.GLOBE -> names.globe
        KeyAction.LETTERS -> names.letters
        KeyAction.SYMBOLS -> names.symbols
        KeyAction.MORE_SYMBOLS -> names.moreSymbols
        KeyAction.EMOJI -> names.emoji
    }
}

internal fun getSuggestionName(suggestion: Suggestion, names: SuggestionNames): String = when {
    suggestion.kind == SuggestionKind.LITERAL -> formatWithWord(names.literal, suggestion.text)
    suggestion.isAutoCorrection -> formatWithWord(names.autoCorrection, suggestion.text)
    else -> suggestion.text
}

/** A shift key with a label is the page key of Simple. */
private fun getShiftName(key: Key, shift: ShiftMode, names: KeyNames): String = when {
    key.label.isNotEmpty() -> if (shift == ShiftMode.OFF) names.firstPage else names.secondPage
    shift == ShiftMode.OFF -> names.shiftOff
    shift == ShiftMode.ONCE -> names.shiftOnce
    else -> names.shiftLock
}

private fun getEnterName(action: EnterAction, names: EnterNames): String = when (action) {
    EnterAction.NEWLINE -> names.newline
    EnterAction.GO, EnterAction.CUSTOM -> names.go
    EnterAction.SEARCH -> names.search
    EnterAction.SEND -> names.send
    EnterAction.NEXT -> names.next
    EnterAction.PREVIOUS -> names.previous
    EnterAction.DONE -> names.done
}
