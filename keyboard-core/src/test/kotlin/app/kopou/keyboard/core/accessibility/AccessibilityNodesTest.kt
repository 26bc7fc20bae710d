package app.kopou.keyboard.core.accessibility

import app.kopou.keyboard.core.model.LanguageSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.PHONE
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class AccessibilityNodesTest {
    private val keyboard = KeyboardDriver()

    private val KeyboardDriver.nodes get() = controller.getAccessibilityNodes()
    private val KeyboardDriver.nodeNames get() = nodes.map { it.name }

    @ParameterizedTest
    @EnumSource
    fun `every key has a node with its own ID and name`(layout: LayoutId): Unit = with(KeyboardDriver(layout)) {
        val keyCenters = scene.keyGrid.keys.map { it.bounds.center }
        val keyNodes = keyCenters.map { controller.findAccessibilityNodeAt(it.x, it.y)!! }
        assertEquals(keyNodes.size, keyNodes.distinctBy { it.id }.size)
        assertEquals(keyNodes.size, keyNodes.filter { it.name.isNotBlank() }.distinctBy { it.name }.size)
    }

    @Test
    fun `clicks type a word and choose a suggestion`(): Unit = with(keyboard) {
        listOf("b", "h", "a", "a", "l", "ভাল", "danda").forEach(::clickNode)
        assertEquals("ভাল।", editor.text)
    }

    @Test
    fun `the literal is named apart from the words`(): Unit = with(keyboard) {
        typeText("bhaal")
        assertContains(nodeNames, "bhaal, as typed")
    }

    @Test
    fun `an alternative is an action of its key`(): Unit = with(keyboard) {
        performCustomAction("d", "rupee")
        assertEquals("₹", editor.text)
    }

    @Test
    fun `hiding is an action of a suggestion, and its result is announced`(): Unit = with(keyboard) {
        typeText("bhaal")
        performCustomAction("ভাল", "Hide word")
        scheduler.runUntilIdle()
        assertEquals(listOf("Word hidden"), host.announcements)
    }

    @Test
    fun `shift can be locked without a double tap`(): Unit = with(keyboard) {
        performCustomAction("Shift", "Lock shift")
        assertTrue(nodeNames.containsAll(listOf("Shift locked", "Capital Q")))
    }

    @Test
    fun `a mode change is announced`(): Unit = with(keyboard) {
        clickNode("Switch to English")
        assertEquals(listOf("English"), host.announcements)
    }

    @ParameterizedTest
    @CsvSource("Shift, Shift on", "Numbers and symbols, Numbers and symbols")
    fun `a page change is announced`(keyName: String, expected: String): Unit = with(keyboard) {
        clickNode(keyName)
        assertEquals(listOf(expected), host.announcements)
    }

    @Test
    fun `a page key keeps its node ID, and the host learns of the new nodes`(): Unit = with(keyboard) {
        val id = findNode("Numbers and symbols").id
        host.nodeInvalidationCount = 0
        clickNode("Numbers and symbols")
        assertEquals(1, host.nodeInvalidationCount)
        assertEquals("Letters", controller.findAccessibilityNode(id)?.name)
    }

    @Test
    fun `an open popup exposes only its cells`(): Unit = with(keyboard) {
        screen.holdAt(findKey("d"))
        assertEquals(listOf("rupee", "dollar"), nodeNames)
    }

    @Test
    fun `an open menu exposes its items and can be closed`(): Unit = with(keyboard) {
        typeText("bhaal")
        openMenu("ভাল")
        assertEquals(listOf("Save word", "Hide word", "Close menu"), nodeNames)
        clickNode("Close menu")
        assertNull(effects.menu)
    }

    @Test
    fun `an emoji and its skin tones have spoken names`(): Unit = with(keyboard) {
        openEmojiPanel()
        clickNode("People")
        performCustomAction("waving hand", "waving hand: medium skin tone")
        assertEquals("👋🏽", editor.text)
    }

    @Test
    fun `an action scrolls the emoji by one screen`(): Unit = with(keyboard) {
        val panel = openEmojiPanel()
        performCustomAction("grinning face", "Show more emoji")
        assertEquals(panel.bounds.height, panel.scroller.offset)
    }

    @ParameterizedTest
    @CsvSource("SYSTEM, hi as en, মচক", "SYSTEM, hi, Delete", "ENGLISH, as, Delete", "ASSAMESE, en, মচক")
    fun `names follow the language`(language: LanguageSetting, codes: String, expected: String): Unit = with(keyboard) {
        changeSettings(Settings(language = language))
        changeDisplay(PHONE.copy(languageCodes = codes.split(" ")))
        assertContains(nodeNames, expected)
    }

    @Test
    fun `an unknown action is refused`() {
        assertFalse(findNode("q").performAction(0x20))
    }

    private fun findNode(name: String) = assertNotNull(keyboard.nodes.find { it.name == name }, "No node named $name")

    private fun clickNode(name: String) = assertTrue(findNode(name).performAction(ACTION_CLICK))

    private fun performCustomAction(nodeName: String, label: String) {
        val node = findNode(nodeName)
        assertTrue(node.performAction(node.customActions.first { it.label == label }.id))
    }
}
