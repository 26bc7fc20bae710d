package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import kotlinx.serialization.Serializable

/** One language of keyboards/strings/. */
@Serializable
class KeyboardStrings(
    val layoutNames: Map<LayoutId, String>,
    val menu: MenuStrings,
    val notices: NoticeStrings,
    val keyNames: KeyNames,
    val modeNames: Map<Script, String>,
    val enterNames: EnterNames,
    val suggestionNames: SuggestionNames,
    val emoji: EmojiStrings,
    val emojiCategories: Map<String, String>,
    /** Spoken names by key label. */
    val characterNames: Map<String, String>,
)

@Serializable
class MenuStrings(val save: String, val saveNamed: String, val hide: String, val delete: String, val close: String)

@Serializable
class NoticeStrings(
    val saved: String,
    val hidden: String,
    val deleted: String,
    val duplicate: String,
    val full: String,
    val failed: String,
)

@Serializable
class KeyNames(
    val shiftOff: String,
    val shiftOnce: String,
    val shiftLock: String,
    val lockShift: String,
    val firstPage: String,
    val secondPage: String,
    val backspace: String,
    val space: String,
    val switchToEnglish: String,
    val switchToAssamese: String,
    val globe: String,
    val chooseKeyboard: String,
    val letters: String,
    val symbols: String,
    val moreSymbols: String,
    val emoji: String,
)

@Serializable
class EnterNames(
    val newline: String,
    val go: String,
    val search: String,
    val send: String,
    val next: String,
    val previous: String,
    val done: String,
)

@Serializable
class SuggestionNames(val literal: String, val autoCorrection: String)

@Serializable
class EmojiStrings(val scrollForward: String, val scrollBackward: String)

fun formatWithWord(template: String, word: String): String = template.replace("{word}", word)
