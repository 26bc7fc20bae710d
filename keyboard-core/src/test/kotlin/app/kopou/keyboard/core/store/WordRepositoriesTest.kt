package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.HiddenWord
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.testing.FakeKeyValueStore
import app.kopou.keyboard.core.text.detectScript
import kotlinx.serialization.json.Json
import kotlin.concurrent.thread
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFails

private const val EPOCH_MILLIS = 1_798_761_600_123
private const val TIMESTAMP = "2027-01-01T00:00:00.123Z"

class WordRepositoriesTest {
    private val keyValueStore = FakeKeyValueStore()
    private val store = SharedStore { keyValueStore }
    private val hiddenWords = HiddenWordRepository(store) { EPOCH_MILLIS }
    private val userWords = UserWordRepository(store, hiddenWords) { EPOCH_MILLIS }
    private val sampleWord = UserWord(1, "ৰঙালী", "rongali", Script.ASSAMESE, 0, TIMESTAMP, null)

    private fun addWord(word: String) = userWords.addWord(word, detectScript(word), null)

    private fun storeWords(words: List<UserWord>) = keyValueStore.setString("words", Json.encodeToString(words))

    @Test
    fun `an added word is stored in normal form`() {
        userWords.addWord(" \u09B0ঙালী ", Script.ASSAMESE, "rongali ")
        assertEquals(listOf(sampleWord), userWords.readWords())
    }

    @Test
    fun `a new id follows the highest id`() {
        storeWords(listOf(sampleWord.copy(id = 7)))
        addWord("অসম")
        assertEquals(listOf(7, 8), userWords.readWords().map { it.id })
    }

    @Test
    fun `an invalid word is refused`() {
        assertEquals(WordChangeError.INVALID_WORD, addWord("abc1"))
    }

    @Test
    fun `an English duplicate in another letter case is refused`() {
        addWord("Pranjal")
        assertEquals(WordChangeError.DUPLICATE, addWord("PRANJAL"))
    }

    @Test
    fun `a duplicate in another Unicode form is refused`() {
        addWord("সম\u09DF")
        assertEquals(WordChangeError.DUPLICATE, addWord("সম\u09AF\u09BC"))
    }

    @Test
    fun `a full list refuses a word`() {
        storeWords(List(MAX_USER_WORD_COUNT) { sampleWord.copy(id = it) })
        assertEquals(WordChangeError.LIST_FULL, addWord("অসম"))
    }

    @Test
    fun `a joiner survives a save`() {
        addWord("ডাউন্\u200Cলোড")
        assertEquals("ডাউন্\u200Cলোড", UserWordRepository(store, hiddenWords).readWords().single().word)
    }

    @Test
    fun `a use increments the count and sets the time`() {
        storeWords(listOf(sampleWord))
        userWords.recordUse("ৰঙালী")
        assertEquals(listOf(sampleWord.copy(useCount = 1, lastUsedAt = TIMESTAMP)), userWords.readWords())
    }

    @Test
    fun `the maximum use count does not overflow`() {
        storeWords(listOf(sampleWord.copy(useCount = Int.MAX_VALUE)))
        userWords.recordUse("ৰঙালী")
        assertEquals(Int.MAX_VALUE, userWords.readWords().single().useCount)
    }

    @Test
    fun `a word that is hidden twice has one entry`() {
        hiddenWords.hideWord("hello")
        hiddenWords.hideWord("Hello")
        assertEquals(listOf(HiddenWord("hello", TIMESTAMP)), hiddenWords.readWords())
    }

    @Test
    fun `adding a hidden word unhides it`() {
        hiddenWords.hideWord("অসম")
        addWord("অসম")
        assertEquals(emptyList(), hiddenWords.readWords())
    }

    @Test
    fun `a read, a use and a deletion leave a corrupt value untouched`() {
        keyValueStore.values["words"] = "[{"
        userWords.readWords()
        userWords.recordUse("অসম")
        userWords.deleteWord("অসম")
        assertEquals(mapOf("words" to "[{"), keyValueStore.values)
    }

    @Test
    fun `a second corruption keeps the first recovery copy`() {
        for (rawValue in listOf("first", "second")) {
            keyValueStore.values["hidden"] = rawValue
            hiddenWords.hideWord("অসম")
        }
        val expected = mapOf("hidden.recovery.1" to "first", "hidden.recovery.2" to "second")
        assertEquals(expected, keyValueStore.values - "hidden")
    }

    @Test
    fun `a failed read prevents the write`() {
        keyValueStore.failsReads = true
        assertFails { addWord("অসম") }
        assertEquals(emptyMap(), keyValueStore.values)
    }

    @Test
    fun `concurrent writers lose no update`() {
        storeWords(listOf(sampleWord))
        val writers = List(4) {
            val repository = UserWordRepository(store, hiddenWords)
            thread { repeat(1000) { repository.recordUse("ৰঙালী") } }
        }
        writers.forEach(Thread::join)
        assertEquals(4000, userWords.readWords().single().useCount)
    }
}
