package app.kopou.keyboard.core.editor

/** Android's value for an unknown selection and for an absent composing span. */
const val NO_OFFSET = -1

/** Bounds the queue for an editor that never reports. */
private const val MAX_PENDING_COUNT = 64

/** The new selection and the composing span, as onUpdateSelection reports them. [start] can exceed [end]. */
data class EditorSelection(
    val start: Int,
    val end: Int,
    val composingStart: Int = NO_OFFSET,
    val composingEnd: Int = NO_OFFSET,
) {
    val isRange: Boolean get() = start != end
    val hasComposingSpan: Boolean get() = composingStart != composingEnd
}

internal val UNKNOWN_SELECTION = EditorSelection(NO_OFFSET, NO_OFFSET)

internal enum class SelectionMatch {
    /** The result of the keyboard's latest edit. */
    LATEST,

    /** The result of the oldest unreported edit, or a cursor move to the same offset. */
    OLDEST_PENDING,

    /** The result of another unreported edit, or a cursor move to the same offset. */
    OTHER_PENDING,
    NONE,
}

/** Predicts the selection after each edit, so that a report can be attributed to the keyboard. */
internal class SelectionTracker {
    private val pendingSelections = ArrayDeque<EditorSelection>()
    private var expectedSelection: EditorSelection = UNKNOWN_SELECTION
    private var lastReportedSelection: EditorSelection? = null

    /** The lower bound of the selection, or null when it is unknown. */
    var cursorOffset: Int? = null
        private set

    /** An initial selection can be stale, so a report that repeats it still matches nothing. */
    fun startInput(initialSelection: EditorSelection) {
        resetSelection(initialSelection)
        lastReportedSelection = null
    }

    fun resetSelection(selection: EditorSelection) {
        pendingSelections.clear()
        expectedSelection = selection
        cursorOffset = minOf(selection.start, selection.end).takeIf { it >= 0 }
    }

    fun shiftCursor(distance: Int) {
        cursorOffset = cursorOffset?.plus(distance)?.takeIf { it >= 0 }
    }

    /** Records the report that the current batch edit will cause. An unchanged selection causes none. */
    fun expectReport(composingLength: Int) {
        val offset = cursorOffset ?: return
        val selection = when (composingLength) {
            0 -> EditorSelection(offset, offset)
            else -> EditorSelection(offset, offset, offset - composingLength, offset)
        }
        if (selection == expectedSelection) return
        expectedSelection = selection
        pendingSelections.add(selection)
        if (pendingSelections.size > MAX_PENDING_COUNT) pendingSelections.removeAt(0)
    }

    /** Removes [reported] and every earlier selection from the queue, since editors merge reports. */
    fun consumeReport(reported: EditorSelection): SelectionMatch {
        val index = pendingSelections.indexOf(reported)
        val isRepeated = reported == lastReportedSelection
        lastReportedSelection = reported
        repeat(index + 1) { pendingSelections.removeAt(0) }
        return when {
            reported == expectedSelection && (index >= 0 || isRepeated) -> SelectionMatch.LATEST
            index == 0 -> SelectionMatch.OLDEST_PENDING
            index > 0 -> SelectionMatch.OTHER_PENDING
            else -> SelectionMatch.NONE
        }
    }
}
