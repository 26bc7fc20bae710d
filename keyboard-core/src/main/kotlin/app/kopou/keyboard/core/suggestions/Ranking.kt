package app.kopou.keyboard.core.suggestions

data class Candidate(val key: String, val cost: Int)

/** `best` is the cheapest candidate so far. */
typealias CandidateFilter = (candidate: Candidate, best: Candidate?) -> Boolean

/** No match of a full buffer costs this much. */
private const val MAX_MATCH_COST = 1_000_000

/** Keeps the cheapest distinct keys. Of equal costs, the first added wins. */
class Ranking(private val capacity: Int, private val isAllowed: CandidateFilter) {
    private val candidates = ArrayList<Candidate>(capacity + 1)
    private var costLimit = MAX_MATCH_COST

    fun acceptsCost(cost: Int): Boolean = cost < costLimit

    fun add(key: String, cost: Int) {
        if (!acceptsCost(cost)) return
        val duplicateIndex = candidates.indexOfFirst { it.key == key }
        if (duplicateIndex < 0) {
            if (isAllowed(Candidate(key, cost), candidates.firstOrNull())) insertCandidate(Candidate(key, cost))
        } else if (cost < candidates[duplicateIndex].cost) {
            candidates.removeAt(duplicateIndex)
            insertCandidate(Candidate(key, cost))
        }
    }

    fun getCandidates(): List<Candidate> = candidates

    fun getKeys(): List<String> = candidates.map { it.key }

    private fun insertCandidate(candidate: Candidate) {
        var index = candidates.size
        while (index > 0 && candidates[index - 1].cost > candidate.cost) index--
        candidates.add(index, candidate)
        if (candidates.size > capacity) candidates.removeAt(capacity)
        if (candidates.size == capacity) costLimit = candidates[capacity - 1].cost
    }
}
