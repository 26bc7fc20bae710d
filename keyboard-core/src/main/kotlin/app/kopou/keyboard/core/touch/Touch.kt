package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyboardTimings
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.layout.PositionedKey
import app.kopou.keyboard.core.platform.ScheduledTask
import app.kopou.keyboard.core.scene.KeyboardCommands
import app.kopou.keyboard.core.scene.KeyboardScene

/** A resting finger drifts by less than this. */
private const val TOUCH_SLOP_DP = 8f

/** One state of a [Touch]. The properties describe what the state draws. */
internal interface Gesture {
    val pressedKey: PositionedKey? get() = null
    val highlight: Bounds? get() = null
    val alternatives: Popup<Key>? get() = null

    fun onStart() {}

    fun onMove() {}

    /** Is not called when the touch is cancelled. */
    fun onRelease() {}
}

/** Ignores the rest of a touch. */
internal object IdleGesture : Gesture

/** The collaborators of the gestures, and the state that outlives one touch. */
internal class GestureContext(
    val commands: KeyboardCommands,
    val feedback: TouchFeedback,
    val timings: KeyboardTimings,
    private val getScene: () -> KeyboardScene,
) {
    val scene: KeyboardScene get() = getScene()
    val touchSlop: Float get() = scene.frame.toPixels(TOUCH_SLOP_DP)

    var menu: HoldMenu? = null
}

/** One finger, from down to up. It owns the timer of its gesture, so no timer outlives either. */
internal class Touch(
    val context: GestureContext,
    val startPosition: Point,
    val startTimeMillis: Long,
    private val scheduleTask: (delayMillis: Long, task: () -> Unit) -> ScheduledTask,
) {
    private var timer: ScheduledTask? = null

    var gesture: Gesture = IdleGesture
        private set
    var position: Point = startPosition
        private set
    var timeMillis: Long = startTimeMillis
        private set

    fun startGesture(nextGesture: Gesture) {
        timer?.cancel()
        gesture = nextGesture
        nextGesture.onStart()
    }

    fun startTimer(delayMillis: Long, task: () -> Unit) {
        timer?.cancel()
        timer = scheduleTask(delayMillis, task)
    }

    fun moveTo(newPosition: Point, eventTimeMillis: Long) {
        position = newPosition
        timeMillis = eventTimeMillis
        gesture.onMove()
    }

    fun release() {
        val releasedGesture = gesture
        cancel()
        releasedGesture.onRelease()
    }

    fun cancel(): Unit = startGesture(IdleGesture)

    /** Allows for the drift of a finger that landed at the edge of [bounds]. */
    fun hasLeft(bounds: Bounds): Boolean = position !in bounds.insetBy(-context.touchSlop)
}
