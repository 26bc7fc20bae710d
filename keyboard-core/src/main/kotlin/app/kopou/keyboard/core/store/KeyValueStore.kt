package app.kopou.keyboard.core.store

/** The on-device key-value file. Any thread may call it, and a failed read or write throws. */
interface KeyValueStore {
    fun getString(key: String): String?

    fun setString(key: String, value: String)
}
