package app.kopou.keyboard.core.store

import java.io.IOException

/** What [KeyValueStore.getString] returns for malformed UTF-8. */
private const val REPLACEMENT_CHARACTER = '\uFFFD'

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
            if (value != expectedValue) {
                if (value != null && expectedValue != null) repairEncoding(key, value)
                return false
            }
            store.setString(key, newValue)
        }
        reportChange(key)
        return true
    }

    /** The app calls this after it writes [key] without [compareAndSet]. */
    fun reportChange(key: String): Unit = listeners.notifyListeners(key)

    /** Calls [listener] on the writer's thread after each write. */
    fun subscribe(listener: (key: String) -> Unit): Subscription = listeners.subscribe(listener)

    /**
     * JavaScript cannot pass a value with damaged bytes back whole: Hermes ends a string at malformed UTF-8, and JNI
     * ends it at NUL. Storing U+FFFD for those bytes lets the caller's retry read, compare and copy the whole value.
     */
    private fun repairEncoding(key: String, value: String) {
        val repairedValue = value.replace('\u0000', REPLACEMENT_CHARACTER)
        if (REPLACEMENT_CHARACTER in repairedValue) store.setString(key, repairedValue)
    }
}
