package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.touch.Pointer
import app.kopou.keyboard.core.touch.PointerActions
import app.kopou.keyboard.core.touch.PointerEvent

/** Longer than the double-tap timeout. */
private const val TAP_INTERVAL_MILLIS = 320L
private const val HOLD_MILLIS = 350L

/** Produces the event sequences of Android's MotionEvent. */
class FakeTouchScreen(private val scheduler: FakeTaskScheduler, private val onEvent: (PointerEvent) -> Unit) {
    private val positions = sortedMapOf<Int, Point>()

    val activePointerIds get() = positions.keys.toList()

    fun pressAt(point: Point, pointerId: Int = 0) {
        positions[pointerId] = point
        sendEvent(if (positions.size == 1) PointerActions.DOWN else PointerActions.POINTER_DOWN, pointerId)
    }

    fun moveTo(point: Point, pointerId: Int = 0) {
        positions[pointerId] = point
        sendEvent(PointerActions.MOVE, positions.firstKey())
    }

    fun moveBy(x: Float, y: Float, pointerId: Int = 0) {
        val position = positions.getValue(pointerId)
        moveTo(Point(position.x + x, position.y + y), pointerId)
    }

    fun releasePointer(pointerId: Int = 0) {
        sendEvent(if (positions.size == 1) PointerActions.UP else PointerActions.POINTER_UP, pointerId)
        positions.remove(pointerId)
    }

    fun cancelPointers() {
        if (positions.isNotEmpty()) sendEvent(PointerActions.CANCEL, positions.firstKey())
        dropPointers()
    }

    /** Lifts every finger without an event, as when the view is detached. */
    fun dropPointers() = positions.clear()

    fun tapAt(point: Point, pauseMillis: Long = TAP_INTERVAL_MILLIS) {
        pressAt(point)
        releasePointer()
        scheduler.runUntilIdle()
        scheduler.advanceTime(pauseMillis)
    }

    /** Leaves the finger down. */
    fun holdAt(point: Point) {
        pressAt(point)
        scheduler.advanceTime(HOLD_MILLIS)
    }

    private fun sendEvent(action: Int, pointerId: Int) {
        val pointers = positions.map { (id, point) -> Pointer(id, point.x, point.y) }
        onEvent(PointerEvent(action, positions.keys.indexOf(pointerId), scheduler.currentMillis, pointers))
    }
}
