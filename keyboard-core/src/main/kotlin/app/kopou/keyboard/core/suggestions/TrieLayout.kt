package app.kopou.keyboard.core.suggestions

/** One element per trie node. [keys] holds the key that ends at the node, if any. */
class TrieLayout(val labels: String, val childCounts: PackedIntegers, val keys: List<String?>)

/** A node, as the range of sorted keys that share their first [depth] characters. */
private data class KeyRange(val start: Int, val limit: Int, val depth: Int)

private const val ROOT_LABEL = " "

fun buildTrieLayout(distinctKeys: Collection<String>): TrieLayout {
    val sortedKeys = distinctKeys.sorted()
    val ranges = mutableListOf(KeyRange(start = 0, limit = sortedKeys.size, depth = 0))
    val labels = StringBuilder(ROOT_LABEL)
    val childCounts = mutableListOf<Int>()
    val keys = mutableListOf<String?>()
    var node = ROOT_NODE
    while (node < ranges.size) {
        val (start, limit, depth) = ranges[node++]
        val firstChild = ranges.size
        var index = start
        keys.add(if (sortedKeys.getOrNull(index)?.length == depth) sortedKeys[index++] else null)
        while (index < limit) {
            val childStart = index
            val label = sortedKeys[index++][depth]
            while (index < limit && sortedKeys[index][depth] == label) index++
            labels.append(label)
            ranges.add(KeyRange(start = childStart, limit = index, depth = depth + 1))
        }
        childCounts.add(ranges.size - firstChild)
    }
    return TrieLayout(labels.toString(), packIntegers(childCounts), keys)
}
