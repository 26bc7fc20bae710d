package app.kopou.keyboard.core.store

import java.util.concurrent.CopyOnWriteArrayList

fun interface Subscription {
    fun unsubscribe()
}

/** The subscribers of one event. Any thread may use it, and listeners run on the notifying thread. */
class ListenerSet<Event> {
    private val listeners = CopyOnWriteArrayList<(Event) -> Unit>()

    fun subscribe(listener: (Event) -> Unit): Subscription {
        listeners.add(listener)
        return Subscription { listeners.remove(listener) }
    }

    fun notifyListeners(event: Event) {
        for (listener in listeners) listener(event)
    }
}
