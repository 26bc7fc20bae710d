package app.kopou.keyboard.core.suggestions

import kotlinx.serialization.Serializable

/** One Latin letter and the Assamese text, possibly empty, that it stands for. */
@Serializable
class SpellingSymbol(val latin: String, val output: String)

/** The fields after [symbols] have one element per n-gram, in trie order. */
@Serializable
class SpellingModelData(
    val symbols: List<SpellingSymbol>,
    /** The character code of a label is an index into [symbols]. */
    val labels: String,
    val childCounts: PackedIntegers,
    val costs: PackedIntegers,
    val backoffCosts: PackedIntegers,
    /** The n-gram without its first symbol. */
    val backoffNodes: IntArray,
)

private const val BOUNDARY_SYMBOL = 0
const val NO_CONTEXT_STATE = ROOT_NODE

/**
 * A back-off n-gram model of how people spell Assamese in Latin letters. A state is the trie node of the longest
 * known n-gram that ends the input.
 */
class SpellingModel(private val data: SpellingModelData) {
    private val trie = Trie(data.labels, data.childCounts)
    private val symbolsByLetter: Map<String, IntArray> =
        data.symbols.indices.groupBy { data.symbols[it].latin }.mapValues { it.value.toIntArray() }
    val startState: Int = trie.findChild(ROOT_NODE, BOUNDARY_SYMBOL)

    fun getSymbols(letter: Char): IntArray = symbolsByLetter[letter.toString()] ?: intArrayOf()

    fun getOutput(symbol: Int): String = data.symbols[symbol].output

    /** The result is exact only below [costLimit], where backing off stops. */
    fun getCost(state: Int, symbol: Int, costLimit: Int = INFINITE_COST): Int {
        var context = state
        var cost = 0
        while (cost < costLimit) {
            val node = trie.findChild(context, symbol)
            if (node != NO_NODE) return cost + getInteger(data.costs, node)
            cost += getInteger(data.backoffCosts, context)
            context = data.backoffNodes[context]
        }
        return cost
    }

    /** Counts half, because the training words are longer than those of running text. */
    fun getEndCost(state: Int): Int = getCost(state, BOUNDARY_SYMBOL) / 2

    fun getNextState(state: Int, symbol: Int): Int {
        val node = trie.findChild(state, symbol)
        return if (node == NO_NODE) getNextState(data.backoffNodes[state], symbol) else node
    }
}
