package app.kopou.keyboard.core.platform

fun interface ScheduledTask {
    fun cancel()
}

interface TaskScheduler {
    /** Runs [task] on the main thread after [delayMillis]. Any thread may call this. */
    fun runOnMainThread(delayMillis: Long = 0, task: () -> Unit): ScheduledTask

    /** Runs tasks on one background thread, in the order of the calls. */
    fun runInBackground(task: () -> Unit)
}
