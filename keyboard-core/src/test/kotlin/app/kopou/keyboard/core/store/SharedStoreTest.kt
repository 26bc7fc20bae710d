package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.testing.FakeKeyValueStore
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class SharedStoreTest {
    private val keyValueStore = FakeKeyValueStore()
    private val store = SharedStore { keyValueStore }

    @ParameterizedTest
    @ValueSource(chars = ['\uFFFD', '\u0000'])
    fun `the app can replace a corrupt value that it reads only in part`(corruptCharacter: Char) {
        keyValueStore.values["words"] = "[1,$corruptCharacter,3]"
        assertTrue(store.compareAndSet("words", "[1,", "[]"))
    }

    @Test
    fun `a prefix of an intact value is a conflict`() {
        keyValueStore.values["words"] = "[1,2,3]"
        assertFalse(store.compareAndSet("words", "[1,", "[]"))
    }
}
