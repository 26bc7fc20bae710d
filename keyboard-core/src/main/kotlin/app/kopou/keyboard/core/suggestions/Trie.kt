package app.kopou.keyboard.core.suggestions

const val ROOT_NODE = 0
const val NO_NODE = -1

/** A tree in flat arrays. Nodes are numbered breadth first, and the children of a node are sorted by label. */
class Trie(private val labels: String, childCounts: PackedIntegers) {
    private val firstChildren = IntArray(labels.length + 1)
    private val parents = IntArray(labels.length)

    init {
        var child = ROOT_NODE + 1
        for (node in labels.indices) {
            firstChildren[node] = child
            repeat(getInteger(childCounts, node)) { parents[child++] = node }
        }
        firstChildren[labels.length] = child
    }

    /** The root is its own parent. */
    fun getParent(node: Int): Int = parents[node]

    fun getLabel(node: Int): Char = labels[node]

    fun getFirstChild(node: Int): Int = firstChildren[node]

    /** Returns the number that follows the last child of [node]. */
    fun getChildLimit(node: Int): Int = firstChildren[node + 1]

    fun findChild(node: Int, labelCode: Int): Int {
        var low = firstChildren[node]
        var high = firstChildren[node + 1] - 1
        while (low <= high) {
            val middle = (low + high) / 2
            val middleCode = labels[middle].code
            if (middleCode == labelCode) return middle
            if (middleCode < labelCode) low = middle + 1 else high = middle - 1
        }
        return NO_NODE
    }

    fun findNode(path: String, startNode: Int = ROOT_NODE): Int {
        var node = startNode
        for (label in path) {
            node = findChild(node, label.code)
            if (node == NO_NODE) break
        }
        return node
    }

    fun getPath(node: Int): String = buildString {
        var ancestor = node
        while (ancestor != ROOT_NODE) {
            append(labels[ancestor])
            ancestor = parents[ancestor]
        }
        reverse()
    }
}
