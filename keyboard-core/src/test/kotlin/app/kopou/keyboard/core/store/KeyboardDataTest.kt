package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.suggestions.PhoneticQuery
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.testing.FakeKeyValueStore
import app.kopou.keyboard.core.testing.FakeTaskScheduler
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertSame

class KeyboardDataTest {
    private class StubSuggester(val userWords: List<UserWord>, val hiddenWords: List<String>) : Suggester {
        override fun suggestPhonetic(query: PhoneticQuery) = emptyList<Suggestion>()

        override fun completeAssamese(prefix: String, previousWord: String?) = emptyList<Suggestion>()

        override fun completeEnglish(prefix: String) = emptyList<Suggestion>()

        override fun predictNextWords(previousWord: String) = emptyList<Suggestion>()

        override fun findCorrection(word: String) = null

        override fun suggestConjuncts(consonant: String) = emptyList<Suggestion>()
    }

    private val keyValueStore = FakeKeyValueStore()
    private val store = SharedStore { keyValueStore }
    private val scheduler = FakeTaskScheduler()
    private var onCreateSuggester = {}
    private var data = createData(store)
    private val suggester get() = data.suggester as StubSuggester

    private fun createData(store: SharedStore) = KeyboardData(store, scheduler) { userWords, hiddenWords ->
        onCreateSuggester()
        StubSuggester(userWords, hiddenWords)
    }

    private fun refreshData() {
        data.refreshSettings()
        data.refreshSuggester()
    }

    private fun saveWord(word: String, latin: String? = null): WordChangeError? {
        val results = mutableListOf<WordChangeError?>()
        data.saveWord(word, latin, results::add)
        scheduler.runUntilIdle()
        return results.single()
    }

    @Test
    fun `the main thread neither loads nor writes`() {
        data.saveWord("অসম", null) {}
        scheduler.advanceTime(0)
        assertNull(data.suggester)
        assertEquals(emptyMap(), keyValueStore.values)
    }

    @Test
    fun `stored settings are available before any task runs`() {
        keyValueStore.values["settings"] = """{"keySound":true}"""
        assertEquals(Settings(keySound = true), createData(store).settings)
    }

    @Test
    fun `a refresh reads new settings and keeps the suggester`() {
        scheduler.runUntilIdle()
        val firstSuggester = suggester
        keyValueStore.values["settings"] = """{"vibrate":false}"""
        refreshData()
        scheduler.runUntilIdle()
        assertEquals(Settings(vibrate = false), data.settings)
        assertSame(firstSuggester, suggester)
    }

    @Test
    fun `settings that the app reports apply without a refresh`() {
        scheduler.runUntilIdle()
        keyValueStore.values["settings"] = """{"vibrate":false}"""
        store.reportChange("settings")
        scheduler.runUntilIdle()
        assertEquals(Settings(vibrate = false), data.settings)
    }

    @Test
    fun `a listener fires once for a change and not for a refresh without one`() {
        scheduler.runUntilIdle()
        var callCount = 0
        data.subscribe { callCount++ }
        refreshData()
        saveWord("অসম")
        assertEquals(1, callCount)
    }

    @Test
    fun `an unsubscribed listener does not fire`() {
        var callCount = 0
        data.subscribe { callCount++ }.unsubscribe()
        saveWord("অসম")
        assertEquals(0, callCount)
    }

    @Test
    fun `a write by the app rebuilds the suggester without a refresh`() {
        scheduler.runUntilIdle()
        HiddenWordRepository(store).hideWord("অসম")
        scheduler.runUntilIdle()
        assertEquals(listOf("অসম"), suggester.hiddenWords)
    }

    @Test
    fun `the suggester is current when the result callback runs`() {
        var hiddenWordsInCallback = emptyList<String>()
        data.hideWord("অসম") { hiddenWordsInCallback = suggester.hiddenWords }
        scheduler.runUntilIdle()
        assertEquals(listOf("অসম"), hiddenWordsInCallback)
    }

    @Test
    fun `a use reaches the suggester`() {
        saveWord("অসম")
        data.recordUse("অসম")
        scheduler.runUntilIdle()
        assertEquals(1, suggester.userWords.single().useCount)
    }

    @Test
    fun `a deleted word leaves the suggester`() {
        saveWord("Pranjal")
        data.deleteWord("PRANJAL") {}
        scheduler.runUntilIdle()
        assertEquals(emptyList(), suggester.userWords)
    }

    @Test
    fun `a second save reports a duplicate`() {
        assertEquals(listOf(null, WordChangeError.DUPLICATE), List(2) { saveWord("অসম") })
    }

    @Test
    fun `a failed write is reported`() {
        keyValueStore.failsWrites = true
        assertEquals(WordChangeError.STORE_FAILURE, saveWord("অসম"))
    }

    @Test
    fun `a failed read gives the built-in dictionary alone`() {
        keyValueStore.failsReads = true
        scheduler.runUntilIdle()
        assertEquals(emptyList(), suggester.userWords)
    }

    @Test
    fun `a failed dictionary load is retried on refresh`() {
        onCreateSuggester = { throw IOException("the asset is unreadable") }
        scheduler.runUntilIdle()
        onCreateSuggester = {}
        refreshData()
        scheduler.runUntilIdle()
        assertNotNull(data.suggester)
    }

    @Test
    fun `a save before the first unlock reports a failure`() {
        data = createData(SharedStore { null })
        assertEquals(WordChangeError.STORE_FAILURE, saveWord("অসম"))
    }

    @Test
    fun `stored settings replace the defaults after the first unlock`() {
        keyValueStore.values["settings"] = """{"keySound":true}"""
        var isUnlocked = false
        data = createData(SharedStore { keyValueStore.takeIf { isUnlocked } })
        scheduler.runUntilIdle()
        assertEquals(Settings(), data.settings)

        isUnlocked = true
        refreshData()
        scheduler.runUntilIdle()
        assertEquals(Settings(keySound = true), data.settings)
    }
}
