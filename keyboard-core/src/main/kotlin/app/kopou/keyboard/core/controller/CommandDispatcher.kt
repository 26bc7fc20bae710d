package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.scene.KeyboardCommands
import app.kopou.keyboard.core.session.HoldAction
import app.kopou.keyboard.core.session.KeyboardSession
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.text.APOSTROPHE

/** The page that the page keys have chosen. Shift and the field refine it. */
internal enum class OpenPage { LETTERS, SYMBOLS, MORE_SYMBOLS, EMOJI }

/** Routes each command to the session, the host or the page state, and then calls [onChanged]. */
internal class CommandDispatcher(
    private val session: KeyboardSession,
    private val host: KeyboardHost,
    private val wordActions: WordActions,
    private val onChanged: () -> Unit,
) : KeyboardCommands {
    private var hasTypedOnPage = false

    var page: OpenPage = OpenPage.LETTERS
        set(value) {
            field = value
            hasTypedOnPage = false
        }

    override fun pressKey(key: Key): Unit = runCommand {
        if (key.text.isNotEmpty()) hasTypedOnPage = true
        when (key.action) {
            KeyAction.TEXT -> typeText(key.text)
            KeyAction.LITERAL -> session.typeLiteral(key.text)
            KeyAction.SHIFT -> session.pressShift()
            KeyAction.BACKSPACE -> session.pressBackspace()
            KeyAction.SPACE -> typeSpace()
            KeyAction.ENTER -> session.pressEnter()
            KeyAction.MODE -> session.toggleMode()
            KeyAction.GLOBE -> switchKeyboard()
            KeyAction.LETTERS -> page = OpenPage.LETTERS
            KeyAction.SYMBOLS -> page = OpenPage.SYMBOLS
            KeyAction.MORE_SYMBOLS -> page = OpenPage.MORE_SYMBOLS
            KeyAction.EMOJI -> page = OpenPage.EMOJI
        }
    }

    override fun lockShift(): Unit = runCommand(session::lockShift)

    override fun moveCursor(stepCount: Int): Unit = runCommand { session.moveCursor(stepCount) }

    override fun showKeyboardPicker(): Unit = runCommand {
        session.commitComposition()
        host.showKeyboardPicker()
    }

    override fun chooseSuggestion(suggestion: Suggestion): Unit = runCommand { session.chooseSuggestion(suggestion) }

    override fun getHoldActions(suggestion: Suggestion): List<HoldAction> = session.getHoldActions(suggestion)

    override fun performHoldAction(action: HoldAction): Unit = wordActions.performAction(action)

    /** An apostrophe or a scheme sign is part of a word, so letters come next. */
    private fun typeText(text: String) {
        session.pressKey(text)
        if (text == "$APOSTROPHE" || session.composing.isNotEmpty()) page = OpenPage.LETTERS
    }

    /** A space after a symbol or a number starts the next word. */
    private fun typeSpace() {
        session.pressSpace()
        if (hasTypedOnPage && page != OpenPage.EMOJI) page = OpenPage.LETTERS
    }

    private fun switchKeyboard() {
        session.commitComposition()
        if (!host.switchToNextKeyboard()) host.showKeyboardPicker()
    }

    private fun runCommand(command: () -> Unit) {
        wordActions.clearNotice()
        command()
        onChanged()
    }
}
