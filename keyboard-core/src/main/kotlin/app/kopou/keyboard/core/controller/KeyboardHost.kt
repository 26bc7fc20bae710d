package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.editor.EditorConnection
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script

/** The Android service and its view. Every call arrives on the main thread. */
interface KeyboardHost {
    /** Wraps `currentInputConnection`. */
    fun getEditorConnection(): EditorConnection?

    /** `View.invalidate`. */
    fun invalidateView()

    /** `ExploreByTouchHelper.invalidateRoot`. */
    fun invalidateAccessibilityNodes()

    /** `View.requestLayout`: the result of [KeyboardController.measureHeight] has changed. */
    fun requestLayout()

    /** Returns false when there is no other keyboard to switch to. */
    fun switchToNextKeyboard(): Boolean

    fun showKeyboardPicker()

    /** Speaks [text] when a screen reader is on. It is never typed text. */
    fun announceText(text: String)

    /** Is called when the keyboard opens on a field, and when the mode changes. */
    fun reportActiveKeyboard(layout: LayoutId, mode: Script)
}
