package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.accessibility.ACTION_CLICK
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.testing.ALL_DISPLAYS
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.KeyboardDriver
import app.kopou.keyboard.core.testing.MULTILINE_TEXT
import app.kopou.keyboard.core.testing.SelectionCallbacks
import app.kopou.keyboard.core.touch.TouchEffects
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.math.round
import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertTrue

private const val STEPS_PER_ROUND = 200
private const val ROUNDS_PER_LAYOUT = 170

private val INPUT_TYPES = listOf(
    MULTILINE_TEXT,
    MULTILINE_TEXT or InputTypes.FLAG_CAP_SENTENCES,
    InputTypes.TEXT,
    InputTypes.TEXT or InputTypes.FLAG_CAP_WORDS,
    InputTypes.TEXT or InputTypes.FLAG_NO_SUGGESTIONS,
    InputTypes.PASSWORD,
    InputTypes.EMAIL,
    InputTypes.URI,
    InputTypes.NUMBER,
    InputTypes.PHONE,
    InputTypes.NULL,
)

/** 102,000 seeded random steps over the three layouts. */
class TouchStressTest {
    @ParameterizedTest
    @EnumSource
    fun `random input leaves the editor and the keyboard consistent`(layout: LayoutId): Unit =
        with(KeyboardDriver(layout)) {
            val input = RandomInput(this, Random(layout.ordinal))
            repeat(ROUNDS_PER_LAYOUT) { round ->
                repeat(STEPS_PER_ROUND) {
                    input.performStep()
                    assertEquals(0, editor.batchDepth, "Unbalanced batch edit in round $round")
                    assertTrue(Charsets.UTF_8.newEncoder().canEncode(editor.text), "Lone surrogate in round $round")
                }
                screen.activePointerIds.forEach(screen::releasePointer)
                scheduler.runUntilIdle()
                scheduler.advanceTime(5000)
                // The hold menu is meant to stay open.
                assertEquals(TouchEffects(), effects.copy(menu = null), "Stuck key or popup in round $round")
                assertEquals(0, scheduler.pendingTimerCount, "Running timer in round $round")
            }
        }
}

private class RandomInput(private val keyboard: KeyboardDriver, private val random: Random) {
    private val screen = keyboard.screen
    private val controller = keyboard.controller
    private var inputType = MULTILINE_TEXT

    private val steps = listOf<Pair<Int, () -> Unit>>(
        60 to ::pressPointer,
        66 to ::releasePointer,
        24 to ::movePointer,
        28 to ::advanceTime,
        5 to ::moveCursor,
        4 to ::performAccessibilityAction,
        3 to { keyboard.paintFrame() },
        2 to ::changeField,
        2 to { controller.startInput(keyboard.editor.createFieldInfo(inputType), isRestart = true) },
        1 to { keyboard.editor.clearText() },
        1 to ::changeSettings,
        1 to { keyboard.changeDisplay(ALL_DISPLAYS.random(random)) },
        1 to ::hideAndShow,
        1 to screen::cancelPointers,
        1 to controller::handleHardwareKey,
    ).flatMap { (weight, step) -> List(weight) { step } }

    fun performStep() = steps.random(random).invoke()

    private fun pressPointer() {
        val pointerId = ((0..2) - screen.activePointerIds.toSet()).firstOrNull() ?: return releasePointer()
        val area = keyboard.scene.frame.viewBounds.insetBy(-10f)
        screen.pressAt(
            Point(area.left + random.nextFloat() * area.width, area.top + random.nextFloat() * area.height),
            pointerId,
        )
    }

    private fun releasePointer(): Unit =
        screen.activePointerIds.randomOrNull(random)?.let(screen::releasePointer) ?: pressPointer()

    private fun movePointer() {
        val pointerId = screen.activePointerIds.randomOrNull(random) ?: return pressPointer()
        keyboard.scheduler.advanceTime(16)
        screen.moveBy(random.nextInt(-150, 150).toFloat(), random.nextInt(-150, 150).toFloat(), pointerId)
    }

    private fun advanceTime() {
        keyboard.scheduler.runUntilIdle()
        keyboard.scheduler.advanceTime(random.nextLong(900))
    }

    private fun moveCursor() {
        val text = keyboard.editor.text
        val offsets = (0..text.length).filterNot { text.getOrNull(it)?.isLowSurrogate() == true }
        val (start, end) = List(2) { offsets.random(random) }.sorted()
        keyboard.editor.moveCursor(start, if (random.nextBoolean()) start else end)
    }

    private fun performAccessibilityAction() {
        val node = controller.getAccessibilityNodes().random(random)
        assertTrue(node.performAction((node.customActions.map { it.id } + ACTION_CLICK).random(random)))
    }

    private fun changeField() {
        val behavior = FakeEditorBehavior(
            callbacks = SelectionCallbacks.entries.random(random),
            returnsNullReads = random.nextInt(5) == 0,
            widensDeletions = random.nextInt(5) == 0,
            dropsComposingSpan = random.nextInt(5) == 0,
            defersBatchEdits = random.nextInt(5) == 0,
        )
        inputType = INPUT_TYPES.random(random)
        keyboard.openField(FakeEditor(listOf("", "মই ভাল 😀| আছোঁ 👍🏽").random(random), behavior), inputType)
    }

    private fun changeSettings() = keyboard.changeSettings(
        Settings(height = HeightSetting.entries.random(random), autoCorrectAs = random.nextBoolean()),
    )

    private fun hideAndShow() {
        controller.finishInputView()
        assertEquals(TouchEffects(), keyboard.effects, "A hidden keyboard has a pressed key or a popup")
        assertEquals(0, keyboard.scheduler.pendingTimerCount, "A hidden keyboard has a running timer")
        controller.startInputView()
    }
}
