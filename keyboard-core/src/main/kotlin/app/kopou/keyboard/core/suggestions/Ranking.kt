package app.kopou.keyboard.core.suggestions

data class Candidate(val key: String, val cost: Int)

/** No match of a full buffer costs this much. */
private const val MAX_MATCH_COST = 1_000_000

/** Keeps the cheapest distinct keys. Of equal costs, the first added wins. */
class Ranking(private val capacity: Int, private val isAllowed: (key: String) -> Boolean) {
    private var costLimit = MAX_MATCH_COST
    private var candidates: List<Candidate> = emptyList()

    fun acceptsCost(cost: Int): Boolean = cost < costLimit

    fun add(key: String, cost: Int) {
        if (!acceptsCost(cost) || !isAllowed(key)) return
        val cheaper = candidates.filter { it.cost <= cost }
        if (cheaper.any { it.key == key }) return
        val costlier = candidates.filter { it.cost > cost && it.key != key }
        candidates = (cheaper + Candidate(key, cost) + costlier).take(capacity)
        if (candidates.size == capacity) costLimit = candidates[capacity - 1].cost
    }

    fun getCandidates(): List<Candidate> = candidates

    fun getKeys(): List<String> = candidates.map { it.key }
}
