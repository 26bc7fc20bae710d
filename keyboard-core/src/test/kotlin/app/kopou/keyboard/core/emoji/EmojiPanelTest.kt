package app.kopou.keyboard.core.emoji

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.testing.KeyboardDriver
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertSame
import kotlin.test.assertTrue

class EmojiPanelTest {
    private var isDrawable: (String) -> Boolean = { true }
    private val keyboard = KeyboardDriver(glyphChecker = { isDrawable(it) })

    @Test
    fun `a tap commits the word and types the emoji`(): Unit = with(keyboard) {
        typeText("bhaal")
        screen.tapAt(findEmoji(openEmojiPanel(), "😀"))
        assertEquals("ভাল😀", editor.text)
    }

    @Test
    fun `the symbol page opens the panel, which loads in the background`(): Unit = with(keyboard) {
        tapKey(KeyAction.SYMBOLS)
        screen.pressAt(findKey(KeyAction.EMOJI))
        screen.releasePointer()
        assertFalse("😀" in paintFrame().texts)
        scheduler.runUntilIdle()
        assertContains(paintFrame().texts, "😀")
    }

    @Test
    fun `the letters key closes the panel`(): Unit = with(keyboard) {
        openEmojiPanel()
        tapKey(KeyAction.LETTERS)
        typeText("k")
        assertEquals("ক", editor.text)
    }

    @Test
    fun `emoji, skin tones and categories that the device cannot draw are left out`() {
        isDrawable = { it in setOf("😀", "👍", "👍🏽") }
        val keys = keyboard.openEmojiPanel().catalog.categories.map { it.keys.single() }
        assertEquals(listOf("😀", "👍", "👍🏽"), keys.flatMap { listOf(it) + it.alternatives }.map { it.text })
    }

    @Test
    fun `a tab scrolls to its category`(): Unit = with(keyboard) {
        val panel = openEmojiPanel()
        for (section in panel.sections) {
            screen.tapAt(section.tabBounds.center)
            assertSame(section, panel.selectedSection)
            assertContains(paintFrame().texts, section.category.keys.first().text)
        }
    }

    @Test
    fun `a long press offers skin tones`(): Unit = with(keyboard) {
        val panel = openEmojiPanel()
        screen.tapAt(panel.sections[1].tabBounds.center)
        chooseAlternative(findEmoji(panel, "👋"), "👋🏽")
        assertEquals("👋🏽", editor.text)
    }

    @Test
    fun `a drag that pauses before release scrolls by its distance and types nothing`(): Unit = with(keyboard) {
        val panel = openEmojiPanel()
        screen.pressAt(panel.bounds.center)
        screen.moveBy(0f, -100f)
        scheduler.advanceTime(200)
        screen.releasePointer()
        scheduler.advanceTime(1000)
        assertEquals(100f, panel.scroller.offset)
        assertEquals("", editor.text)
    }

    @Test
    fun `a fling continues after release and then stops`(): Unit = with(keyboard) {
        val panel = startFling(distance = -100f)
        scheduler.advanceTime(5000)
        assertTrue(panel.scroller.offset > 500f)
        assertEquals(0, scheduler.pendingTimerCount)
    }

    @Test
    fun `a fling stops at the top`(): Unit = with(keyboard) {
        val panel = startFling(distance = 100f)
        scheduler.advanceTime(20)
        assertEquals(0f, panel.scroller.offset)
        assertFalse(panel.scroller.isFlinging)
    }

    @Test
    fun `a tap during a fling only stops it`(): Unit = with(keyboard) {
        val panel = startFling(distance = -100f)
        screen.tapAt(panel.bounds.center)
        assertEquals(100f, panel.scroller.offset)
        assertEquals("", editor.text)
    }

    @Test
    fun `typing an emoji writes nothing to the store`(): Unit = with(keyboard) {
        val expectedValues = keyValueStore.values.toMap()
        screen.tapAt(findEmoji(openEmojiPanel(), "😀"))
        assertEquals(expectedValues, keyValueStore.values)
    }

    private fun findEmoji(panel: EmojiPanel, text: String) =
        panel.toViewBounds(panel.visibleCells.first { it.key.text == text }.bounds).center

    private fun startFling(distance: Float) = keyboard.openEmojiPanel().also { panel ->
        keyboard.screen.pressAt(panel.bounds.center)
        keyboard.scheduler.advanceTime(40)
        keyboard.screen.moveBy(0f, distance)
        keyboard.screen.releasePointer()
    }
}
