package app.kopou.keyboard.core.suggestions

const val ROOT_NODE = 0
const val NO_NODE = -1

/** A tree in flat arrays. Nodes are numbered breadth first, and the children of a node are sorted by label. */
class Trie(private val labels: String, childCounts: IntArray) {
    private val firstChildren = IntArray(childCounts.size + 1)

    init {
        firstChildren[ROOT_NODE] = ROOT_NODE + 1
        for (node in childCounts.indices) {
            firstChildren[node + 1] = firstChildren[node] + childCounts[node]
        }
    }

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

    fun getPath(node: Int): String = if (node == ROOT_NODE) "" else getPath(findParent(node)) + labels[node]

    private fun findParent(node: Int): Int {
        var low = ROOT_NODE
        var high = node
        while (low < high) {
            val middle = (low + high) / 2
            if (getChildLimit(middle) <= node) low = middle + 1 else high = middle
        }
        return low
    }
}

/** [paths] holds the concatenated labels from the root to each node. */
class TrieLayout(val labels: String, val childCounts: IntArray, val paths: List<String>)

fun buildTrieLayout(keys: Collection<String>): TrieLayout {
    val childCountsByPath = hashMapOf("" to 0)
    val pathsByDepth = mutableListOf(mutableListOf(""))
    fun addPath(path: String) {
        if (path in childCountsByPath) return
        val parentPath = path.dropLast(1)
        addPath(parentPath)
        childCountsByPath[parentPath] = childCountsByPath.getValue(parentPath) + 1
        childCountsByPath[path] = 0
        if (path.length == pathsByDepth.size) pathsByDepth.add(mutableListOf())
        pathsByDepth[path.length].add(path)
    }
    keys.sorted().forEach(::addPath)
    val paths = pathsByDepth.flatten()
    return TrieLayout(
        labels = String(CharArray(paths.size) { paths[it].lastOrNull() ?: ' ' }),
        childCounts = IntArray(paths.size) { childCountsByPath.getValue(paths[it]) },
        paths = paths,
    )
}
