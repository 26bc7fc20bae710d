package app.kopou.keyboard.core.model

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** The script of a word, and the keyboard's As/En mode. [id] is the value in JSON and in JavaScript. */
@Serializable
enum class Script(val id: String) {
    @SerialName("as")
    ASSAMESE("as"),

    @SerialName("en")
    ENGLISH("en"),
}
