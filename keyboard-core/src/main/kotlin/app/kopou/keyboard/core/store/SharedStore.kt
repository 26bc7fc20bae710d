package app.kopou.keyboard.core.store

import java.io.IOException

/**
 * The store that the app and the keyboard share. A process must hold one instance, because
 * [compareAndSet] excludes only the writers that use the same instance.
 *
 * [openStore] returns null before the first unlock of the device. Until it returns a store, each
 * read or write calls it again and throws [IOException].
 */
class SharedStore(private val openStore: () -> KeyValueStore?) {
    private val store by lazy { openStore() ?: throw IOException("openStore returned null") }
    private val listeners = ListenerSet<String>()
    private val writeLock = Any()

    fun getString(key: String): String? = store.getString(key)

    /** Writes [newValue] only if [key] still holds [expectedValue]. */
    fun compareAndSet(key: String, expectedValue: String?, newValue: String): Boolean {
        synchronized(writeLock) {
            val value = store.getString(key)
            if (value != expectedValue && value?.let(::truncateAtCorruption) != expectedValue) return false
            store.setString(key, newValue)
        }
        reportChange(key)
        return true
    }

    /** The app calls this after it writes [key] without [compareAndSet]. */
    fun reportChange(key: String): Unit = listeners.notifyListeners(key)

    /** Calls [listener] on the writer's thread after each write. */
    fun subscribe(listener: (key: String) -> Unit): Subscription = listeners.subscribe(listener)
}

/**
 * Returns the part of a corrupt [value] that JavaScript can pass back as its expected value. Hermes ends a string
 * at malformed UTF-8, which the JVM decodes as U+FFFD, and JNI ends it at NUL.
 */
private fun truncateAtCorruption(value: String): String = value.takeWhile { it != '\uFFFD' && it != '\u0000' }
