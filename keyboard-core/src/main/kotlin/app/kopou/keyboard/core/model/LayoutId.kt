package app.kopou.keyboard.core.model

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** [id] is the value in JSON and in JavaScript. */
@Serializable
enum class LayoutId(val id: String) {
    @SerialName("phonetic")
    PHONETIC("phonetic"),

    @SerialName("simple")
    SIMPLE("simple"),

    @SerialName("old")
    OLD("old"),
}
