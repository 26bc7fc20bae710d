package app.kopou.keyboard.core.text

import app.kopou.keyboard.core.model.Script
import java.text.Normalizer

/** Returns the form that is stored and emitted: NFC, with ৰ and U+0027. */
fun normalizeText(text: String): String = Normalizer.normalize(text, Normalizer.Form.NFC)
    .replace('\u09B0', 'ৰ')
    .replace('\u2019', APOSTROPHE)
    .replace('\u02BC', APOSTROPHE)

/** Two words are the same word when their match keys are equal. */
fun getMatchKey(word: String): String = normalizeText(word).filterNot(::isJoiner).lowercase()

fun detectScript(word: String): Script = if (word.any(::isAssameseLetterOrSign)) Script.ASSAMESE else Script.ENGLISH
