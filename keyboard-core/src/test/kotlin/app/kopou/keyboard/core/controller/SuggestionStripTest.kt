package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.scene.Notice
import app.kopou.keyboard.core.store.MAX_USER_WORD_COUNT
import app.kopou.keyboard.core.store.USER_WORDS_KEY
import app.kopou.keyboard.core.testing.KeyboardDriver
import kotlinx.serialization.json.Json
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNull

class SuggestionStripTest {
    private val keyboard = KeyboardDriver().apply { typeText("bhaal") }

    @Test
    fun `holding a built-in word offers save and hide, and chooses nothing`(): Unit = with(keyboard) {
        openMenu("ভাল")
        assertEquals(listOf("Save word", "Hide word"), menuLabels)
        assertEquals("ভাল", editor.composingText)
    }

    @Test
    fun `holding the literal offers to save either word`(): Unit = with(keyboard) {
        openMenu("bhaal")
        assertEquals(listOf("Save “ভাল”", "Save “bhaal”"), menuLabels)
    }

    @Test
    fun `the preview is saved with its Latin spelling`(): Unit = with(keyboard) {
        chooseMenuItem("bhaal", "Save “ভাল”")
        assertEquals(listOf("ভাল" to "bhaal"), userWords.readWords().map { it.word to it.latin })
    }

    @Test
    fun `a slide from the suggestion chooses a menu item`(): Unit = with(keyboard) {
        screen.holdAt(findSuggestion("ভাল"))
        screen.moveTo(findMenuItem("Save word"))
        screen.releasePointer()
        scheduler.runUntilIdle()
        assertEquals(listOf("ভাল"), userWords.readWords().map { it.word })
    }

    @Test
    fun `a user word can be deleted`(): Unit = with(keyboard) {
        addUserWord("ভাল")
        chooseMenuItem("ভাল", "Delete word")
        assertEquals(emptyList(), userWords.readWords())
    }

    @Test
    fun `choosing a user word counts the use`(): Unit = with(keyboard) {
        addUserWord("ভাল")
        tapSuggestion("ভাল")
        assertEquals(1, userWords.readWords().single().useCount)
    }

    @Test
    fun `a word added in the app appears without a key press`(): Unit = with(keyboard) {
        addUserWord("ভালুকজান")
        assertContains(suggestions, "ভালুকজান")
    }

    @Test
    fun `a slide off a suggestion chooses nothing`(): Unit = with(keyboard) {
        screen.pressAt(findSuggestion("ভাল"))
        screen.moveTo(findKey("a"))
        screen.releasePointer()
        assertEquals("ভাল", editor.text)
    }

    @Test
    fun `a tap outside the menu only closes it`(): Unit = with(keyboard) {
        openMenu("ভাল")
        tapKey("m")
        assertNull(effects.menu)
        assertEquals("ভাল", editor.text)
    }

    @Test
    fun `the menu closes when its suggestion leaves the strip`(): Unit = with(keyboard) {
        openMenu("ভাল")
        editor.clearText()
        assertNull(effects.menu)
    }

    @Test
    fun `a result briefly replaces the suggestions`(): Unit = with(keyboard) {
        chooseMenuItem("ভাল", "Save word")
        assertContains(paintFrame().texts, "Saved to your words")
        assertEquals(emptyList(), suggestions)
        scheduler.advanceTime(2000)
        assertContains(suggestions, "ভাল")
    }

    @Test
    fun `the next key ends a notice`(): Unit = with(keyboard) {
        chooseMenuItem("ভাল", "Save word")
        tapKey("e")
        assertNull(scene.notice)
    }

    @Test
    fun `saving a saved word shows an error`(): Unit = with(keyboard) {
        addUserWord("ভাল")
        chooseMenuItem("bhaal", "Save “ভাল”")
        assertEquals(Notice("Already in your words", isError = true), scene.notice)
    }

    @Test
    fun `saving to a full list shows an error`(): Unit = with(keyboard) {
        val words = List(MAX_USER_WORD_COUNT) { index ->
            val word = "$index".map { 'a' + it.digitToInt() }.joinToString("")
            UserWord(index, word, null, Script.ENGLISH, 0, "2026-01-01T00:00:00.000Z", null)
        }
        keyValueStore.setString(USER_WORDS_KEY, Json.encodeToString(words))
        chooseMenuItem("ভাল", "Save word")
        assertEquals(Notice("Word list full", isError = true), scene.notice)
    }

    @Test
    fun `a failed write shows an error`(): Unit = with(keyboard) {
        keyValueStore.failsWrites = true
        chooseMenuItem("ভাল", "Hide word")
        assertEquals(Notice("Couldn’t change your words", isError = true), scene.notice)
    }
}
