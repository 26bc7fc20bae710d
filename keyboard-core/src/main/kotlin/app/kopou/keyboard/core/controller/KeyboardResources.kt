package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.emoji.EmojiLoader
import app.kopou.keyboard.core.emoji.GlyphChecker
import app.kopou.keyboard.core.layout.KeyboardAssets
import app.kopou.keyboard.core.layout.loadKeyboardAssets
import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.TaskScheduler
import app.kopou.keyboard.core.store.KeyboardData
import app.kopou.keyboard.core.transliteration.Transliterator
import app.kopou.keyboard.core.transliteration.loadTransliterator

/** What the three keyboard services share. Create one per process. */
class KeyboardResources(
    assetReader: AssetReader,
    internal val scheduler: TaskScheduler,
    internal val data: KeyboardData,
    glyphChecker: GlyphChecker,
) {
    internal val assets: KeyboardAssets = loadKeyboardAssets(assetReader)
    internal val transliterator: Transliterator = loadTransliterator(assetReader)
    internal val emojiLoader: EmojiLoader = EmojiLoader(assetReader, glyphChecker, scheduler)
}
