package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.testing.FakeKeyValueStore
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class SharedStoreTest {
    private val keyValueStore = FakeKeyValueStore()
    private val store = SharedStore { keyValueStore }

    @ParameterizedTest
    @ValueSource(chars = ['\uFFFD', '\u0000'])
    fun `a partly read corrupt value stays whole and becomes readable`(corruptCharacter: Char) {
        keyValueStore.values["words"] = "[1,$corruptCharacter,3]"
        assertFalse(store.compareAndSet("words", "[1,", "[]"))
        assertEquals("[1,\uFFFD,3]", keyValueStore.values["words"])
    }

    @Test
    fun `a check for a free recovery key leaves an earlier copy unchanged`() {
        keyValueStore.values["words.recovery.1"] = "[1,\u0000"
        assertFalse(store.compareAndSet("words.recovery.1", null, "[2,"))
        assertEquals("[1,\u0000", keyValueStore.values["words.recovery.1"])
    }

    @Test
    fun `a prefix of an intact value is a conflict`() {
        keyValueStore.values["words"] = "[1,2,3]"
        assertFalse(store.compareAndSet("words", "[1,", "[]"))
    }
}
