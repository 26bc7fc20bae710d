package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.testing.FakeKeyValueStore
import app.kopou.keyboard.core.testing.readFixture
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.encodeToJsonElement
import kotlinx.serialization.json.jsonObject
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import kotlin.test.Test
import kotlin.test.assertEquals

class StoredFormatTest {
    @Serializable
    private class StoredValue(val name: String, val rawValue: String)

    @Serializable
    private class CorruptionFixture(val readableValues: List<StoredValue>, val corruptValues: List<StoredValue>)

    private val version1 = readFixture<JsonObject>("store/version1.json")
    private val corruption = readFixture<CorruptionFixture>("store/corruption.json")
    private val keyValueStore = FakeKeyValueStore().apply { values += version1.mapValues { it.value.toString() } }
    private val store = SharedStore { keyValueStore }
    private val hiddenWords = HiddenWordRepository(store)
    private val userWords = UserWordRepository(store, hiddenWords)

    @Test
    fun `version 1 user words are read whole`() {
        assertEquals(version1["words"], Json.encodeToJsonElement(userWords.readWords()))
    }

    @Test
    fun `version 1 hidden words are read whole`() {
        assertEquals(version1["hidden"], Json.encodeToJsonElement(hiddenWords.readWords()))
    }

    @Test
    fun `version 1 keyboard settings are read whole`() {
        val expected = JsonObject(version1.getValue("settings").jsonObject - "lastExportAt")
        assertEquals(expected, Json.encodeToJsonElement(SettingsRepository(store).readSettings()))
    }

    @Test
    fun `a write keeps the version 1 encoding`() {
        userWords.addWord("Kopou", Script.ENGLISH, null)
        userWords.deleteWord("Kopou")
        assertEquals(version1["words"].toString(), keyValueStore.values["words"])
    }

    @TestFactory
    fun `a readable value gives its word`() = corruption.readableValues.map { case ->
        dynamicTest(case.name) {
            keyValueStore.values["words"] = case.rawValue
            assertEquals(listOf("Kopou" to 2), userWords.readWords().map { it.word to it.useCount })
        }
    }

    @TestFactory
    fun `a save moves a corrupt value to the recovery key`() = corruption.corruptValues.map { case ->
        dynamicTest(case.name) {
            keyValueStore.values.clear()
            keyValueStore.values["words"] = case.rawValue
            userWords.addWord("অসম", Script.ASSAMESE, null)
            assertEquals(case.rawValue, keyValueStore.values["words.recovery.1"])
            assertEquals(listOf("অসম"), userWords.readWords().map { it.word })
        }
    }
}
