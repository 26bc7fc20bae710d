package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.HiddenWord
import app.kopou.keyboard.core.text.getMatchKey
import kotlinx.serialization.json.JsonObject

const val HIDDEN_WORDS_KEY = "hidden"

/** A method that writes throws when the store fails. */
class HiddenWordRepository(store: SharedStore, private val getEpochMillis: () -> Long = System::currentTimeMillis) {
    private val list = StoredList(store, HIDDEN_WORDS_KEY, HiddenWord.serializer(), ::decodeHiddenWord)

    fun readWords(): List<HiddenWord> = list.readItems()

    fun hideWord(word: String) {
        val matchKey = getMatchKey(word)
        val hiddenWord = HiddenWord(normalizeWord(word), formatTimestamp(getEpochMillis()))
        list.updateItems { words -> if (words.any { getMatchKey(it.word) == matchKey }) words else words + hiddenWord }
    }

    fun unhideWord(word: String) {
        val matchKey = getMatchKey(word)
        list.updateItems { words -> words.filterNot { getMatchKey(it.word) == matchKey } }
    }
}

private fun decodeHiddenWord(fields: JsonObject): HiddenWord =
    HiddenWord(word = fields.getString("word"), hiddenAt = fields.getString("hiddenAt"))
