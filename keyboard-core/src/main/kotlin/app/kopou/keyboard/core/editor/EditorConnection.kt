package app.kopou.keyboard.core.editor

// Values of android.view.KeyEvent.
const val KEYCODE_DPAD_LEFT = 21
const val KEYCODE_DPAD_RIGHT = 22
const val KEYCODE_ENTER = 66
const val KEYCODE_DEL = 67

/**
 * The calls of Android's InputConnection that the keyboard uses. Lengths and offsets count UTF-16 units.
 * A read returns null when the text is unknown, and may return less than was requested.
 */
interface EditorConnection {
    fun beginBatchEdit()

    fun endBatchEdit()

    fun getTextBeforeCursor(length: Int): String?

    fun getTextAfterCursor(length: Int): String?

    fun getSelectedText(): String?

    /** Leaves the cursor after [text]. */
    fun setComposingText(text: String)

    fun finishComposingText()

    /** Leaves the cursor after [text]. */
    fun commitText(text: String)

    fun deleteSurroundingText(beforeLength: Int, afterLength: Int)

    fun setSelection(start: Int, end: Int)

    fun performEditorAction(actionId: Int)

    fun sendDownUpKeyEvents(keyCode: Int)
}
