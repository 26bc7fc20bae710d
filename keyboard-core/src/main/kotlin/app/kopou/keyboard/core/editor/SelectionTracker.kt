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

internal val UNKNOWN_SELECTION: EditorSelection = EditorSelection(NO_OFFSET, NO_OFFSET)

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
    private var currentSelection: EditorSelection = UNKNOWN_SELECTION
    private val pendingReports = ArrayDeque<EditorSelection>()
    private var expectedReport: EditorSelection = UNKNOWN_SELECTION
    private var lastReport: EditorSelection? = null

    /** The lower bound of the selection, or null when it is unknown. */
    val cursorOffset: Int? get() = minOf(currentSelection.start, currentSelection.end).takeIf { it >= 0 }

    /** For a selection that no report has confirmed. Reports of earlier edits can still arrive, so the queue stays. */
    fun assumeSelection(selection: EditorSelection) {
        currentSelection = selection
        expectedReport = selection
        lastReport = null
    }

    /** For a report that no prediction explains. */
    fun adoptReport(reported: EditorSelection) {
        pendingReports.clear()
        currentSelection = reported
        expectedReport = reported
    }

    /** Collapses the selection at [distance] from its lower bound. */
    fun shiftCursor(distance: Int) {
        val offset = cursorOffset?.plus(distance) ?: return
        currentSelection = EditorSelection(offset, offset)
    }

    /** Records the report that the current batch edit will cause. An unchanged selection causes none. */
    fun expectReport(composingLength: Int) {
        val offset = cursorOffset ?: return
        val report = when (composingLength) {
            0 -> EditorSelection(currentSelection.start, currentSelection.end)
            else -> EditorSelection(offset, offset, offset - composingLength, offset)
        }
        if (report == expectedReport) return
        expectedReport = report
        pendingReports.add(report)
        if (pendingReports.size > MAX_PENDING_COUNT) pendingReports.removeAt(0)
    }

    /** Removes [reported] and every earlier prediction from the queue, since editors merge reports. */
    fun consumeReport(reported: EditorSelection): SelectionMatch {
        val index = pendingReports.indexOf(reported)
        val isRepeated = reported == lastReport
        lastReport = reported
        repeat(index + 1) { pendingReports.removeAt(0) }
        return when {
            reported == expectedReport && (index >= 0 || isRepeated) -> SelectionMatch.LATEST
            index == 0 -> SelectionMatch.OLDEST_PENDING
            index > 0 -> SelectionMatch.OTHER_PENDING
            else -> SelectionMatch.NONE
        }
    }
}
