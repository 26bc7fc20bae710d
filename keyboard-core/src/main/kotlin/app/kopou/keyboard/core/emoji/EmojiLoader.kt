package app.kopou.keyboard.core.emoji

import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.TaskScheduler

/** Reads the catalog once, on first use, on the background thread. */
class EmojiLoader(assets: AssetReader, glyphChecker: GlyphChecker, private val scheduler: TaskScheduler) {
    private val lazyCatalog = lazy { loadEmojiCatalog(assets, glyphChecker) }

    /** Null until a [loadCatalog] call completes. */
    var catalog: EmojiCatalog? = null
        private set

    /** Calls [onLoaded] on the main thread, unless [catalog] is already set. */
    fun loadCatalog(onLoaded: () -> Unit) {
        if (catalog != null) return
        scheduler.runInBackground {
            val loadedCatalog = lazyCatalog.value
            scheduler.runOnMainThread {
                catalog = loadedCatalog
                onLoaded()
            }
        }
    }
}
