package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.FakeKeyValueStore
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertEquals

class SettingsRepositoryTest {
    private val keyValueStore = FakeKeyValueStore()
    private val repository = SettingsRepository(SharedStore { keyValueStore })

    @Test
    fun `an empty store gives the defaults`() {
        assertEquals(Settings(), repository.readSettings())
    }

    @ParameterizedTest
    @ValueSource(strings = ["", "[]", "null", """{"keySound":true"""])
    fun `a corrupt value gives the defaults`(rawValue: String) {
        keyValueStore.values["settings"] = rawValue
        assertEquals(Settings(), repository.readSettings())
    }

    @ParameterizedTest
    @ValueSource(
        strings = [
            """{"keySound":true,"height":"XL"}""",
            """{"keySound":true,"theme":null}""",
            """{"keySound":true,"vibrate":"false"}""",
            """{"keySound":true,"vibrate":0}""",
            """{"keySound":true,"defaultMode":["en"]}""",
            """{"keySound":true,"unknownSetting":1}""",
        ],
    )
    fun `an invalid setting takes its default alone`(rawValue: String) {
        keyValueStore.values["settings"] = rawValue
        assertEquals(Settings(keySound = true), repository.readSettings())
    }
}
