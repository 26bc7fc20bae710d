package app.kopou.keyboard.core.editor

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

/** Uses Android's numeric values, so that a wrong constant in [InputTypes] or [ImeOptions] fails a test. */
class FieldPolicyTest {
    private fun createPolicy(inputType: Int = 0x1, imeOptions: Int = 0) = FieldPolicy(FieldInfo(inputType, imeOptions))

    @ParameterizedTest
    @ValueSource(ints = [0x81, 0x91, 0xE1, 0x12, 0x4081])
    fun `a password field allows nothing that reveals or changes the text`(inputType: Int) {
        val policy = createPolicy(inputType)
        assertFalse(policy.allowsSuggestions)
        assertFalse(policy.allowsLearning)
        assertFalse(policy.allowsKeyPreview)
        assertEquals(Capitalization.NONE, policy.capitalization)
    }

    @ParameterizedTest
    @ValueSource(ints = [0x31, 0x61, 0x71, 0xA1, 0xB1, 0xC1])
    fun `a variation that shares bits with a password or an address is plain text`(inputType: Int) {
        assertFalse(createPolicy(inputType).startsInEnglish)
    }

    @ParameterizedTest
    @ValueSource(ints = [0x81, 0x91, 0xE1, 0x21, 0xD1, 0x11, 0x2, 0x3, 0x4, 0x0])
    fun `passwords, addresses, keypads and terminals start in English`(inputType: Int) {
        assertTrue(createPolicy(inputType).startsInEnglish)
    }

    @Test
    fun `FORCE_ASCII starts in English`() {
        assertTrue(createPolicy(imeOptions = Int.MIN_VALUE).startsInEnglish)
    }

    @ParameterizedTest
    @CsvSource("0x1,TEXT", "0x21,EMAIL", "0xD1,EMAIL", "0x11,URI", "0x12,NUMBER", "0x3,PHONE", "0x14,DATE_TIME")
    fun `the input type selects the kind`(inputType: Int, expectedKind: FieldKind) {
        assertEquals(expectedKind, createPolicy(inputType).kind)
    }

    @ParameterizedTest
    @ValueSource(ints = [0x4021, 0x40D1, 0x4011])
    fun `an address gets no automatic space or capital`(inputType: Int) {
        assertFalse(createPolicy(inputType).allowsAutoSpace)
        assertEquals(Capitalization.NONE, createPolicy(inputType).capitalization)
    }

    @ParameterizedTest
    @CsvSource("0x1,NONE", "0x1001,CHARACTERS", "0x2001,WORDS", "0x4001,SENTENCES", "0x3002,NONE")
    fun `capital flags apply to the text class only`(inputType: Int, expected: Capitalization) {
        assertEquals(expected, createPolicy(inputType).capitalization)
    }

    @Test
    fun `NO_SUGGESTIONS disables suggestions`() {
        assertFalse(createPolicy(0x80001).allowsSuggestions)
    }

    @Test
    fun `NO_PERSONALIZED_LEARNING suggests without learning`() {
        val policy = createPolicy(imeOptions = 0x1000000)
        assertTrue(policy.allowsSuggestions)
        assertFalse(policy.allowsLearning)
    }

    @ParameterizedTest
    @CsvSource("0,NEWLINE", "1,NEWLINE", "2,GO", "3,SEARCH", "4,SEND", "5,NEXT", "0x2000006,DONE", "7,PREVIOUS")
    fun `the IME action selects the enter action`(imeOptions: Int, expectedAction: EnterAction) {
        assertEquals(expectedAction, createPolicy(imeOptions = imeOptions).enterAction)
    }

    @Test
    fun `an action label selects the app's action ID`() {
        val policy = FieldPolicy(FieldInfo(0x1, imeOptions = 4, actionId = 42, actionLabel = "Post"))
        assertEquals(42, policy.editorActionId)
        assertEquals(EnterAction.CUSTOM, policy.enterAction)
    }

    @Test
    fun `NO_ENTER_ACTION overrides the action and the label`() {
        val policy = FieldPolicy(FieldInfo(0x1, imeOptions = 0x40000004, actionId = 42, actionLabel = "Post"))
        assertNull(policy.editorActionId)
        assertTrue(policy.acceptsNewline)
    }
}
