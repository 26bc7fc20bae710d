package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.text.detectScript
import app.kopou.keyboard.core.text.getMatchKey

/** Returns the first distinct keys, with [requiredKey] last if it is not among them. */
private fun fillSlots(keys: List<String>, slotCount: Int, requiredKey: String? = null): List<String> {
    val slots = keys.distinct().take(slotCount)
    return if (requiredKey == null || requiredKey in slots) slots else slots.take(slotCount - 1) + requiredKey
}

/**
 * Orders the strip: a correction, then user words, then built-in words. It caches the search of the last buffer,
 * which never changes a result, so only one thread may query it.
 */
class DictionarySuggester(private val language: LanguageData, userWords: List<UserWord>, hiddenWords: List<String>) :
    Suggester {
    private val hiddenKeys: Set<String> = hiddenWords.mapTo(HashSet(), ::getMatchKey)
    private val userWords = UserWordIndex(language, userWords.filter { getMatchKey(it.word) !in hiddenKeys })
    private val builtInWords = BuiltInWordIndex(language, ::isAllowed)

    override fun suggestPhonetic(query: PhoneticQuery): List<Suggestion> {
        builtInWords.setPreviousWord(query.previousWord)
        val latin = query.buffer.lowercase()
        val previewKey = getMatchKey(query.preview)
        val input = PhoneticInput(latin, previewKey, builtInWords.getBestSpellingCost(latin))

        val corrections = findCorrectionKeys(previewKey)
        val builtInWholeWords =
            if (query.autoCorrect) builtInWords.findWholeWords(input) else builtInWords.findFrequentWord(previewKey)
        val wholeWordKey = (corrections + userWords.findWholeWords(input) + builtInWholeWords).firstOrNull()
        val keys = corrections + userWords.findPhoneticMatches(input) + builtInWords.findPhoneticMatches(input)
        return fillSlots(keys, PHONETIC_SLOT_COUNT, wholeWordKey).map { key ->
            Suggestion(
                text = applyTypedCase(getWord(key), query.buffer),
                kind = if (key in corrections) SuggestionKind.CORRECTION else getKind(key),
                isAutoCorrection = query.autoCorrect && key == wholeWordKey,
            )
        }
    }

    override fun completeAssamese(prefix: String, previousWord: String?): List<Suggestion> {
        builtInWords.setPreviousWord(previousWord)
        val prefixKey = getMatchKey(prefix)
        val keys = findCorrectionKeys(prefixKey) + userWords.findByPrefix(prefixKey) +
            builtInWords.findByPrefix(prefixKey)
        return fillSlots(keys, STRIP_SLOT_COUNT).map { createSuggestion(it) }
    }

    override fun completeEnglish(prefix: String): List<Suggestion> {
        val prefixKey = getMatchKey(prefix)
        val ranking = Ranking(STRIP_SLOT_COUNT) { (key), _ -> isAllowed(key) }
        rankEnglishWords(language, prefixKey, language.weights.englishEditCost, ranking)
        val keys = userWords.findByPrefix(prefixKey) + ranking.getKeys()
        return fillSlots(keys, STRIP_SLOT_COUNT).map { createSuggestion(it, prefix) }
    }

    override fun predictNextWords(previousWord: String): List<Suggestion> {
        if (detectScript(previousWord) != Script.ASSAMESE) return emptyList()
        builtInWords.setPreviousWord(previousWord)
        return builtInWords.findByPrefix("").map { createSuggestion(it) }
    }

    override fun findCorrection(word: String): Suggestion? =
        findCorrectionKeys(getMatchKey(word)).firstOrNull()?.let { Suggestion(getWord(it), SuggestionKind.CORRECTION) }

    override fun suggestConjuncts(consonant: String): List<Suggestion> = language.conjuncts
        .filter { it.base == consonant }
        .sortedBy { it.rank }
        .take(STRIP_SLOT_COUNT)
        .map { Suggestion(it.conjunct, SuggestionKind.CONJUNCT) }

    private fun isAllowed(key: String): Boolean = key !in hiddenKeys && key !in language.corrections

    /** Returns at most one key. A spelling that the user saved is not a misspelling. */
    private fun findCorrectionKeys(key: String): List<String> =
        listOfNotNull(language.corrections[key]?.takeIf { userWords.getWord(key) == null && isAllowed(it) })

    private fun createSuggestion(key: String, typedText: String = ""): Suggestion =
        Suggestion(applyTypedCase(getWord(key), typedText), getKind(key))

    private fun getWord(key: String): String = userWords.getWord(key) ?: language.displayFormsByKey[key] ?: key

    private fun getKind(key: String): SuggestionKind = when {
        userWords.getWord(key) != null -> SuggestionKind.USER
        language.assameseWords.hasKey(key) || language.englishWords.hasKey(key) -> SuggestionKind.BUILT_IN
        else -> SuggestionKind.GENERATED
    }
}
