package app.kopou.keyboard.core.text

private const val CONSONANT = "(?:[ডঢয]\u09BC|[ক-নপ-যলশ-হৰৱ])"
private const val LINKER = "\u200D?\u09CD[\u200C\u200D]?"
private const val VOWEL_SIGN = "[\u09BE-\u09C3\u09C7\u09C8\u09CB\u09CC]"
private const val VOWEL_LETTER = "(?:[অএ]\u09CDযা|[অ-ঋএঐওঔ])"

/** Chandrabindu and apostrophe in either order, then anusvara or visarga. */
private const val MODIFIERS = "(?:\u0981'?|'\u0981?)?[\u0982\u0983]?"

private const val CLUSTER = "$CONSONANT(?:$LINKER$CONSONANT)*"
private const val SYLLABLE = "(?:$CLUSTER$VOWEL_SIGN?|$VOWEL_LETTER)$MODIFIERS(?:(?:ৰ\u09CD)?ৎ)?"
private val WORD = Regex("(?:$SYLLABLE)+(?:$CLUSTER$LINKER)?")

/** Tests that a normalized word is a sequence of valid Assamese syllables. */
fun isWellFormedWord(word: String): Boolean = WORD.matches(word)
