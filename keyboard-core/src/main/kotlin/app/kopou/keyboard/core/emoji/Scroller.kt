package app.kopou.keyboard.core.emoji

import app.kopou.keyboard.core.platform.ScheduledTask
import app.kopou.keyboard.core.platform.TaskScheduler
import kotlin.math.abs

private const val FRAME_MILLIS = 16L
private const val VELOCITY_DECAY_PER_FRAME = 0.955f
private const val MIN_PIXELS_PER_FRAME = 1f

/** A vertical scroll position from 0 to [maxOffset] pixels. */
class Scroller(val maxOffset: Float, private val scheduler: TaskScheduler, private val onScroll: () -> Unit) {
    private var nextFrame: ScheduledTask? = null

    var offset: Float = 0f
        private set

    val isFlinging: Boolean get() = nextFrame != null

    fun scrollTo(newOffset: Float) {
        stopFling()
        offset = newOffset.coerceIn(0f, maxOffset)
        onScroll()
    }

    fun startFling(pixelsPerMillisecond: Float) {
        stopFling()
        val distance = pixelsPerMillisecond * FRAME_MILLIS
        if (abs(distance) < MIN_PIXELS_PER_FRAME) return
        nextFrame = scheduler.runOnMainThread(FRAME_MILLIS) {
            scrollTo(offset + distance)
            if (offset > 0f && offset < maxOffset) startFling(pixelsPerMillisecond * VELOCITY_DECAY_PER_FRAME)
        }
    }

    fun stopFling() {
        nextFrame?.cancel()
        nextFrame = null
    }
}
