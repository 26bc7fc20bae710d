package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.layout.PositionedKey
import app.kopou.keyboard.core.layout.positionAlternatives
import app.kopou.keyboard.core.session.ShiftMode
import kotlin.math.abs
import kotlin.math.withSign

/** Exceeds the drift of a fast tap on space. */
private const val CURSOR_SLIDE_THRESHOLD_DP = 24f
private const val CURSOR_STEP_DP = 12f

/** Continues with the key under the finger. Sliding out of the top of the keyboard cancels the press. */
private fun Touch.slideToNearestKey() {
    val key = context.scene.keyGrid.findNearestKey(position)
    when {
        position.y < 0 -> cancel()
        key.touchBounds != gesture.pressedKey?.touchBounds -> startGesture(KeyGesture(this, key))
    }
}

/** Presses its key on release, so that a slide can still correct the choice. */
internal class KeyGesture(private val touch: Touch, override val pressedKey: PositionedKey) : Gesture {
    private val context = touch.context
    private val key = pressedKey.key

    override fun onStart() {
        if (key.action == KeyAction.GLOBE || key.alternatives.isNotEmpty()) {
            touch.startTimer(context.timings.longPressMillis, ::handleLongPress)
        }
    }

    override fun onMove() {
        if (touch.hasLeft(pressedKey.touchBounds)) touch.slideToNearestKey()
    }

    override fun onRelease(): Unit = context.commands.pressKey(key)

    private fun handleLongPress() {
        context.feedback.playVibration(Vibration.LONG_PRESS)
        touch.cancel()
        val emojiKey = key.alternatives.singleOrNull()?.takeIf { it.action == KeyAction.EMOJI }
        when {
            key.action == KeyAction.GLOBE -> context.commands.showKeyboardPicker()
            emojiKey != null -> context.commands.pressKey(emojiKey)
            else -> touch.startGesture(AlternativesGesture(touch, key, pressedKey.bounds))
        }
    }
}

/** Chooses from the long-press popup. Sliding well away from it chooses nothing. */
internal class AlternativesGesture(private val touch: Touch, key: Key, keyBounds: Bounds) : Gesture {
    override var alternatives: Popup<Key> = positionAlternatives(key.alternatives, keyBounds, touch.context.scene.frame)
        private set

    private val openPosition = touch.position
    private val activeBounds = alternatives.bounds.copy(bottom = keyBounds.bottom).insetBy(-alternatives.bounds.height)
    private var hasMoved = false

    override fun onMove() {
        hasMoved = hasMoved || touch.position.getDistance(openPosition) > touch.context.touchSlop
        if (!hasMoved) return
        val nearestCell = alternatives.cells.minBy { abs(it.bounds.center.x - touch.position.x) }
        alternatives = alternatives.copy(selectedCell = nearestCell.takeIf { touch.position in activeBounds })
    }

    override fun onRelease() {
        alternatives.selectedCell?.let { touch.context.commands.pressKey(it.item) }
    }
}

/** Acts on touch down, so that the finger can slide on to a shifted key or hold shift for the other thumb. */
internal class ShiftGesture(
    private val touch: Touch,
    override val pressedKey: PositionedKey,
    private val isDoubleTap: Boolean,
) : Gesture {
    /** False when this press turns shift off. */
    val holdsShift: Boolean = touch.context.scene.keyStatus.shift == ShiftMode.OFF

    override fun onStart() {
        if (isDoubleTap) touch.context.commands.lockShift() else touch.context.commands.pressKey(pressedKey.key)
    }

    override fun onMove() {
        if (touch.hasLeft(pressedKey.touchBounds)) touch.slideToNearestKey()
    }
}

/** Deletes on touch down and then repeats. Sliding off only stops it, because enter is the adjacent key. */
internal class BackspaceGesture(private val touch: Touch, override val pressedKey: PositionedKey) : Gesture {
    private val timings = touch.context.timings

    override fun onStart(): Unit = deleteAndRepeat(timings.repeatDelayMillis, timings.firstRepeatIntervalMillis)

    override fun onMove() {
        if (touch.hasLeft(pressedKey.touchBounds)) touch.cancel()
    }

    /** The timer starts first, so that a deletion which ends the input also cancels it. */
    private fun deleteAndRepeat(delayMillis: Long, nextDelayMillis: Long) {
        touch.startTimer(delayMillis) {
            touch.context.feedback.playVibration(Vibration.CLOCK_TICK)
            val shorterDelayMillis = nextDelayMillis - timings.repeatIntervalStepMillis
            deleteAndRepeat(nextDelayMillis, maxOf(shorterDelayMillis, timings.minRepeatIntervalMillis))
        }
        touch.context.commands.pressKey(pressedKey.key)
    }
}

/** Types a space, unless a horizontal slide has moved the cursor. */
internal class SpaceGesture(private val touch: Touch, override val pressedKey: PositionedKey) : Gesture {
    override fun onMove() {
        val frame = touch.context.scene.frame
        val isCursorSlide = abs(touch.position.x - touch.startPosition.x) >= frame.toPixels(CURSOR_SLIDE_THRESHOLD_DP)
        val rowBounds = pressedKey.touchBounds.copy(left = frame.viewBounds.left, right = frame.viewBounds.right)
        when {
            isCursorSlide -> touch.startGesture(CursorGesture(touch, pressedKey))
            touch.hasLeft(rowBounds) -> touch.slideToNearestKey()
        }
    }

    override fun onRelease(): Unit = touch.context.commands.pressKey(pressedKey.key)
}

private class CursorGesture(private val touch: Touch, override val pressedKey: PositionedKey) : Gesture {
    private val frame = touch.context.scene.frame
    private val stepWidth = frame.toPixels(CURSOR_STEP_DP)

    /** Starts one step short of the threshold, so that crossing the threshold is the first step. */
    private var lastStepX = touch.startPosition.x +
        frame.toPixels(CURSOR_SLIDE_THRESHOLD_DP - CURSOR_STEP_DP).withSign(touch.position.x - touch.startPosition.x)

    override fun onStart(): Unit = onMove()

    override fun onMove() {
        val stepCount = ((touch.position.x - lastStepX) / stepWidth).toInt()
        if (stepCount == 0) return
        lastStepX += stepCount * stepWidth
        touch.context.feedback.playVibration(Vibration.CLOCK_TICK)
        touch.context.commands.moveCursor(stepCount)
    }
}
