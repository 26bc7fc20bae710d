package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.text.NUKTA
import app.kopou.keyboard.core.text.isAssameseLetterOrSign
import app.kopou.keyboard.core.text.isConsonant
import app.kopou.keyboard.core.text.isJoiner
import app.kopou.keyboard.core.text.isLatinLetter

private const val APOSTROPHES = "'\u2019\u02BC"

/** Web editors store a trailing space as U+00A0. */
internal fun isSpace(character: Char): Boolean = character == ' ' || character == '\u00A0'

private fun isLetterOrSign(character: Char): Boolean = isAssameseLetterOrSign(character) || isLatinLetter(character)

private fun isWordCharacter(character: Char): Boolean =
    isLetterOrSign(character) || isJoiner(character) || character in APOSTROPHES

/** Returns the word at the end of [text] without its opening quote, or an empty string. */
internal fun getTrailingWord(text: String): String =
    text.takeLastWhile(::isWordCharacter).dropWhile { !isLetterOrSign(it) }

/** Returns the word before the single space that ends [text], or an empty string. */
internal fun getWordBeforeSpace(text: String): String =
    if (text.takeLast(1).any(::isSpace)) getTrailingWord(text.dropLast(1)) else ""

internal fun startsWithWord(text: String): Boolean = text.take(1).any(::isLetterOrSign)

internal fun startsWithSpace(text: String): Boolean = text.take(1).any(::isSpace)

internal fun endsWithConsonant(text: String): Boolean = text.trimEnd(NUKTA).takeLast(1).any(::isConsonant)
