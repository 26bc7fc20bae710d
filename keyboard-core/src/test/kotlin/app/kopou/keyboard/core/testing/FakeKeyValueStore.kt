package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.store.KeyValueStore
import java.io.IOException
import java.util.concurrent.ConcurrentHashMap

class FakeKeyValueStore : KeyValueStore {
    val values = ConcurrentHashMap<String, String>()
    var failsReads = false
    var failsWrites = false

    override fun getString(key: String): String? {
        if (failsReads) throw IOException("failsReads is set")
        return values[key]
    }

    override fun setString(key: String, value: String) {
        if (failsWrites) throw IOException("failsWrites is set")
        values[key] = value
    }
}
