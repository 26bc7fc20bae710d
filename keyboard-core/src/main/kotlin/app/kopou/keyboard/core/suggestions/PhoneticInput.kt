package app.kopou.keyboard.core.suggestions

/** A composing buffer, prepared for matching. */
class PhoneticInput(
    /** The buffer in lower case. */
    val latin: String,
    /** The match key of the buffer's strict transliteration. */
    val previewKey: String,
    /** The cost of the likeliest reading of the buffer, listed or not. */
    val bestSpellingCost: Int,
)

/** "ka" previews ক and can become কা or কম, but none of these signs can follow. */
private const val SIGNS_EXCLUDED_BY_INHERENT_VOWEL = "িীুূৃেৈোৌ্"

/** Adds the words that more letters of scheme spelling would turn the preview into. */
fun rankPreviewCompletions(lexicon: Lexicon, input: PhoneticInput, matchCost: Int, ranking: Ranking) {
    val excludedLetters = if (input.latin.endsWith("a")) SIGNS_EXCLUDED_BY_INHERENT_VOWEL else ""
    lexicon.rankCompletions(input.previewKey, matchCost, ranking, excludedLetters)
}
