package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.KeyboardDriver
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

class KeyGesturesTest {
    private val keyboard = KeyboardDriver(settings = Settings(defaultMode = Script.ENGLISH))

    @Test
    fun `overlapping presses type in the order of touch down`(): Unit = with(keyboard) {
        screen.pressAt(findKey("a"), pointerId = 0)
        screen.pressAt(findKey("l"), pointerId = 1)
        screen.releasePointer(1)
        screen.releasePointer(0)
        assertEquals("al", editor.text)
    }

    @Test
    fun `any overlap of two thumbs types the same sentence`(): Unit = with(keyboard) {
        val sentence = "the quick brown fox jumps over the lazy dog ".repeat(20)
        val random = Random(1)
        for (character in sentence) {
            while (screen.activePointerIds.size > random.nextInt(2)) {
                screen.releasePointer(screen.activePointerIds.random(random))
            }
            val point = if (character == ' ') findKey(KeyAction.SPACE) else findKey("$character")
            screen.pressAt(point, pointerId = if (0 in screen.activePointerIds) 1 else 0)
            scheduler.advanceTime(random.nextLong(120))
        }
        screen.activePointerIds.forEach(screen::releasePointer)
        assertEquals(sentence, editor.text)
    }

    @Test
    fun `an overlapping press after a capital is lower case`(): Unit = with(keyboard) {
        tapKey(KeyAction.SHIFT)
        screen.pressAt(findKey("H"), pointerId = 0)
        screen.pressAt(findKey("I"), pointerId = 1)
        screen.releasePointer(0)
        screen.releasePointer(1)
        assertEquals("Hi", editor.text)
    }

    @Test
    fun `a touch in the margin beside a row types its outer key`(): Unit = with(keyboard) {
        screen.tapAt(findKey("a").copy(x = 0f))
        assertEquals("a", editor.text)
    }

    @Test
    fun `a slide types the key on which the finger lifts`(): Unit = with(keyboard) {
        screen.pressAt(findKey("a"))
        screen.moveTo(findKey("s"))
        screen.releasePointer()
        assertEquals("s", editor.text)
    }

    @Test
    fun `a slight drift over the edge keeps the pressed key`(): Unit = with(keyboard) {
        val edgeX = (findKey("s").x + findKey("d").x) / 2
        screen.pressAt(findKey("s").copy(x = edgeX - 3))
        screen.moveBy(10f, 0f)
        screen.releasePointer()
        assertEquals("s", editor.text)
    }

    @Test
    fun `a slide out of the top of the keyboard types nothing`(): Unit = with(keyboard) {
        screen.pressAt(findKey("q"))
        screen.moveTo(findKey("q").copy(y = -10f))
        screen.releasePointer()
        assertEquals("", editor.text)
    }

    @Test
    fun `a cancelled touch types nothing and closes its popup`(): Unit = with(keyboard) {
        screen.holdAt(findKey("e"))
        screen.cancelPointers()
        assertEquals("", editor.text)
        assertEquals(TouchEffects(), effects)
    }

    @Test
    fun `a new touch discards one whose up event was lost`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.BACKSPACE), pointerId = 1)
        screen.dropPointers()
        typeText("abc")
        assertEquals("abc", editor.text)
    }

    @Test
    fun `a long press types the corner hint`(): Unit = with(keyboard) {
        screen.holdAt(findKey("e"))
        screen.releasePointer()
        assertEquals("3", editor.text)
    }

    @Test
    fun `a slide in the popup chooses another alternative`(): Unit = with(keyboard) {
        chooseAlternative(findKey("o"), "ö")
        assertEquals("ö", editor.text)
    }

    @Test
    fun `a slide away from the popup types nothing`(): Unit = with(keyboard) {
        screen.holdAt(findKey("e"))
        screen.moveTo(findKey(KeyAction.SPACE))
        screen.releasePointer()
        assertEquals("", editor.text)
    }

    @Test
    fun `backspace repeats after 500 ms and accelerates from 200 to 50 ms`(): Unit = with(keyboard) {
        openField(FakeEditor("x".repeat(10)))
        screen.pressAt(findKey(KeyAction.BACKSPACE))
        val intervals = (9 downTo 1).map { length ->
            val startMillis = scheduler.currentMillis
            while (editor.text.length == length && scheduler.pendingTimerCount > 0) scheduler.advanceTime(1)
            scheduler.currentMillis - startMillis
        }
        assertEquals(listOf<Long>(500, 200, 175, 150, 125, 100, 75, 50, 50), intervals)
    }

    @Test
    fun `a slide from backspace to enter stops deleting and does not press enter`(): Unit = with(keyboard) {
        typeText("abc")
        screen.pressAt(findKey(KeyAction.BACKSPACE))
        screen.moveTo(findKey(KeyAction.ENTER))
        scheduler.advanceTime(2000)
        screen.releasePointer()
        assertEquals("ab", editor.text)
    }

    @Test
    fun `a slide on space moves the cursor in both directions and types no space`(): Unit = with(keyboard) {
        typeText("hello")
        screen.pressAt(findKey(KeyAction.SPACE))
        screen.moveBy(scene.frame.toPixels(-50f), 0f)
        assertEquals("he|llo", editor.textWithCursor)
        screen.moveBy(scene.frame.toPixels(15f), 0f)
        screen.releasePointer()
        assertEquals("hel|lo", editor.textWithCursor)
    }

    @Test
    fun `a tap that drifts along space still types a space`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.SPACE))
        screen.moveBy(scene.frame.toPixels(20f), 0f)
        screen.releasePointer()
        assertEquals(" ", editor.text)
    }

    @Test
    fun `a slide up from space types the letter above`(): Unit = with(keyboard) {
        screen.pressAt(findKey(KeyAction.SPACE))
        screen.moveTo(findKey("b"))
        screen.releasePointer()
        assertEquals("b", editor.text)
    }

    @Test
    fun `a tap on globe switches to the next keyboard`(): Unit = with(keyboard) {
        tapKey(KeyAction.GLOBE)
        assertEquals(1 to 0, host.switchCount to host.pickerCount)
    }

    @Test
    fun `a tap on globe opens the picker when there is no next keyboard`(): Unit = with(keyboard) {
        host.hasNextKeyboard = false
        tapKey(KeyAction.GLOBE)
        assertEquals(1, host.pickerCount)
    }

    @Test
    fun `a long press on globe only opens the picker`(): Unit = with(keyboard) {
        screen.holdAt(findKey(KeyAction.GLOBE))
        screen.releasePointer()
        assertEquals(0 to 1, host.switchCount to host.pickerCount)
    }
}
