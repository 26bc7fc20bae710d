package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.platform.ScheduledTask
import app.kopou.keyboard.core.platform.TaskScheduler

/** Runs no task until a test calls [advanceTime] or [runUntilIdle]. */
class FakeTaskScheduler : TaskScheduler {
    private class Timer(val dueMillis: Long, val task: () -> Unit)

    private val timers = mutableListOf<Timer>()
    private val backgroundTasks = ArrayDeque<() -> Unit>()

    var currentMillis = 0L
        private set

    val pendingTimerCount get() = timers.size

    override fun runOnMainThread(delayMillis: Long, task: () -> Unit): ScheduledTask {
        val timer = Timer(currentMillis + delayMillis, task)
        timers.add(timer)
        return ScheduledTask { timers.remove(timer) }
    }

    override fun runInBackground(task: () -> Unit) {
        backgroundTasks.add(task)
    }

    /** Runs the main-thread tasks that fall due within [durationMillis]. */
    fun advanceTime(durationMillis: Long) {
        val endMillis = currentMillis + durationMillis
        while (true) {
            val timer = timers.filter { it.dueMillis <= endMillis }.minByOrNull { it.dueMillis } ?: break
            timers.remove(timer)
            currentMillis = timer.dueMillis
            timer.task()
        }
        currentMillis = endMillis
    }

    /** Runs every background task and every main-thread task that is already due. */
    fun runUntilIdle() {
        do {
            backgroundTasks.removeFirstOrNull()?.invoke()
            advanceTime(0)
        } while (backgroundTasks.isNotEmpty())
    }
}
