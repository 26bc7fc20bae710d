package app.kopou.keyboard.core.editor

/**
 * Stands for text that the editor did not return. It is neither a letter nor a space, so no typing rule
 * takes unknown text for a word or for the start of the field.
 */
internal const val UNKNOWN_TEXT = "\uFFFD"

/** Covers the longest preview and the two words before it. */
private const val BEFORE_CURSOR_LENGTH = 640
private const val AFTER_CURSOR_LENGTH = 32

/** A cache that deletions have made shorter than this is read again. */
private const val MIN_CACHED_LENGTH = 96
private const val COMPARED_LENGTH = 48

/** The text around the selection. Reads cross processes, so each part is read once and then kept up to date. */
internal class SurroundingTextCache(private val getConnection: () -> EditorConnection?) {
    private var cachedTextBefore: String? = null
    private var cachedTextAfter: String? = null

    var cachedHasSelection: Boolean? = null
        private set

    val textBefore: String
        get() = cachedTextBefore ?: (readTextBefore() ?: UNKNOWN_TEXT).also { cachedTextBefore = it }

    val textAfter: String
        get() = cachedTextAfter ?: (readTextAfter() ?: UNKNOWN_TEXT).also { cachedTextAfter = it }

    val hasSelection: Boolean
        get() = cachedHasSelection ?: readHasSelection().also { cachedHasSelection = it }

    /** A null [hasSelection] means that it must be read from the editor too. */
    fun invalidate(hasSelection: Boolean? = null) {
        cachedTextBefore = null
        cachedTextAfter = null
        cachedHasSelection = hasSelection
    }

    /** Records the result of an edit, which leaves no selection. */
    fun setTextBefore(text: String) {
        cachedTextBefore = text.takeLast(BEFORE_CURSOR_LENGTH)
        cachedHasSelection = false
    }

    /** A short cache must reach the start of the field. Otherwise it is incomplete, or [cursorOffset] is stale. */
    fun agreesWithOffset(cursorOffset: Int?): Boolean =
        textBefore.length >= MIN_CACHED_LENGTH || textBefore.length == cursorOffset

    fun refillTextBefore(cursorOffset: Int?) {
        if (!agreesWithOffset(cursorOffset)) cachedTextBefore = readTextBefore() ?: textBefore
    }

    /** Compares the last [length] cached units with the editor's. Returns null when the editor returns no text. */
    fun matchesEditor(length: Int = COMPARED_LENGTH): Boolean? {
        val expectedText = cachedTextBefore ?: return false
        return readTextBefore()?.let { it.takeLast(length) == expectedText.takeLast(length) }
    }

    /** Returns the text, at most one cluster, that the editor deleted beyond the last [deletedLength] cached units. */
    fun findExcessDeletion(deletedLength: Int): String {
        val actualText = readTextBefore()?.takeLast(COMPARED_LENGTH)
        // Jetpack Compose returns the previous text until the batch edit ends.
        if (actualText == null || actualText == textBefore.takeLast(COMPARED_LENGTH)) return ""
        val expectedText = textBefore.dropLast(deletedLength)
        val missingLength = (0..getLastClusterLength(expectedText)).find { length ->
            expectedText.dropLast(length).takeLast(COMPARED_LENGTH) == actualText
        }
        return expectedText.takeLast(missingLength ?: 0)
    }

    /** A web editor returns a typed space as U+00A0 while it ends the text. */
    private fun readTextBefore(): String? =
        getConnection()?.getTextBeforeCursor(BEFORE_CURSOR_LENGTH)?.replace('\u00A0', ' ')

    private fun readTextAfter(): String? = getConnection()?.getTextAfterCursor(AFTER_CURSOR_LENGTH)

    private fun readHasSelection(): Boolean = !getConnection()?.getSelectedText().isNullOrEmpty()
}
