package app.kopou.keyboard.core.model

import kotlinx.serialization.Serializable

/** Timestamps are ISO 8601 in UTC with milliseconds, so they sort as strings. */
@Serializable
data class UserWord(
    val id: Int,
    val word: String,
    val latin: String?,
    val script: Script,
    val useCount: Int,
    val createdAt: String,
    val lastUsedAt: String?,
)

@Serializable
data class HiddenWord(val word: String, val hiddenAt: String)
