package app.kopou.keyboard.core.platform

import kotlinx.serialization.json.Json

/** Reads a file of assets/generated/ by its name. */
fun interface AssetReader {
    fun readText(fileName: String): String
}

inline fun <reified T> AssetReader.readJson(fileName: String): T = Json.decodeFromString(readText(fileName))
