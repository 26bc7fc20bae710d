package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.text.detectScript
import app.kopou.keyboard.core.text.getMatchKey

private const val PHONETIC_SLOT_COUNT = STRIP_SLOT_COUNT - 1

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
        val input = PhoneticInput(latin, getMatchKey(query.preview), builtInWords.getBestSpellingCost(latin))
        val correctionKey = findCorrectionKey(input.previewKey)
        val wholeWordKey = correctionKey
            ?: userWords.findWholeWords(input).firstOrNull()
            ?: if (query.autoCorrect) builtInWords.findWholeWords(input).firstOrNull() else null
        val keys = listOfNotNull(correctionKey) + userWords.findPhoneticMatches(input) +
            builtInWords.findPhoneticMatches(input).filter { it != latin }
        return fillSlots(keys, PHONETIC_SLOT_COUNT, wholeWordKey).map { key ->
            val suggestion = createSuggestion(key, query.buffer)
            suggestion.copy(
                kind = if (key == correctionKey) SuggestionKind.CORRECTION else suggestion.kind,
                isAutoCorrection = query.autoCorrect && key == wholeWordKey,
            )
        }
    }

    override fun completeAssamese(prefix: String, previousWord: String?): List<Suggestion> {
        builtInWords.setPreviousWord(previousWord)
        val prefixKey = getMatchKey(prefix)
        val keys = listOfNotNull(findCorrectionKey(prefixKey)) + userWords.findByPrefix(prefixKey) +
            builtInWords.findByPrefix(prefixKey)
        return fillSlots(keys, STRIP_SLOT_COUNT).map { createSuggestion(it) }
    }

    override fun completeEnglish(prefix: String): List<Suggestion> {
        val prefixKey = getMatchKey(prefix)
        val ranking = Ranking(STRIP_SLOT_COUNT, ::isAllowed)
        rankEnglishWords(language, prefixKey, ranking)
        val keys = userWords.findByPrefix(prefixKey) + ranking.getKeys()
        return fillSlots(keys, STRIP_SLOT_COUNT).map { createSuggestion(it, prefix) }
    }

    override fun predictNextWords(previousWord: String): List<Suggestion> {
        if (detectScript(previousWord) != Script.ASSAMESE) return emptyList()
        builtInWords.setPreviousWord(previousWord)
        return builtInWords.findByPrefix("").map { createSuggestion(it) }
    }

    override fun findCorrection(word: String): Suggestion? =
        findCorrectionKey(getMatchKey(word))?.let { createSuggestion(it).copy(kind = SuggestionKind.CORRECTION) }

    override fun suggestConjuncts(consonant: String): List<Suggestion> = language.conjuncts
        .filter { it.base == consonant }
        .sortedBy { it.rank }
        .take(STRIP_SLOT_COUNT)
        .map { Suggestion(it.conjunct, SuggestionKind.CONJUNCT) }

    private fun isAllowed(key: String): Boolean = key !in hiddenKeys && key !in language.corrections

    /** A spelling that the user saved is not a misspelling. */
    private fun findCorrectionKey(key: String): String? =
        language.corrections[key]?.takeIf { isAllowed(it) && userWords.getWord(key) == null }

    private fun createSuggestion(key: String, typedText: String = ""): Suggestion {
        val userWord = userWords.getWord(key)
        val kind = when {
            userWord != null -> SuggestionKind.USER
            language.assameseWords.hasKey(key) || language.englishWords.hasKey(key) -> SuggestionKind.BUILT_IN
            else -> SuggestionKind.GENERATED
        }
        return Suggestion(applyTypedCase(userWord ?: language.displayFormsByKey[key] ?: key, typedText), kind)
    }
}
