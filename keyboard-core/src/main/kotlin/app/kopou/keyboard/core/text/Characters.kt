package app.kopou.keyboard.core.text

const val HASANTA = '\u09CD'
const val NUKTA = '\u09BC'
const val ZWNJ = '\u200C'
const val ZWJ = '\u200D'
const val APOSTROPHE = '\''

/** Excludes ৎ, which takes no vowel sign and starts no conjunct. */
fun isConsonant(character: Char): Boolean =
    character in 'ক'..'হ' || character in '\u09DC'..'\u09DF' || character == 'ৰ' || character == 'ৱ'

fun isJoiner(character: Char): Boolean = character == ZWNJ || character == ZWJ

/** Excludes the digits and symbols of the Unicode block. */
fun isAssameseLetterOrSign(character: Char): Boolean =
    character in '\u0981'..'\u09E3' || character == 'ৰ' || character == 'ৱ'

fun isLatinLetter(character: Char): Boolean = character in 'a'..'z' || character in 'A'..'Z'
