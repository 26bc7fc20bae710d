package app.kopou.keyboard.core.suggestions

import kotlinx.serialization.Serializable

/** Pairs grouped by previous word. Words are nodes of the Assamese lexicon. */
@Serializable
class WordPairs(
    /** Frequent words come first, so a linear search ends early. */
    val previousNodes: IntArray,
    /** The index of each group's first pair, and then the pair count. */
    val offsets: IntArray,
    val nextNodes: IntArray,
    val costs: PackedIntegers,
)

fun buildNextWordLexicon(wordPairs: WordPairs, trie: Trie, previousKey: String): Lexicon {
    val costsByKey = HashMap<String, Int>()
    val group = wordPairs.previousNodes.indexOf(trie.findNode(previousKey))
    if (group >= 0) {
        for (pair in wordPairs.offsets[group] until wordPairs.offsets[group + 1]) {
            costsByKey[trie.getPath(wordPairs.nextNodes[pair])] = getInteger(wordPairs.costs, pair)
        }
    }
    return Lexicon(buildLexiconData(costsByKey))
}
