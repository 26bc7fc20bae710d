package app.kopou.keyboard.core.scene

import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.session.HoldAction
import app.kopou.keyboard.core.suggestions.Suggestion

/** What a gesture or an accessibility action can ask of the keyboard. */
interface KeyboardCommands {
    fun pressKey(key: Key)

    fun lockShift()

    /** A negative [stepCount] moves the cursor backward. */
    fun moveCursor(stepCount: Int)

    fun showKeyboardPicker()

    fun chooseSuggestion(suggestion: Suggestion)

    fun getHoldActions(suggestion: Suggestion): List<HoldAction>

    fun performHoldAction(action: HoldAction)
}
