package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.model.Script

private const val DANDA = "।"
private const val ASSAMESE_DIGITS = "০১২৩৪৫৬৭৮৯"
private val ASCII_DIGIT = Regex("[0-9]")
private val DECIMAL_WITH_DANDA = Regex("[0-9০-৯]$DANDA[0-9০-৯]")

/** Pairs that look like one character but would not match it in a search. */
private val COMPOSED_VOWELS = mapOf("অ\u09BE" to "আ", "\u09C7\u09BE" to "\u09CB")

/** Returns the text that [key] types: As mode converts the full stop and the digits. */
internal fun convertKey(key: String, mode: Script, digitScript: Script): String = when {
    mode == Script.ENGLISH -> key
    key == "." -> DANDA
    digitScript == Script.ASSAMESE && ASCII_DIGIT.matches(key) -> ASSAMESE_DIGITS[key.toInt()].toString()
    else -> key
}

/** Returns the text that replaces both the last character of [textBeforeCursor] and [typedText], if any. */
internal fun findRewrite(textBeforeCursor: String, typedText: String): String? = when {
    DECIMAL_WITH_DANDA.matches(textBeforeCursor.takeLast(2) + typedText) -> ".$typedText"
    else -> COMPOSED_VOWELS[textBeforeCursor.takeLast(1) + typedText]
}
