package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.platform.TaskScheduler
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.text.detectScript

/**
 * The settings and the suggester that the three keyboard services share. Call it on the main thread.
 * It reads, parses and writes on the background thread, and runs listeners and callbacks on the main thread.
 */
class KeyboardData(
    store: SharedStore,
    private val scheduler: TaskScheduler,
    private val suggesterFactory: SuggesterFactory,
) {
    private data class SuggesterInput(val userWords: List<UserWord>, val hiddenWords: List<String>)

    private val settingsRepository = SettingsRepository(store)
    private val hiddenWords = HiddenWordRepository(store)
    private val userWords = UserWordRepository(store, hiddenWords)
    private val listeners = ListenerSet<Unit>()

    /** The input of the newest suggester. Only the background thread uses it. */
    private var suggesterInput: SuggesterInput? = null

    /**
     * Holds the defaults while the store is unavailable. Only its first read is synchronous, so that the first frame
     * has the user's theme, height and mode.
     */
    var settings: Settings = settingsRepository.readSettings()
        private set

    /** Null until the dictionary has loaded. */
    var suggester: Suggester? = null
        private set

    init {
        store.subscribe { key -> if (key == SETTINGS_KEY) refreshSettings() else refreshSuggester() }
        refreshSuggester()
    }

    /** Calls [listener] after [settings] or [suggester] changes. */
    fun subscribe(listener: () -> Unit): Subscription = listeners.subscribe { listener() }

    /** Call this for each new field: no store listener fires when the device unlocks. */
    fun refreshSettings(): Unit = scheduler.runInBackground(::reloadSettings)

    /** Call this when the keyboard opens, for the same reason as [refreshSettings]. */
    fun refreshSuggester(): Unit = scheduler.runInBackground(::reloadSuggester)

    fun saveWord(word: String, latin: String?, onResult: (WordChangeError?) -> Unit) {
        runWrite(onResult) { userWords.addWord(word, detectScript(word), latin) }
    }

    fun hideWord(word: String, onResult: (WordChangeError?) -> Unit) {
        runWrite(onResult) {
            hiddenWords.hideWord(word)
            null
        }
    }

    fun deleteWord(word: String, onResult: (WordChangeError?) -> Unit) {
        runWrite(onResult) {
            userWords.deleteWord(word)
            null
        }
    }

    /** A failure is not reported, since it costs only one use count. */
    fun recordUse(word: String) {
        runWrite(onResult = {}) {
            userWords.recordUse(word)
            null
        }
    }

    /** [onResult] receives null on success, and by then [suggester] reflects the write. */
    private fun runWrite(onResult: (WordChangeError?) -> Unit, write: () -> WordChangeError?) {
        scheduler.runInBackground {
            val error = runCatching(write).getOrDefault(WordChangeError.STORE_FAILURE)
            reloadSuggester()
            scheduler.runOnMainThread { onResult(error) }
        }
    }

    private fun reloadSettings() {
        val newSettings = settingsRepository.readSettings()
        scheduler.runOnMainThread {
            if (newSettings != settings) {
                settings = newSettings
                listeners.notifyListeners(Unit)
            }
        }
    }

    private fun reloadSuggester() {
        val input = SuggesterInput(userWords.readWords(), hiddenWords.readWords().map { it.word })
        if (input == suggesterInput) return
        // Typing works without a suggester, and the next refresh retries a failed dictionary load.
        val newSuggester = runCatching { suggesterFactory.createSuggester(input.userWords, input.hiddenWords) }
            .getOrElse { return }
        suggesterInput = input
        scheduler.runOnMainThread {
            suggester = newSuggester
            listeners.notifyListeners(Unit)
        }
    }
}
