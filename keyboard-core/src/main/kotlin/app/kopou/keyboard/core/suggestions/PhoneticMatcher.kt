package app.kopou.keyboard.core.suggestions

/** A composing buffer, prepared for matching. */
class PhoneticInput(
    /** The buffer in lower case. */
    val latin: String,
    /** The match key of the buffer's strict transliteration. */
    val previewKey: String,
    /** The spelling cost of the likeliest reading of the buffer, listed or not. */
    val bestSpellingCost: Int,
)

/**
 * Tests that every word which starts with the preview has a scheme spelling which starts with the buffer. It does
 * not after an inherent vowel: "ka" previews ক, but cannot become কি.
 */
fun isPreviewPrefix(input: PhoneticInput): Boolean = !input.latin.endsWith("a") || input.latin.endsWith("aa")

private const val BEAM_WIDTH = 24

/** Matches Latin spellings against the words of one lexicon. */
class PhoneticMatcher(private val language: LanguageData, val lexicon: Lexicon) {
    private val search = SpellingSearch(language.spellingModel, lexicon, BEAM_WIDTH)
    private val weights: RankingWeights = language.weights

    fun rankWholeWords(input: PhoneticInput, ranking: Ranking) {
        lexicon.rankWord(input.previewKey, input.bestSpellingCost + weights.previewWordCost, ranking)
        for (hypothesis in search.findHypotheses(input.latin)) {
            if (lexicon.isWord(hypothesis.lexiconNode)) {
                val matchCost = hypothesis.spellingCost + language.spellingModel.getEndCost(hypothesis.modelState)
                ranking.add(hypothesis.text, matchCost + lexicon.getWordCost(hypothesis.lexiconNode))
            }
        }
    }

    fun rankCompletions(input: PhoneticInput, ranking: Ranking) {
        for (hypothesis in search.findHypotheses(input.latin)) {
            val matchCost = hypothesis.spellingCost + weights.completionCost
            lexicon.rankDescendants(hypothesis.lexiconNode, hypothesis.text, matchCost, ranking)
        }
        if (isPreviewPrefix(input)) {
            lexicon.rankCompletions(input.previewKey, input.bestSpellingCost + weights.previewCompletionCost, ranking)
        }
    }
}
