package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.Capitalization

enum class ShiftMode { OFF, ONCE, LOCK }

private const val OPENING_PUNCTUATION = "\"'([{“‘"
private const val CLOSING_PUNCTUATION = "\"')]}”’"
private const val SENTENCE_TERMINATORS = ".?!।"

/** Matches the end of "e.g." and "a.m.". */
private val ABBREVIATION_END = Regex("\\.[A-Za-z]\\.$")

/** Tests whether a field with [capitalization] asks for a capital after [textBeforeCursor]. */
internal fun shouldCapitalize(textBeforeCursor: String, capitalization: Capitalization): Boolean {
    val text = textBeforeCursor.dropLastWhile { it in OPENING_PUNCTUATION }
    return when (capitalization) {
        Capitalization.NONE -> false
        Capitalization.CHARACTERS -> true
        Capitalization.WORDS -> isLineStart(text) || isSpace(text.last())
        Capitalization.SENTENCES -> isSentenceStart(text)
    }
}

private fun isLineStart(text: String): Boolean = text.isEmpty() || text.endsWith('\n')

private fun isSentenceStart(text: String): Boolean {
    val trimmedText = text.dropLastWhile(::isSpace)
    if (isLineStart(trimmedText)) return true
    val sentence = trimmedText.dropLastWhile { it in CLOSING_PUNCTUATION }
    return trimmedText != text &&
        SENTENCE_TERMINATORS.any { sentence.endsWith(it) } &&
        !ABBREVIATION_END.containsMatchIn(sentence)
}
