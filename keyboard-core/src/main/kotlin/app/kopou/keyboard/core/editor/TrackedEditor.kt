package app.kopou.keyboard.core.editor

/**
 * The focused field, with the differences between Android's editors hidden. Every edit is relative to the
 * cursor, so a stale offset cannot damage text. Call the editing methods inside [runBatchEdit].
 */
internal class TrackedEditor(private val getConnection: () -> EditorConnection?) {
    private var batchConnection: EditorConnection? = null
    private val cache = SurroundingTextCache { batchConnection ?: getConnection() }
    private val selection = SelectionTracker()
    private var composingText = ""
    private var requiresKeyEvents = false

    /** When false, [composingText] is committed text in the field, and is updated by deleting and inserting. */
    private var usesComposingSpan = true
    private var isKnownToReportLate = false

    private val connection: EditorConnection
        get() = checkNotNull(batchConnection) { "An editing method was called outside runBatchEdit" }

    private val composingSpanLength: Int get() = if (usesComposingSpan) composingText.length else 0

    /** Includes the composing text. */
    val textBeforeCursor: String get() = cache.textBefore
    val textAfterCursor: String get() = cache.textAfter
    val hasSelection: Boolean get() = cache.hasSelection

    /** Null when it is unknown. */
    val cursorOffset: Int? get() = selection.cursorOffset

    fun startInput(initialSelection: EditorSelection, requiresKeyEvents: Boolean) {
        // A span can outlive a restart, and the next edit would replace its text.
        if (!requiresKeyEvents) getConnection()?.finishComposingText()
        this.requiresKeyEvents = requiresKeyEvents
        usesComposingSpan = !requiresKeyEvents
        isKnownToReportLate = false
        invalidateState()
        selection.assumeSelection(initialSelection)
    }

    /** Discards the cached text and selection, for an event whose effect on the field is unknown. */
    fun invalidateState() {
        composingText = ""
        cache.invalidate()
        selection.assumeSelection(UNKNOWN_SELECTION)
    }

    /** Does not run [edit] when there is no connection. */
    fun runBatchEdit(edit: () -> Unit) {
        val currentConnection = getConnection() ?: return
        currentConnection.beginBatchEdit()
        batchConnection = currentConnection
        try {
            edit()
            selection.expectReport(composingSpanLength)
        } finally {
            batchConnection = null
            currentConnection.endBatchEdit()
        }
    }

    fun setComposingText(text: String) {
        if (usesComposingSpan) {
            trackEdit(composingText.length, text) { connection.setComposingText(text) }
        } else {
            replaceCommittedText(composingText.length, text)
        }
        composingText = text
    }

    fun finishComposingText() {
        if (composingSpanLength > 0) connection.finishComposingText()
        composingText = ""
    }

    /** An editor can keep an empty span, so the span is finished after its text is removed. */
    fun deleteComposingText() {
        setComposingText("")
        if (usesComposingSpan) connection.finishComposingText()
    }

    /** Keeps the composing text and replaces the selection. */
    fun insertAtCursor(text: String) {
        finishComposingText()
        trackEdit(0, text) { connection.commitText(text) }
    }

    fun replaceBeforeCursor(length: Int, text: String) {
        if (length == composingSpanLength) {
            trackEdit(length, text) { connection.commitText(text) }
            composingText = ""
        } else {
            finishComposingText()
            replaceCommittedText(length, text)
        }
    }

    fun deleteBeforeCursor() {
        // The read precedes the deletion, because an editor may not apply an edit until its batch ends.
        if (!requiresKeyEvents) cache.refillTextBefore(cursorOffset)
        when {
            hasSelection -> insertAtCursor("")
            // Recipient and one-time-code fields react to the key event when they are empty.
            textBeforeCursor.isEmpty() -> connection.sendDownUpKeyEvents(KEYCODE_DEL)
            textBeforeCursor == UNKNOWN_TEXT -> sendKey(KEYCODE_DEL)
            composingText.isNotEmpty() -> deleteComposingText()
            requiresKeyEvents -> sendKey(KEYCODE_DEL)
            else -> replaceCommittedText(getDeletionLength(textBeforeCursor), "")
        }
    }

    fun performEditorAction(actionId: Int): Unit = connection.performEditorAction(actionId)

    fun sendKey(keyCode: Int) {
        connection.sendDownUpKeyEvents(keyCode)
        invalidateState()
    }

    /** Moves over one cluster. An arrow key is the fallback, since at the edge of a field it moves the focus. */
    fun stepCursor(isForward: Boolean) {
        val text = if (isForward) textAfterCursor else textBeforeCursor
        if (text.isEmpty() && !requiresKeyEvents && !hasSelection) return
        val distance = if (isForward) getFirstClusterLength(text) else -getLastClusterLength(text)
        val offset = cursorOffset?.takeIf(cache::agreesWithOffset)?.plus(distance)?.takeIf { it >= 0 }
        if (offset == null || text == UNKNOWN_TEXT || requiresKeyEvents || hasSelection) {
            sendKey(if (isForward) KEYCODE_DPAD_RIGHT else KEYCODE_DPAD_LEFT)
        } else {
            connection.setSelection(offset, offset)
            selection.shiftCursor(distance)
            cache.invalidate(hasSelection = false)
        }
    }

    /**
     * Tests that the last [length] units before the cursor are the expected ones, and discards the cached text
     * otherwise. An input filter can reject or rewrite text without any report.
     */
    fun verifyTextBeforeCursor(length: Int): Boolean {
        val isIntact = length == composingSpanLength || cache.matchesEditor(length) != false
        if (!isIntact) cache.invalidate()
        return isIntact
    }

    /** Returns true when the user or the app, not the keyboard, moved the cursor or changed the text. */
    fun updateSelection(reported: EditorSelection): Boolean {
        val match = selection.consumeReport(reported)
        val isOwnEdit = when (match) {
            SelectionMatch.LATEST -> true
            SelectionMatch.OLDEST_PENDING -> isKnownToReportLate || verifyLateReport()
            SelectionMatch.OTHER_PENDING -> verifyLateReport()
            SelectionMatch.NONE -> isCursorAfterOwnText(reported)
        }
        if (!isOwnEdit) {
            selection.adoptReport(reported)
            cache.invalidate(reported.isRange)
        } else if (match == SelectionMatch.NONE) {
            selection.adoptReport(reported)
            if (composingSpanLength > 0 && !reported.hasComposingSpan) disableComposingSpan()
        }
        return !isOwnEdit
    }

    private fun verifyLateReport(): Boolean {
        isKnownToReportLate = cache.matchesEditor() != false
        return isKnownToReportLate
    }

    private fun isCursorAfterOwnText(reported: EditorSelection): Boolean = when {
        // Cutting or collapsing a selection leaves the text before it unchanged.
        reported.isRange || cache.cachedHasSelection == true -> false
        composingSpanLength > 0 && reported.hasComposingSpan -> reported.end == reported.composingEnd
        else -> cache.matchesEditor() ?: (reported.end == cursorOffset)
    }

    /** In an editor that drops the span, each new preview would be added to the previous one. */
    private fun disableComposingSpan() {
        usesComposingSpan = false
        getConnection()?.finishComposingText()
    }

    /** Leaves the common prefix untouched, so most replacements only append. */
    private fun replaceCommittedText(length: Int, text: String) {
        val keptLength = textBeforeCursor.takeLast(length).commonPrefixWith(text).length
        val deletedLength = length - keptLength
        val insertedText = text.drop(keptLength)
        trackEdit(deletedLength, insertedText) {
            if (deletedLength > 0) sendDeletion(deletedLength)
            if (insertedText.isNotEmpty() || hasSelection) connection.commitText(insertedText)
        }
    }

    private fun sendDeletion(length: Int) {
        if (requiresKeyEvents) {
            repeat(length) { connection.sendDownUpKeyEvents(KEYCODE_DEL) }
            return
        }
        connection.deleteSurroundingText(length, 0)
        // Some web editors widen a deletion to the whole cluster.
        val missingText = if (splitsCluster(textBeforeCursor, length)) cache.findExcessDeletion(length) else ""
        if (missingText.isNotEmpty()) connection.commitText(missingText)
    }

    private inline fun trackEdit(deletedLength: Int, insertedText: String, sendEdit: () -> Unit) {
        val expectedText = textBeforeCursor.dropLast(deletedLength) + insertedText
        sendEdit()
        cache.setTextBefore(expectedText)
        selection.shiftCursor(insertedText.length - deletedLength)
    }
}
