package app.kopou.keyboard.core.store

import kotlinx.serialization.KSerializer
import kotlinx.serialization.builtins.ListSerializer
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.jsonArray
import kotlinx.serialization.json.jsonObject

/** A JSON array under one key, which both the app and the keyboard write. [decodeItem] throws on an invalid item. */
internal class StoredList<T>(
    private val store: SharedStore,
    private val key: String,
    private val itemSerializer: KSerializer<T>,
    private val decodeItem: (JsonObject) -> T,
) {
    /** [items] is null when [rawValue] is corrupt. */
    private class ParsedValue<T>(val rawValue: String?, val items: List<T>?)

    @Volatile
    private var cachedValue = ParsedValue<T>(null, emptyList())

    /** Returns an empty list when the read fails or the value is corrupt. */
    fun readItems(): List<T> = runCatching { readValue().items }.getOrNull().orEmpty()

    /**
     * Applies [transform] to a fresh read and stores the result, again if another writer came first.
     * Writes nothing when the items are unchanged, so a corrupt value stays until an item is added.
     */
    fun updateItems(transform: (List<T>) -> List<T>) {
        while (true) {
            val current = readValue()
            val items = transform(current.items.orEmpty())
            if (items == current.items.orEmpty()) return
            if (current.items == null && current.rawValue != null) saveRecoveryCopy(current.rawValue)
            val rawValue = Json.encodeToString(ListSerializer(itemSerializer), items)
            cachedValue = ParsedValue(rawValue, items)
            if (store.compareAndSet(key, current.rawValue, rawValue)) return
        }
    }

    private fun readValue(): ParsedValue<T> {
        val rawValue = store.getString(key)
        return cachedValue.takeIf { it.rawValue == rawValue }
            ?: ParsedValue(rawValue, parseItems(rawValue)).also { cachedValue = it }
    }

    private fun parseItems(rawValue: String?): List<T>? {
        if (rawValue == null) return emptyList()
        return runCatching { parseStrictJson(rawValue).jsonArray.map { decodeItem(it.jsonObject) } }.getOrNull()
    }

    /** Uses the first free recovery key, so that an earlier copy survives. */
    private fun saveRecoveryCopy(rawValue: String) {
        for (copyNumber in 1..Int.MAX_VALUE) {
            val recoveryKey = "$key.recovery.$copyNumber"
            if (store.compareAndSet(recoveryKey, null, rawValue) || store.getString(recoveryKey) == rawValue) return
        }
    }
}
