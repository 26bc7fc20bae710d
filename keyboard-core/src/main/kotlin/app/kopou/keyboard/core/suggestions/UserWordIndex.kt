package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.text.getMatchKey

private const val BEAM_WIDTH = 12

/** Stands between a saved Latin spelling and its word's rank; no buffer holds it. */
private const val SEPARATOR = " "

private val USAGE_ORDER: Comparator<UserWord> =
    compareByDescending<UserWord> { it.useCount }.thenByDescending { it.lastUsedAt ?: it.createdAt }

/**
 * Finds user words and returns their match keys, ordered by use count and then recency. A word's cost is its rank
 * in that order, starting at 1.
 */
class UserWordIndex(language: LanguageData, userWords: List<UserWord>) {
    private val weights: RankingWeights = language.weights
    private val wordsByKey = HashMap<String, String>()
    private val rankedKeys: List<String>
    private val words: Lexicon
    private val savedSpellings: Lexicon
    private val search: SpellingSearch

    init {
        val rankedWords = userWords.sortedWith(USAGE_ORDER)
        val ranksByKey = HashMap<String, Int>()
        val ranksBySpelling = HashMap<String, Int>()
        rankedKeys = rankedWords.map { getMatchKey(it.word) }
        rankedWords.forEachIndexed { index, userWord ->
            val rank = index + 1
            wordsByKey[rankedKeys[index]] = userWord.word
            ranksByKey[rankedKeys[index]] = rank
            if (!userWord.latin.isNullOrEmpty()) ranksBySpelling[userWord.latin.lowercase() + SEPARATOR + rank] = rank
        }
        words = Lexicon(buildLexiconData(ranksByKey))
        savedSpellings = Lexicon(buildLexiconData(ranksBySpelling))
        search = SpellingSearch(language.spellingModel, SearchOptions(words, BEAM_WIDTH))
    }

    fun getWord(key: String): String? = wordsByKey[key]

    fun findByPrefix(prefixKey: String): List<String> = findKeys { ranking ->
        words.rankWord(prefixKey, 0, ranking)
        words.rankCompletions(prefixKey, 0, ranking)
    }

    /** Returns the words that the buffer spells in full. */
    fun findWholeWords(input: PhoneticInput): List<String> = findKeys { ranking -> rankWholeWords(input, ranking) }

    /** Returns the words that the buffer spells in full or in part. */
    fun findPhoneticMatches(input: PhoneticInput): List<String> = findKeys { ranking ->
        rankWholeWords(input, ranking)
        savedSpellings.rankCompletions(input.latin, 0, ranking)
        words.rankCompletions(input.latin, 0, ranking)
        rankPreviewCompletions(words, input, 0, ranking)
        findReadings(input, weights.userCompletionMargin).forEach { words.rankCompletions(it.text, 0, ranking) }
    }

    private fun rankWholeWords(input: PhoneticInput, ranking: Ranking) {
        savedSpellings.rankCompletions(input.latin + SEPARATOR, 0, ranking)
        words.rankWord(input.latin, 0, ranking)
        words.rankWord(input.previewKey, 0, ranking)
        findReadings(input, weights.userWordMargin).forEach { words.rankWord(it.text, 0, ranking) }
    }

    /** User words precede all others, so only a plausible reading may match one. */
    private fun findReadings(input: PhoneticInput, costMargin: Int): List<Hypothesis> = search
        .findHypotheses(input.latin)
        .filter { it.text.isNotEmpty() && it.matchCost <= input.bestSpellingCost + costMargin }

    private fun findKeys(rankMatches: (Ranking) -> Unit): List<String> {
        // A word can match twice: by its text and by its saved spelling.
        val ranking = Ranking(2 * STRIP_SLOT_COUNT) { _, _ -> true }
        rankMatches(ranking)
        return ranking.getCandidates().map { rankedKeys[it.cost - 1] }.distinct()
    }
}
