package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.text.getMatchKey
import kotlinx.serialization.json.JsonObject

const val USER_WORDS_KEY = "words"
const val MAX_USER_WORD_COUNT = 5000

enum class WordChangeError { INVALID_WORD, DUPLICATE, LIST_FULL, STORE_FAILURE }

/** A method that writes throws when the store fails. */
class UserWordRepository(
    store: SharedStore,
    private val hiddenWords: HiddenWordRepository,
    private val getEpochMillis: () -> Long = System::currentTimeMillis,
) {
    private val list = StoredList(store, USER_WORDS_KEY, UserWord.serializer(), ::decodeUserWord)

    fun readWords(): List<UserWord> = list.readItems()

    /** Returns null when [word] was added. Adding a hidden word also unhides it. */
    fun addWord(word: String, script: Script, latin: String?): WordChangeError? {
        if (validateWord(word, script) != null || validateLatin(latin.orEmpty()) != null) {
            return WordChangeError.INVALID_WORD
        }
        val storedWord = normalizeWord(word)
        var error: WordChangeError? = null
        list.updateItems { words ->
            error = findInsertionError(words, storedWord)
            if (error == null) words + createWord(getNextId(words), storedWord, script, latin) else words
        }
        if (error == null) hiddenWords.unhideWord(storedWord)
        return error
    }

    fun deleteWord(word: String) {
        list.updateItems { words -> findWord(words, word)?.let { words - it } ?: words }
    }

    /** Does nothing when [word] is not a user word. */
    fun recordUse(word: String) {
        list.updateItems { words ->
            val usedWord = findWord(words, word)
            words.map { if (it === usedWord) incrementUseCount(it) else it }
        }
    }

    private fun createWord(id: Int, word: String, script: Script, latin: String?): UserWord = UserWord(
        id = id,
        word = word,
        latin = normalizeWord(latin.orEmpty()).ifEmpty { null },
        script = script,
        useCount = 0,
        createdAt = formatTimestamp(getEpochMillis()),
        lastUsedAt = null,
    )

    /** The count saturates, because an overflow would make the stored value corrupt. */
    private fun incrementUseCount(word: UserWord): UserWord = word.copy(
        useCount = if (word.useCount == Int.MAX_VALUE) word.useCount else word.useCount + 1,
        lastUsedAt = formatTimestamp(getEpochMillis()),
    )
}

private fun findWord(words: List<UserWord>, word: String): UserWord? {
    val matchKey = getMatchKey(word)
    return words.find { getMatchKey(it.word) == matchKey }
}

private fun findInsertionError(words: List<UserWord>, word: String): WordChangeError? = when {
    findWord(words, word) != null -> WordChangeError.DUPLICATE
    words.size >= MAX_USER_WORD_COUNT -> WordChangeError.LIST_FULL
    else -> null
}

private fun getNextId(words: List<UserWord>): Int = (words.maxOfOrNull { it.id } ?: 0) + 1

private fun decodeUserWord(fields: JsonObject): UserWord = UserWord(
    id = fields.getNonNegativeInt("id"),
    word = fields.getString("word"),
    latin = fields.getNullableString("latin"),
    script = Script.entries.first { it.id == fields.getString("script") },
    useCount = fields.getNonNegativeInt("useCount"),
    createdAt = fields.getString("createdAt"),
    lastUsedAt = fields.getNullableString("lastUsedAt"),
)
