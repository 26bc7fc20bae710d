package app.kopou.keyboard.core.editor

private const val JOINED_CONSONANT = "\u09CD\u200D?[ক-হ\u09DC-\u09DFৰৱ]"

/** What is drawn as one unit: an emoji, or a character with its joined consonants and signs. */
private val CLUSTER = Regex("$EMOJI|[\\s\\S](?:$JOINED_CONSONANT|[\\p{M}\u200C\u200D])*")

internal fun getFirstClusterLength(text: String): Int = CLUSTER.find(text)?.value?.length ?: 0

internal fun getLastClusterLength(text: String): Int =
    CLUSTER.findAll(text.takeLast(SCANNED_LENGTH)).lastOrNull()?.value?.length ?: 0

/** Tests whether removing the last [length] units of [text] leaves part of a cluster. */
internal fun splitsCluster(text: String, length: Int): Boolean {
    var wholeLength = 0
    while (wholeLength < minOf(length, text.length)) wholeLength += getLastClusterLength(text.dropLast(wholeLength))
    return wholeLength > length
}
