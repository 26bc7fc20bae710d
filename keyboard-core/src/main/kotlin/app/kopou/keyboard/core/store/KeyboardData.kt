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
    private val listeners = mutableListOf<() -> Unit>()

    /** The input of the newest suggester. Only the background thread uses it. */
    private var suggesterInput: SuggesterInput? = null

    /** Holds the defaults until the first read, and while the store is unavailable. */
    var settings: Settings = Settings()
        private set

    /** Null until the dictionary has loaded. */
    var suggester: Suggester? = null
        private set

    init {
        store.subscribe { refresh() }
        refresh()
    }

    /** Calls [listener] after [settings] or [suggester] changes. */
    fun subscribe(listener: () -> Unit): Subscription {
        listeners.add(listener)
        return Subscription { listeners.remove(listener) }
    }

    /** Call this for each new field: no store listener fires when the device unlocks. */
    fun refresh() {
        scheduler.runInBackground(::reloadSettings)
        scheduler.runInBackground(::reloadSuggester)
    }

    /** An invalid [latin] is dropped, since a composing buffer can exceed [MAX_LATIN_LENGTH]. */
    fun saveWord(word: String, latin: String?, onResult: (WordChangeError?) -> Unit) {
        val validLatin = latin?.takeIf { validateLatin(it) == null }
        runWrite(onResult) { userWords.addWord(word, detectScript(word), validLatin) }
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

    fun recordUse(word: String, onResult: (WordChangeError?) -> Unit = {}) {
        runWrite(onResult) {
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
                notifyListeners()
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
            notifyListeners()
        }
    }

    private fun notifyListeners() {
        for (listener in listeners.toList()) listener()
    }
}
