package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.text.APOSTROPHE
import app.kopou.keyboard.core.text.HASANTA
import app.kopou.keyboard.core.text.isJoiner
import app.kopou.keyboard.core.text.normalizeText

/** In code points, after normalization. */
const val MAX_WORD_LENGTH = 40

/** Keeps the backup of a full word list under the import size limit. */
const val MAX_LATIN_LENGTH = 80

enum class WordError { EMPTY, CONTAINS_SPACE, CONTAINS_DIGIT, TOO_LONG, NOT_ENGLISH, NOT_ASSAMESE, STARTS_WITH_SIGN }

enum class LatinError { LATIN_TOO_LONG, LATIN_INVALID_CHARACTER }

private val DIGIT = Regex("[0-9০-৯]")
private val ENGLISH_WORD = Regex("[A-Za-z]+")
private val LEADING_SIGN = Regex("^[\u0981-\u0983\u09BC\u09BE-\u09CD\u09D7\u09E2\u09E3]")

/** The characters that the Phonetic composing buffer can hold. */
private val SCHEME_TEXT = Regex("[A-Za-z'\\^~`<_]*")

/** Returns the stored form of a word or of a Latin spelling. */
fun normalizeWord(text: String): String = normalizeText(text).trim()

/** Validates the stored form of [word]. Returns null when it is valid. */
fun validateWord(word: String, script: Script): WordError? {
    val text = normalizeWord(word)
    return when {
        text.isEmpty() -> WordError.EMPTY
        text.any(Char::isWhitespace) -> WordError.CONTAINS_SPACE
        DIGIT.containsMatchIn(text) -> WordError.CONTAINS_DIGIT
        text.codePointCount(0, text.length) > MAX_WORD_LENGTH -> WordError.TOO_LONG
        script == Script.ENGLISH -> if (ENGLISH_WORD.matches(text)) null else WordError.NOT_ENGLISH
        !text.indices.all { isAssameseAt(text, it) } -> WordError.NOT_ASSAMESE
        LEADING_SIGN.containsMatchIn(text) -> WordError.STARTS_WITH_SIGN
        else -> null
    }
}

/** An empty [latin] is valid, because the spelling is optional. */
fun validateLatin(latin: String): LatinError? {
    val text = normalizeWord(latin)
    return when {
        !SCHEME_TEXT.matches(text) -> LatinError.LATIN_INVALID_CHARACTER
        text.length > MAX_LATIN_LENGTH -> LatinError.LATIN_TOO_LONG
        else -> null
    }
}

private fun isAssameseAt(text: String, index: Int): Boolean = when {
    text[index] == APOSTROPHE -> index > 0 && isInAssameseBlock(text[index - 1])
    isJoiner(text[index]) -> text.getOrNull(index - 1) == HASANTA || text.getOrNull(index + 1) == HASANTA
    else -> isInAssameseBlock(text[index])
}

private fun isInAssameseBlock(character: Char): Boolean = character in '\u0980'..'\u09FF'
