package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.suggestions.Suggester

/** [KeyboardData] calls it on the background thread. */
fun interface SuggesterFactory {
    fun createSuggester(userWords: List<UserWord>, hiddenWords: List<String>): Suggester
}
