package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.editor.ImeOptions
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.suggestions.STRIP_SLOT_COUNT
import app.kopou.keyboard.core.testing.KeyboardDriver
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class FieldsTest {
    private val keyboard = KeyboardDriver()

    @ParameterizedTest
    @CsvSource("0x3002, -12.5", "0x3, +91 123*#", "0x4, 1/2-3 4:5")
    fun `a keypad types ASCII`(inputType: Int, input: String): Unit = with(keyboard) {
        openField(inputType = inputType)
        typeText(input)
        assertEquals(input, editor.text)
    }

    @ParameterizedTest
    @CsvSource("0x21, me@kopou.in", "0x11, kopou.in/help")
    fun `an address needs no page change`(inputType: Int, input: String): Unit = with(keyboard) {
        openField(inputType = inputType)
        typeText(input)
        assertEquals(input, editor.text)
    }

    @ParameterizedTest
    @ValueSource(ints = [InputTypes.PASSWORD, InputTypes.VISIBLE_PASSWORD, InputTypes.WEB_PASSWORD])
    fun `a password field suggests nothing and writes nothing`(inputType: Int): Unit = with(keyboard) {
        addUserWord("hunter")
        val expectedValues = keyValueStore.values.toMap()
        openField(inputType = inputType)
        typeText("hunter")
        assertEquals(emptyList(), suggestions)
        scene.frame.stripBounds.splitIntoColumns(STRIP_SLOT_COUNT).forEach { screen.tapAt(it.center) }
        tapKey(KeyAction.ENTER)
        assertEquals(expectedValues, keyValueStore.values)
    }

    @Test
    fun `a password field shows no key preview`(): Unit = with(keyboard) {
        openField(inputType = InputTypes.PASSWORD)
        screen.pressAt(findKey("g"))
        assertEquals(1, paintFrame().texts.count { it == "g" })
    }

    @Test
    fun `a no-learning field suggests but offers no menu and writes nothing`(): Unit = with(keyboard) {
        addUserWord("ৰঙালী")
        val expectedValues = keyValueStore.values.toMap()
        openField(imeOptions = ImeOptions.FLAG_NO_PERSONALIZED_LEARNING)
        typeText("rangaa")
        screen.holdAt(findSuggestion("ৰঙালী"))
        assertNull(effects.menu)
        screen.releasePointer()
        scheduler.runUntilIdle()
        assertEquals("ৰঙালী ", editor.text)
        assertEquals(expectedValues, keyValueStore.values)
    }
}
