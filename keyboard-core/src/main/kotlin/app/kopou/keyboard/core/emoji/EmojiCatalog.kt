package app.kopou.keyboard.core.emoji

import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.readJson
import kotlinx.serialization.Serializable

/** `Paint.hasGlyph` on Android. It is called on the background thread. */
fun interface GlyphChecker {
    fun hasGlyph(emoji: String): Boolean
}

/** The alternatives of each key are its skin tones. */
class EmojiCategory(val id: String, val iconGlyph: String, val keys: List<Key>)

/** [names] holds the spoken name of each emoji by language. */
class EmojiCatalog(val categories: List<EmojiCategory>, val names: Map<Script, Map<String, String>>)

@Serializable
private class PackedCategory(
    val id: String,
    val iconGlyph: String,
    val emoji: List<String>,
    val names: Map<Script, List<String>>,
)

@Serializable
private class EmojiAsset(
    val categories: List<PackedCategory>,
    val skinToneVariants: Map<String, List<String>>,
    val skinToneNames: Map<Script, List<String>>,
)

/** Returns only the emoji that the device can draw. */
fun loadEmojiCatalog(assets: AssetReader, glyphChecker: GlyphChecker): EmojiCatalog {
    val asset = assets.readJson<EmojiAsset>("emoji.json")

    fun createKeys(emoji: List<String>): List<Key> = emoji.filter(glyphChecker::hasGlyph).map { text ->
        Key(KeyAction.LITERAL, text, alternatives = createKeys(asset.skinToneVariants[text].orEmpty()))
    }

    val categories = asset.categories.map { EmojiCategory(it.id, it.iconGlyph, createKeys(it.emoji)) }
    return EmojiCatalog(
        categories = categories.filter { it.keys.isNotEmpty() },
        names = Script.entries.associateWith { language -> collectNames(asset, language) },
    )
}

private fun collectNames(asset: EmojiAsset, language: Script): Map<String, String> = buildMap {
    val skinToneNames = asset.skinToneNames.getValue(language)
    for ((emoji, name) in asset.categories.flatMap { it.emoji.zip(it.names.getValue(language)) }) {
        put(emoji, name)
        asset.skinToneVariants[emoji]?.forEachIndexed { index, variant ->
            put(variant, "$name: ${skinToneNames[index]}")
        }
    }
}
