package app.kopou.keyboard.core.suggestions

import kotlinx.serialization.Serializable

/** One element per trie node. */
@Serializable
class LexiconData(val labels: String, val childCounts: PackedIntegers, val wordCosts: PackedIntegers)

/** The stored cost of a node that ends no word. Word costs are positive. */
private const val NO_WORD = 0

/** Exceeds every real cost, and sums of it stay within 32 bits. */
const val INFINITE_COST = 100_000_000

/** A set of match keys, each with a cost that is lower for a likelier word. */
class Lexicon(data: LexiconData) {
    val trie = Trie(data.labels, data.childCounts)
    private val wordCosts: PackedIntegers = data.wordCosts
    private val bestCosts = IntArray(wordCosts.length) { INFINITE_COST }

    init {
        for (node in wordCosts.indices) {
            val wordCost = getInteger(wordCosts, node)
            var ancestor = node
            while (wordCost != NO_WORD && wordCost < bestCosts[ancestor]) {
                bestCosts[ancestor] = wordCost
                ancestor = trie.getParent(ancestor)
            }
        }
    }

    fun isWord(node: Int): Boolean = node != NO_NODE && getInteger(wordCosts, node) != NO_WORD

    fun hasKey(key: String): Boolean = isWord(trie.findNode(key))

    fun getWordCost(node: Int): Int = if (isWord(node)) getInteger(wordCosts, node) else INFINITE_COST

    /** Returns the lowest cost of the words at and below [node]. */
    fun getBestCost(node: Int): Int = bestCosts[node]

    /** Adds [key] to [ranking] if it is a word. */
    fun rankWord(key: String, matchCost: Int, ranking: Ranking) {
        ranking.add(key, matchCost + getWordCost(trie.findNode(key)))
    }

    /** Adds the words that continue [prefix] with a letter outside [excludedLetters]. */
    fun rankCompletions(prefix: String, matchCost: Int, ranking: Ranking, excludedLetters: String = "") {
        val node = trie.findNode(prefix)
        if (node != NO_NODE) rankDescendants(node, prefix, matchCost, ranking, excludedLetters)
    }

    /** Visits only the branches that hold a word which [ranking] would accept. */
    fun rankDescendants(node: Int, prefix: String, matchCost: Int, ranking: Ranking, excludedLetters: String = "") {
        for (child in trie.getFirstChild(node) until trie.getChildLimit(node)) {
            if (ranking.acceptsCost(matchCost + bestCosts[child]) && trie.getLabel(child) !in excludedLetters) {
                val key = prefix + trie.getLabel(child)
                ranking.add(key, matchCost + getWordCost(child))
                rankDescendants(child, key, matchCost, ranking)
            }
        }
    }
}

fun buildLexiconData(costsByKey: Map<String, Int>): LexiconData {
    val layout = buildTrieLayout(costsByKey.keys)
    val wordCosts = layout.keys.map { key -> if (key == null) NO_WORD else costsByKey.getValue(key) }
    return LexiconData(layout.labels, layout.childCounts, packIntegers(wordCosts))
}
