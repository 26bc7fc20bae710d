package app.kopou.keyboard.core.store

import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonArray
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonNull
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.jsonPrimitive

private val JSON_LITERAL = Regex("true|false|null|-?(0|[1-9][0-9]*)(\\.[0-9]+)?([eE][+-]?[0-9]+)?")

/**
 * Throws where JavaScript's `JSON.parse` throws, so that the app and the keyboard agree on which values
 * are corrupt. kotlinx.serialization alone accepts unquoted text and control characters in strings.
 */
internal fun parseStrictJson(text: String): JsonElement {
    val element = Json.parseToJsonElement(text)
    require(hasValidLiterals(element) && !hasControlCharacterInString(text)) { "text is not valid JSON" }
    return element
}

internal fun JsonObject.getString(name: String): String {
    val value = getValue(name).jsonPrimitive
    require(value.isString) { "$name is not a string" }
    return value.content
}

internal fun JsonObject.getNullableString(name: String): String? =
    if (getValue(name) is JsonNull) null else getString(name)

internal fun JsonObject.getNonNegativeInt(name: String): Int {
    val value = getValue(name).jsonPrimitive
    val number = value.content.toDouble()
    require(!value.isString && number >= 0 && number == number.toInt().toDouble()) {
        "$name is not an integer from 0 to ${Int.MAX_VALUE}"
    }
    return number.toInt()
}

private fun hasValidLiterals(element: JsonElement): Boolean = when (element) {
    is JsonArray -> element.all(::hasValidLiterals)
    is JsonObject -> element.values.all(::hasValidLiterals)
    is JsonPrimitive -> element.isString || JSON_LITERAL.matches(element.content)
}

private fun hasControlCharacterInString(text: String): Boolean {
    var isInString = false
    var isEscaped = false
    for (character in text) {
        if (isInString && character < ' ') return true
        if (character == '"' && !isEscaped) isInString = !isInString
        isEscaped = character == '\\' && !isEscaped
    }
    return false
}
