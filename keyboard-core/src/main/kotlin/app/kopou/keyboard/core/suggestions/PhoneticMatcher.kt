package app.kopou.keyboard.core.suggestions

/** Matches scheme and everyday spellings against [lexicon], which [search] walks. */
class PhoneticMatcher(private val language: LanguageData, val lexicon: Lexicon, private val search: SpellingSearch) {
    fun rankWholeWords(input: PhoneticInput, ranking: Ranking) {
        lexicon.rankWord(input.previewKey, input.bestSpellingCost, ranking)
        for ((text, matchCost, modelState, lexicon, node) in search.findHypotheses(input.latin)) {
            if (lexicon?.isWord(node) == true) {
                val endCost = language.spellingModel.getEndCost(modelState)
                ranking.add(text, matchCost + endCost + lexicon.getWordCost(node))
            }
        }
    }

    /** The longer the buffer, the likelier it is a whole word and the more a completion costs. */
    fun rankCompletions(input: PhoneticInput, ranking: Ranking) {
        val weights = language.weights
        val letterCount = input.latin.length
        val previewCost = input.bestSpellingCost + weights.previewCompletionLetterCost * letterCount
        rankPreviewCompletions(lexicon, input, weights.completionCost + previewCost, ranking)
        val completionCost = weights.completionCost + weights.completionLetterCost * letterCount
        for ((text, matchCost, _, lexicon, node) in search.findHypotheses(input.latin)) {
            lexicon?.rankDescendants(node, text, matchCost + completionCost, ranking)
        }
    }
}
