package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.text.NUKTA
import app.kopou.keyboard.core.text.isAssameseLetterOrSign
import app.kopou.keyboard.core.text.isConsonant
import app.kopou.keyboard.core.text.isJoiner
import app.kopou.keyboard.core.text.isLatinLetter

private const val APOSTROPHES = "'\u2019\u02BC"
private const val TRAILING_PUNCTUATION = ".,?!:;।॥…)]}”’"
private const val STRAIGHT_QUOTE = '"'
private val ACCENTED_LETTER_RANGES = listOf('À'..'Ö', 'Ø'..'ö', 'ø'..'ž')

/** A digit or a letter, but no sign. */
private val WORD_START = Regex("[A-Za-z0-9অ-হ\u09DC-\u09DFৰৱ০-৯]")

/** Web editors store a trailing space as U+00A0. */
internal fun isSpace(character: Char): Boolean = character == ' ' || character == '\u00A0'

private fun isLetterOrSign(character: Char): Boolean =
    isAssameseLetterOrSign(character) || isLatinLetter(character) || ACCENTED_LETTER_RANGES.any { character in it }

private fun isWordCharacter(character: Char): Boolean =
    isLetterOrSign(character) || isJoiner(character) || character in APOSTROPHES

/** Returns the word at the end of [text] without its opening quote, or an empty string. */
internal fun getTrailingWord(text: String): String =
    text.takeLastWhile(::isWordCharacter).dropWhile { !isLetterOrSign(it) }

/** Returns the word before the single space that ends [text], or an empty string. */
internal fun getWordBeforeSpace(text: String): String =
    if (text.takeLast(1).any(::isSpace)) getTrailingWord(text.dropLast(1)) else ""

internal fun startsWithWord(text: String): Boolean = text.take(1).any(::isLetterOrSign)

internal fun canStartWord(text: String): Boolean = WORD_START.matches(text.take(1))

/** Tests whether [text] follows a word without a space. A straight quote does when it closes one on its line. */
internal fun isTrailingPunctuation(text: String, precedingText: String): Boolean =
    when (val character = text.singleOrNull()) {
        null -> false
        STRAIGHT_QUOTE -> precedingText.substringAfterLast('\n').count { it == STRAIGHT_QUOTE } % 2 == 1
        else -> character in TRAILING_PUNCTUATION
    }

internal fun endsWithConsonant(text: String): Boolean = text.trimEnd(NUKTA).takeLast(1).any(::isConsonant)
