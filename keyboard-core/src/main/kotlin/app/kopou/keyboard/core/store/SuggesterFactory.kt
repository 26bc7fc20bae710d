package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.suggestions.DictionarySuggester
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.suggestions.loadLanguageData

/** [KeyboardData] calls it on the background thread. */
fun interface SuggesterFactory {
    fun createSuggester(userWords: List<UserWord>, hiddenWords: List<String>): Suggester
}

/** Loads the dictionary on the first call, and shares it among its suggesters. */
class DictionarySuggesterFactory(assets: AssetReader) : SuggesterFactory {
    private val languageData by lazy { loadLanguageData(assets) }

    override fun createSuggester(userWords: List<UserWord>, hiddenWords: List<String>): Suggester =
        DictionarySuggester(languageData, userWords, hiddenWords)
}
