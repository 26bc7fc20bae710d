package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.text.getMatchKey
import app.kopou.keyboard.core.text.isWellFormedWord

private const val GENERATION_BEAM_WIDTH = 6

/** Ranks the words that the user has not saved, and returns their match keys. */
class BuiltInWordIndex(private val language: LanguageData, private val isAllowed: (key: String) -> Boolean) {
    private val weights: RankingWeights = language.weights
    private val dictionaryMatcher = PhoneticMatcher(language, language.assameseWords)
    private val generationSearch = SpellingSearch(language.spellingModel, null, GENERATION_BEAM_WIDTH)
    private var previousWord: String? = null
    private var matchers: List<PhoneticMatcher> = listOf(dictionaryMatcher)

    /** The words that follow [previousWord] become a second, cheaper lexicon. */
    fun setPreviousWord(previousWord: String?) {
        if (previousWord == this.previousWord) return
        val trie = language.assameseWords.trie
        val costsByKey = HashMap<String, Int>()
        val nextWords = language.wordPairs[trie.findNode(getMatchKey(previousWord.orEmpty()))]
        nextWords?.nodes?.forEachIndexed { index, node -> costsByKey[trie.getPath(node)] = nextWords.costs[index] }
        matchers = listOf(PhoneticMatcher(language, Lexicon(buildLexiconData(costsByKey))), dictionaryMatcher)
        this.previousWord = previousWord
    }

    fun getBestSpellingCost(latin: String): Int =
        generationSearch.findHypotheses(latin).firstOrNull()?.spellingCost ?: 0

    fun findByPrefix(prefixKey: String): List<String> {
        val ranking = Ranking(STRIP_SLOT_COUNT, isAllowed)
        for (matcher in matchers) {
            matcher.lexicon.rankWord(prefixKey, 0, ranking)
            matcher.lexicon.rankCompletions(prefixKey, 0, ranking)
        }
        return ranking.getKeys()
    }

    fun findWholeWords(input: PhoneticInput): List<String> = rankWholeWords(input).getKeys()

    fun findPhoneticMatches(input: PhoneticInput): List<String> {
        val ranking = rankWholeWords(input)
        matchers.forEach { it.rankCompletions(input, ranking) }
        rankBestEnglishWord(input.latin, ranking)
        return ranking.getKeys()
    }

    private fun rankWholeWords(input: PhoneticInput): Ranking {
        val ranking = Ranking(STRIP_SLOT_COUNT, isAllowed)
        matchers.forEach { it.rankWholeWords(input, ranking) }
        rankGeneratedWords(input.latin, ranking)
        return ranking
    }

    private fun rankGeneratedWords(latin: String, ranking: Ranking) {
        for (hypothesis in generationSearch.findHypotheses(latin)) {
            val endCost = language.spellingModel.getEndCost(hypothesis.modelState)
            val cost = hypothesis.spellingCost + endCost + weights.generatedWordCost
            if (ranking.acceptsCost(cost) && isWellFormedWord(hypothesis.text)) ranking.add(hypothesis.text, cost)
        }
    }

    private fun rankBestEnglishWord(latin: String, ranking: Ranking) {
        val matchCost = weights.englishWordCost + weights.englishLetterCost * latin.length
        val englishRanking = Ranking(1, isAllowed)
        language.englishWords.rankWord(latin, matchCost, englishRanking)
        language.englishWords.rankCompletions(latin, matchCost + weights.englishCompletionCost, englishRanking)
        englishRanking.getCandidates().forEach { (key, cost) -> ranking.add(key, cost) }
    }
}
