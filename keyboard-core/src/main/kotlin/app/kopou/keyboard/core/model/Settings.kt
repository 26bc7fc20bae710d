package app.kopou.keyboard.core.model

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** The settings that the keyboard reads. Only the app writes them. */
@Serializable
data class Settings(
    val defaultMode: Script = Script.ASSAMESE,
    val keySound: Boolean = false,
    val vibrate: Boolean = true,
    val suggestions: Boolean = true,
    val autoCapEn: Boolean = true,
    val height: HeightSetting = HeightSetting.M,
    val theme: ThemeSetting = ThemeSetting.SYSTEM,
    val language: LanguageSetting = LanguageSetting.SYSTEM,
    val digitScript: Script = Script.ASSAMESE,
    val autoCorrectAs: Boolean = false,
)

@Serializable
enum class HeightSetting { S, M, L }

@Serializable
enum class ThemeSetting {
    @SerialName("system")
    SYSTEM,

    @SerialName("light")
    LIGHT,

    @SerialName("dark")
    DARK,
}

@Serializable
enum class LanguageSetting {
    @SerialName("system")
    SYSTEM,

    @SerialName("en")
    ENGLISH,

    @SerialName("as")
    ASSAMESE,
}
