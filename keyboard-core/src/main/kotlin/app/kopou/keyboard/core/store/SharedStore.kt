package app.kopou.keyboard.core.store

import java.io.IOException
import java.util.concurrent.CopyOnWriteArrayList

fun interface Subscription {
    fun unsubscribe()
}

/**
 * The store that the app and the keyboard share. A process must hold one instance, because
 * [compareAndSet] excludes only the writers that use the same instance.
 *
 * [openStore] returns null before the first unlock of the device. Until it returns a store, each
 * read or write calls it again and throws [IOException].
 */
class SharedStore(private val openStore: () -> KeyValueStore?) {
    private val store by lazy { openStore() ?: throw IOException("openStore returned null") }
    private val listeners = CopyOnWriteArrayList<(key: String) -> Unit>()
    private val writeLock = Any()

    fun getString(key: String): String? = store.getString(key)

    /** Writes [newValue] only if [key] still holds [expectedValue]. */
    fun compareAndSet(key: String, expectedValue: String?, newValue: String): Boolean {
        synchronized(writeLock) {
            if (store.getString(key) != expectedValue) return false
            store.setString(key, newValue)
        }
        for (listener in listeners) listener(key)
        return true
    }

    /** Calls [listener] on the writer's thread after each successful [compareAndSet]. */
    fun subscribe(listener: (key: String) -> Unit): Subscription {
        listeners.add(listener)
        return Subscription { listeners.remove(listener) }
    }
}
