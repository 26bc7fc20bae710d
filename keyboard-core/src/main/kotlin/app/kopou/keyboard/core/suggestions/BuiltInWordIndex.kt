package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.text.getMatchKey
import app.kopou.keyboard.core.text.isWellFormedWord

private const val DICTIONARY_BEAM_WIDTH = 24
private const val NEXT_WORD_BEAM_WIDTH = 6
private const val GENERATION_BEAM_WIDTH = 6

/** Ranks the words that the user has not saved, and returns their match keys. */
class BuiltInWordIndex(private val language: LanguageData, private val isAllowed: (key: String) -> Boolean) {
    private val weights: RankingWeights = language.weights
    private val spellingModel: SpellingModel = language.spellingModel
    private val assameseWords: Lexicon = language.assameseWords
    private val dictionaryMatcher = PhoneticMatcher(
        language,
        assameseWords,
        SpellingSearch(
            spellingModel,
            SearchOptions(assameseWords, DICTIONARY_BEAM_WIDTH, language.suffixes, weights.typoCost),
        ),
    )
    private val generationSearch = SpellingSearch(spellingModel, SearchOptions(lexicon = null, GENERATION_BEAM_WIDTH))
    private var previousWord: String? = null
    private var matchers: List<PhoneticMatcher> = listOf(dictionaryMatcher)

    /** The words that follow [previousWord] become a second, cheaper lexicon. */
    fun setPreviousWord(previousWord: String?) {
        if (previousWord == this.previousWord) return
        val lexicon = buildNextWordLexicon(language.wordPairs, assameseWords.trie, getMatchKey(previousWord.orEmpty()))
        val search = SpellingSearch(spellingModel, SearchOptions(lexicon, NEXT_WORD_BEAM_WIDTH))
        matchers = listOf(PhoneticMatcher(language, lexicon, search), dictionaryMatcher)
        this.previousWord = previousWord
    }

    fun getBestSpellingCost(latin: String): Int = generationSearch.findHypotheses(latin).firstOrNull()?.matchCost ?: 0

    /** Returns [key] alone if it is a frequent word, and otherwise nothing. */
    fun findFrequentWord(key: String): List<String> {
        val wordCost = assameseWords.getWordCost(assameseWords.trie.findNode(key))
        return if (wordCost <= weights.frequentWordCostLimit && isAllowed(key)) listOf(key) else emptyList()
    }

    fun findByPrefix(prefixKey: String): List<String> {
        val ranking = Ranking(STRIP_SLOT_COUNT) { (key), _ -> isAllowed(key) }
        for (matcher in matchers) {
            matcher.lexicon.rankWord(prefixKey, 0, ranking)
            matcher.lexicon.rankCompletions(prefixKey, 0, ranking)
        }
        return ranking.getKeys()
    }

    fun findWholeWords(input: PhoneticInput): List<String> = rankWholeWords(input).getKeys()

    fun findPhoneticMatches(input: PhoneticInput): List<String> {
        val ranking = rankWholeWords(input)
        val wholeWord = ranking.getCandidates().firstOrNull()
        matchers.forEach { it.rankCompletions(input, ranking) }
        rankBestEnglishWord(input.latin, ranking)
        // The bonus orders the slots; it never takes one from a completion.
        if (wholeWord != null && wholeWord.key in ranking.getKeys()) {
            ranking.add(wholeWord.key, wholeWord.cost - weights.wholeWordBonus)
        }
        return ranking.getKeys()
    }

    private fun rankWholeWords(input: PhoneticInput): Ranking {
        val ranking = Ranking(PHONETIC_SLOT_COUNT) { candidate, best ->
            isAllowed(candidate.key) && isPlausible(candidate, best)
        }
        matchers.forEach { it.rankWholeWords(input, ranking) }
        rankGeneratedWords(input.latin, ranking)
        return ranking
    }

    /**
     * An unlisted or English word must cost about as little as the best word, or be a form of it. Otherwise it is
     * only a misreading of that word's spelling.
     */
    private fun isPlausible(candidate: Candidate, best: Candidate?): Boolean {
        val (key, cost) = candidate
        if (assameseWords.hasKey(key)) return true
        val isMisreading = best != null && cost > best.cost + weights.unlistedWordMargin && !key.startsWith(best.key)
        return !isMisreading && (language.englishWords.hasKey(key) || isWellFormedWord(key))
    }

    private fun rankGeneratedWords(latin: String, ranking: Ranking) {
        for ((text, matchCost, modelState) in generationSearch.findHypotheses(latin)) {
            ranking.add(text, matchCost + spellingModel.getEndCost(modelState) + weights.generatedWordCost)
        }
    }

    /** The literal slot already offers an English word that equals the buffer. */
    private fun rankBestEnglishWord(latin: String, ranking: Ranking) {
        val matchCost = weights.englishWordCost + weights.englishLetterCost * latin.length
        val englishRanking = Ranking(1) { (key), _ -> key != latin && isAllowed(key) }
        rankEnglishWords(language, latin, weights.typoCost, englishRanking)
        for ((key, cost) in englishRanking.getCandidates()) ranking.add(key, matchCost + cost)
    }
}
