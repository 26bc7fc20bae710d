package app.kopou.keyboard.core.layout

/** Keeps the [capacity] most recently used values. */
internal class LruCache<CacheKey, Value : Any>(private val capacity: Int) {
    private val values = LinkedHashMap<CacheKey, Value>()

    fun getOrPut(key: CacheKey, createValue: () -> Value): Value {
        val value = values.remove(key) ?: createValue()
        values[key] = value
        if (values.size > capacity) values.remove(values.keys.first())
        return value
    }
}
