package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Settings
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.booleanOrNull
import kotlinx.serialization.json.decodeFromJsonElement
import kotlinx.serialization.json.jsonObject

const val SETTINGS_KEY = "settings"

class SettingsRepository(private val store: SharedStore) {
    /** A missing or invalid setting takes its default. A failed read or corrupt JSON gives every default. */
    fun readSettings(): Settings = runCatching {
        val fields = parseStrictJson(store.getString(SETTINGS_KEY) ?: "{}").jsonObject
        decodeSettings(fields.filter { (name, value) -> isValidSetting(name, value) })
    }.getOrDefault(Settings())
}

private fun decodeSettings(fields: Map<String, JsonElement>): Settings = Json.decodeFromJsonElement(JsonObject(fields))

private fun isValidSetting(name: String, value: JsonElement): Boolean {
    // The decoder accepts the string "true" as a Boolean, and the app does not.
    val isQuotedBoolean = value is JsonPrimitive && value.isString && value.booleanOrNull != null
    return !isQuotedBoolean && runCatching { decodeSettings(mapOf(name to value)) }.isSuccess
}
