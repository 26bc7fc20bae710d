package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.editor.EditorConnection
import app.kopou.keyboard.core.editor.EditorSelection
import app.kopou.keyboard.core.editor.FieldInfo
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.editor.KEYCODE_DEL
import app.kopou.keyboard.core.editor.KEYCODE_DPAD_LEFT
import app.kopou.keyboard.core.editor.KEYCODE_DPAD_RIGHT
import app.kopou.keyboard.core.editor.NO_OFFSET
import app.kopou.keyboard.core.editor.getFirstClusterLength
import app.kopou.keyboard.core.editor.getLastClusterLength

const val MULTILINE_TEXT = InputTypes.TEXT or InputTypes.FLAG_MULTI_LINE
const val SENTENCE_TEXT = InputTypes.TEXT or InputTypes.FLAG_CAP_SENTENCES

private const val CURSOR = "|"
private const val DELAYED_REPORT_COUNT = 3

/** A text field that follows InputConnection's contract. In [initialText], one `|` is the cursor and two select. */
class FakeEditor(initialText: String = "", private val behavior: FakeEditorBehavior = FakeEditorBehavior()) :
    EditorConnection {
    private class Span(val start: Int, val end: Int)

    private class TextParts(val before: String, val selected: String, val after: String)

    var text = initialText.replace(CURSOR, "")
        private set

    private var selectionStart = initialText.substringBefore(CURSOR).length
    private var selectionEnd = text.length - initialText.substringAfterLast(CURSOR, "").length
    private var composingSpan: Span? = null
    private var lastSelection = selection
    private val delayedReports = ArrayDeque<EditorSelection>()
    private var partsBeforeBatch: TextParts? = null

    private val readableParts
        get() = partsBeforeBatch
            ?: TextParts(
                text.take(selectionStart),
                text.substring(selectionStart, selectionEnd),
                text.drop(selectionEnd),
            )

    /** Stands for onUpdateSelection. */
    var onSelectionUpdate: (EditorSelection) -> Unit = {}

    val performedActionIds = mutableListOf<Int>()
    val sentKeyCodes = mutableListOf<Int>()

    var readCount = 0
        private set

    var batchDepth = 0
        private set

    val selection: EditorSelection
        get() = EditorSelection(
            selectionStart,
            selectionEnd,
            composingSpan?.start ?: NO_OFFSET,
            composingSpan?.end ?: NO_OFFSET,
        )

    /** The underlined text. */
    val composingText get() = composingSpan?.let { text.substring(it.start, it.end) }.orEmpty()

    /** The text in the notation of `initialText`. */
    val textWithCursor: String
        get() {
            val selectedText = text.substring(selectionStart, selectionEnd)
            val marker = if (selectedText.isEmpty()) CURSOR else CURSOR + selectedText + CURSOR
            return text.replaceRange(selectionStart, selectionEnd, marker)
        }

    fun createFieldInfo(inputType: Int = MULTILINE_TEXT, imeOptions: Int = 0) =
        FieldInfo(inputType, imeOptions, initialSelectionStart = selectionStart, initialSelectionEnd = selectionEnd)

    /** The user moves the cursor or selects. As on Android, the composing span stays. */
    fun moveCursor(start: Int, end: Int = start) = applyExternalChange {
        require(start in 0..end && end <= text.length) { "Selection $start..$end is outside 0..${text.length}" }
        select(start, end)
    }

    /** The app empties its field, as after sending a message. */
    fun clearText() = applyExternalChange {
        text = ""
        composingSpan = null
        select(0)
    }

    fun deliverDelayedReports() {
        while (delayedReports.isNotEmpty()) onSelectionUpdate(delayedReports.removeAt(0))
    }

    override fun beginBatchEdit() {
        if (behavior.defersBatchEdits) partsBeforeBatch = readableParts
        batchDepth++
    }

    override fun endBatchEdit() {
        check(batchDepth > 0) { "endBatchEdit was called without beginBatchEdit" }
        batchDepth--
        if (batchDepth > 0) return
        partsBeforeBatch = null
        reportOwnEdit()
    }

    override fun getTextBeforeCursor(length: Int) =
        readText(readableParts.before.takeLast(minOf(length, behavior.maxReadLength)))

    override fun getTextAfterCursor(length: Int) =
        readText(readableParts.after.take(minOf(length, behavior.maxReadLength)))

    override fun getSelectedText() = readText(readableParts.selected)?.ifEmpty { null }

    override fun setComposingText(text: String) = applyEdit {
        composingSpan = replaceActiveText(text).takeIf { it.end > it.start }
    }

    override fun finishComposingText() = applyEdit { composingSpan = null }

    override fun commitText(text: String) = applyEdit { replaceActiveText(text) }

    override fun deleteSurroundingText(beforeLength: Int, afterLength: Int) = applyEdit {
        check(composingSpan == null) { "Editors disagree on deleteSurroundingText around a composing span" }
        val requestedStart = maxOf(0, selectionStart - beforeLength)
        val start = if (behavior.widensDeletions) findClusterStart(requestedStart) else requestedStart
        val selectedText = text.substring(selectionStart, selectionEnd)
        text = text.take(start) + selectedText + text.drop(selectionEnd + afterLength)
        select(start, start + selectedText.length)
    }

    override fun setSelection(start: Int, end: Int) = applyEdit {
        if (start >= 0 && end <= text.length) select(start, end)
    }

    override fun performEditorAction(actionId: Int) {
        performedActionIds.add(actionId)
    }

    override fun sendDownUpKeyEvents(keyCode: Int) = applyEdit {
        sentKeyCodes.add(keyCode)
        // With a selection, a key acts on the selection alone.
        val textBefore = if (selection.isRange) "" else text.take(selectionStart)
        val textAfter = if (selection.isRange) "" else text.drop(selectionEnd)
        when (keyCode) {
            KEYCODE_DPAD_LEFT -> select(selectionStart - getLastClusterLength(textBefore))
            KEYCODE_DPAD_RIGHT -> select(selectionEnd + getFirstClusterLength(textAfter))
            KEYCODE_DEL -> {
                if (textBefore.isNotEmpty()) selectionStart = text.offsetByCodePoints(selectionStart, -1)
                replaceActiveText("")
            }
        }
    }

    private fun readText(result: String): String? {
        readCount++
        return result.takeUnless { behavior.returnsNullReads }
    }

    private fun select(start: Int, end: Int = start) {
        selectionStart = start
        selectionEnd = end
    }

    private fun findClusterStart(offset: Int): Int {
        var start = selectionStart
        while (start > offset) start -= getLastClusterLength(text.take(start))
        return start
    }

    /** Replaces the composing text, or else the selection, and returns the span of the inserted text. */
    private fun replaceActiveText(replacement: String): Span {
        val span = composingSpan ?: Span(selectionStart, selectionEnd)
        val acceptedText = replacement.take(behavior.maxTextLength - (text.length - (span.end - span.start)))
        text = text.replaceRange(span.start, span.end, acceptedText)
        composingSpan = null
        select(span.start + acceptedText.length)
        return Span(span.start, selectionEnd)
    }

    private fun applyEdit(edit: () -> Unit) {
        beginBatchEdit()
        edit()
        endBatchEdit()
    }

    private fun applyExternalChange(change: () -> Unit) {
        if (behavior.callbacks == SelectionCallbacks.LATE) deliverDelayedReports()
        change()
        if (selection == lastSelection) return
        lastSelection = selection
        delayedReports.clear()
        onSelectionUpdate(selection)
    }

    private fun reportOwnEdit() {
        if (behavior.dropsComposingSpan) composingSpan = null
        if (selection == lastSelection) return
        lastSelection = selection
        delayedReports.add(selection)
        val isDue = delayedReports.size > DELAYED_REPORT_COUNT
        when (behavior.callbacks) {
            SelectionCallbacks.IMMEDIATE -> deliverDelayedReports()
            SelectionCallbacks.LATE -> if (isDue) onSelectionUpdate(delayedReports.removeAt(0))
            SelectionCallbacks.MERGED -> if (isDue) {
                delayedReports.clear()
                onSelectionUpdate(selection)
            }
            SelectionCallbacks.ABSENT -> delayedReports.clear()
        }
    }
}
