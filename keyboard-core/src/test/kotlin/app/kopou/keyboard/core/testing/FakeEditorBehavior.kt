package app.kopou.keyboard.core.testing

/** How a [FakeEditor] reports the keyboard's own edits. It always reports a change by the user or the app. */
enum class SelectionCallbacks {
    IMMEDIATE,

    /** Every report arrives, in order, several edits late. */
    LATE,

    /** Only the last of several reports arrives. */
    MERGED,
    ABSENT,
}

data class FakeEditorBehavior(
    val callbacks: SelectionCallbacks = SelectionCallbacks.IMMEDIATE,
    val returnsNullReads: Boolean = false,
    val maxReadLength: Int = Int.MAX_VALUE,
    /** Extends deleteSurroundingText to the start of the cluster. */
    val widensDeletions: Boolean = false,
    /** Keeps the text and removes the composing span after each edit. */
    val dropsComposingSpan: Boolean = false,
    /** Rejects an insertion beyond this length, as an input filter does. */
    val maxTextLength: Int = Int.MAX_VALUE,
    /** A read inside a batch edit returns the text from before the batch, as in Jetpack Compose. */
    val defersBatchEdits: Boolean = false,
)
