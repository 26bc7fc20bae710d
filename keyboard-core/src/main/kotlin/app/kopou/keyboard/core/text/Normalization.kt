package app.kopou.keyboard.core.text

import app.kopou.keyboard.core.model.Script
import java.text.Normalizer

/** Returns the form that is stored and emitted: NFC, with ৰ and U+0027. */
fun normalizeText(text: String): String = Normalizer.normalize(text, Normalizer.Form.NFC)
    .replace('\u09B0', 'ৰ')
    .replace('\u2019', APOSTROPHE)
    .replace('\u02BC', APOSTROPHE)

private fun isStableCharacter(character: Char): Boolean = when (character) {
    in '\u0981'..'\u09AF', in '\u09B2'..'\u09CE', 'ৰ', 'ৱ', in 'a'..'z', APOSTROPHE -> true
    else -> false
}

/** Tests for characters that [getMatchKey] keeps, without the two pairs that NFC composes or reorders. */
private fun isStableText(text: String): Boolean =
    text.all(::isStableCharacter) && "\u09C7\u09BE" !in text && "\u09CD\u09BC" !in text

/** Two words are the same word when their match keys are equal. */
fun getMatchKey(word: String): String {
    // Most words are their own key, and the test costs less than the conversions.
    if (isStableText(word)) return word
    return normalizeText(word).filterNot(::isJoiner).lowercase()
}

fun detectScript(word: String): Script = if (word.any(::isAssameseLetterOrSign)) Script.ASSAMESE else Script.ENGLISH
