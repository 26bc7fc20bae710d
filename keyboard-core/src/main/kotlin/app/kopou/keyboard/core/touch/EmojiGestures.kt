package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.emoji.EmojiSection
import app.kopou.keyboard.core.emoji.Scroller
import app.kopou.keyboard.core.layout.Bounds

/** Older movement does not count towards a fling, so a finger that pauses before it lifts starts none. */
private const val VELOCITY_WINDOW_MILLIS = 100
private const val MAX_FLING_DP_PER_MILLISECOND = 8f

/** A tap types the emoji, a hold offers its skin tones, and a drag scrolls. */
internal class EmojiGesture(private val touch: Touch, private val panel: EmojiPanel) : Gesture {
    private val context = touch.context

    /** A touch that stops a fling types nothing. */
    private val cell = if (panel.scroller.isFlinging) null else panel.findCell(touch.position)

    override val highlight: Bounds? = cell?.let { panel.toViewBounds(it.bounds) }

    override fun onStart() {
        panel.scroller.stopFling()
        if (cell == null || cell.key.alternatives.isEmpty()) return
        touch.startTimer(context.timings.longPressMillis) {
            context.feedback.playVibration(Vibration.LONG_PRESS)
            touch.startGesture(AlternativesGesture(touch, cell.key, panel.toViewBounds(cell.bounds)))
        }
    }

    override fun onMove() {
        if (touch.position.getDistance(touch.startPosition) > context.touchSlop) {
            touch.startGesture(ScrollGesture(touch, panel.scroller))
        }
    }

    override fun onRelease() {
        if (cell == null) return
        context.feedback.playPress()
        context.commands.pressKey(cell.key)
    }
}

private class ScrollGesture(private val touch: Touch, private val scroller: Scroller) : Gesture {
    private class Sample(val y: Float, val timeMillis: Long)

    private val samples = mutableListOf(Sample(touch.startPosition.y, touch.startTimeMillis))

    override fun onStart(): Unit = onMove()

    override fun onMove() {
        scroller.scrollTo(scroller.offset + samples.last().y - touch.position.y)
        samples.add(Sample(touch.position.y, touch.timeMillis))
        samples.removeAll { touch.timeMillis - it.timeMillis > VELOCITY_WINDOW_MILLIS }
    }

    override fun onRelease() {
        val durationMillis = samples.last().timeMillis - samples.first().timeMillis
        if (durationMillis <= 0) return
        val maxVelocity = touch.context.scene.frame.toPixels(MAX_FLING_DP_PER_MILLISECOND)
        val velocity = (samples.first().y - samples.last().y) / durationMillis
        scroller.startFling(velocity.coerceIn(-maxVelocity, maxVelocity))
    }
}

internal class EmojiTabGesture(private val panel: EmojiPanel, private val section: EmojiSection) : Gesture {
    override fun onStart(): Unit = panel.scrollToSection(section)
}
