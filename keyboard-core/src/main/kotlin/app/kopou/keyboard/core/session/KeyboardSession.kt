package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.Capitalization
import app.kopou.keyboard.core.editor.EditorConnection
import app.kopou.keyboard.core.editor.EditorSelection
import app.kopou.keyboard.core.editor.FieldInfo
import app.kopou.keyboard.core.editor.FieldPolicy
import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.editor.KEYCODE_ENTER
import app.kopou.keyboard.core.editor.TrackedEditor
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind
import app.kopou.keyboard.core.text.isConsonant
import app.kopou.keyboard.core.text.isLatinLetter
import app.kopou.keyboard.core.transliteration.Transliterator
import kotlin.math.abs

/**
 * The typing state of one keyboard: mode, shift, buffer and strip. Call it on the main thread, and read its
 * properties again after each call.
 */
class KeyboardSession(
    val layout: LayoutId,
    transliterator: Transliterator,
    getConnection: () -> EditorConnection?,
    settings: Settings = Settings(),
    suggester: Suggester? = null,
    private val onUserWordChosen: (word: String) -> Unit = {},
) {
    private val editor = TrackedEditor(getConnection)
    private val composer = Composer(editor, transliterator)
    private var cachedStrip: Strip? = null
    private var toggledMode: Script? = null

    /** Null while auto-capitalization decides. */
    private var manualShift: ShiftMode? = null

    var settings: Settings = settings
        set(value) {
            if (value == field) return
            field = value
            refreshSuggestions()
        }

    /** Null until the dictionary has loaded. */
    var suggester: Suggester? = suggester
        set(value) {
            field = value
            refreshSuggestions()
        }

    var policy: FieldPolicy = FieldPolicy(FieldInfo(InputTypes.TEXT))
        private set

    val mode: Script get() = toggledMode ?: if (policy.startsInEnglish) Script.ENGLISH else settings.defaultMode

    /** Is computed on access, so that a hidden keyboard reads nothing from the editor. */
    val shift: ShiftMode get() = manualShift ?: if (needsAutoCapital()) ShiftMode.ONCE else ShiftMode.OFF

    /** The Latin buffer. */
    val composing: String get() = composer.composition?.buffer.orEmpty()
    val suggestions: List<Suggestion> get() = getStrip().suggestions

    private val showsSuggestions: Boolean get() = settings.suggestions && policy.allowsSuggestions

    /**
     * For onStartInput. A restart keeps the mode, unless the field has become one of another kind. It also keeps
     * shift, unless the cursor has moved.
     */
    fun startInput(field: FieldInfo, isRestart: Boolean = false) {
        if (isRestart) editor.runBatchEdit(composer::commitPreview)
        val newPolicy = FieldPolicy(field)
        if (!isRestart || newPolicy.kind != policy.kind || newPolicy.startsInEnglish != policy.startsInEnglish) {
            toggledMode = null
            manualShift = null
        }
        if (field.initialSelectionEnd != editor.cursorOffset) releaseShift()
        policy = newPolicy
        composer.resetState()
        val initialSelection = EditorSelection(field.initialSelectionStart, field.initialSelectionEnd)
        editor.startInput(initialSelection, policy.requiresKeyEvents)
        refreshSuggestions()
    }

    /** For onFinishInput. Commits, and discards the text that was cached from the field. */
    fun finishInput() {
        commitComposition()
        composer.resetState()
        editor.invalidateState()
        cachedStrip = EMPTY_STRIP
    }

    /** For globe, hiding the keyboard and rotation. A repeated call changes nothing. */
    fun commitComposition(): Unit = runEdit { composer.commitPreview() }

    /** Call before passing a hardware key event on to the editor. */
    fun handleHardwareKey(): Unit = finishInput()

    /** For onUpdateSelection. */
    fun updateSelection(selection: EditorSelection) {
        val isExternalChange = editor.updateSelection(selection)
        if (isExternalChange) commitComposition()
    }

    /** Returns the text that [pressKey] types for [key] in the current mode and shift state. */
    fun getKeyOutput(key: String): String = when {
        key.length == 1 && isLatinLetter(key[0]) && shift != ShiftMode.OFF -> key.uppercase()
        else -> convertKey(key, mode, settings.digitScript)
    }

    /** Types a character key. "." is the full-stop key, and "0" to "9" are the digit keys. */
    fun pressKey(key: String): Unit = typeLiteral(getKeyOutput(key))

    /** Types [text] with no conversion of letter case, digits or the full stop, as for a popup cell or an emoji. */
    fun typeLiteral(text: String): Unit = runEdit {
        val isPhonetic = mode == Script.ASSAMESE && layout == LayoutId.PHONETIC
        when {
            isPhonetic && composer.acceptsInBuffer(text) -> composer.appendToBuffer(text)
            showsSuggestions && text.length == 1 && isConsonant(text[0]) -> composer.composeConsonant(text)
            else -> composer.insertAtCursor(text)
        }
    }

    fun pressSpace(): Unit = runEdit {
        val correction = if (settings.autoCorrectAs) suggestions.find { it.isAutoCorrection } else null
        if (correction == null) composer.insertAtCursor(" ") else composer.applyAutoCorrection(correction.text)
    }

    fun pressBackspace(): Unit = runEdit { composer.deleteBeforeCursor() }

    fun pressEnter() {
        // A separate batch edit, so that the app has seen the finished word when it handles the action.
        commitComposition()
        val actionId = policy.editorActionId
        runEdit {
            when {
                actionId != null -> editor.performEditorAction(actionId)
                policy.acceptsNewline -> composer.insertAtCursor("\n")
                else -> editor.sendKey(KEYCODE_ENTER)
            }
        }
    }

    fun pressShift() {
        manualShift = if (shift == ShiftMode.OFF) ShiftMode.ONCE else ShiftMode.OFF
    }

    /** For the second tap of a double tap. */
    fun lockShift() {
        manualShift = ShiftMode.LOCK
    }

    /** A keypad stays in En, since its field accepts only ASCII digits. */
    fun toggleMode() {
        if (policy.kind.isKeypad) return
        editor.runBatchEdit(composer::commitForModeChange)
        toggledMode = if (mode == Script.ASSAMESE) Script.ENGLISH else Script.ASSAMESE
        manualShift = ShiftMode.OFF
        refreshSuggestions()
    }

    /** Moves the cursor by whole clusters; a negative [stepCount] moves it backward. */
    fun moveCursor(stepCount: Int) {
        commitComposition()
        // Each step reads the editor, which may not apply the previous step before its batch edit ends.
        repeat(abs(stepCount)) { runEdit { editor.stepCursor(isForward = stepCount > 0) } }
    }

    /** Ignores a [suggestion] that has left the strip since it was drawn. */
    fun chooseSuggestion(suggestion: Suggestion) {
        val strip = getStrip()
        if (suggestion !in strip.suggestions) return
        runEdit {
            if (editor.verifyTextBeforeCursor(strip.replacedLength)) {
                applySuggestion(suggestion, strip.replacedLength)
            } else {
                composer.commitPreview()
            }
        }
    }

    fun getHoldActions(suggestion: Suggestion): List<HoldAction> =
        if (policy.allowsLearning) buildHoldActions(suggestion, composer.composition) else emptyList()

    /** Makes the next read of [suggestions] ask the suggester again. */
    fun refreshSuggestions() {
        cachedStrip = null
    }

    private fun applySuggestion(suggestion: Suggestion, replacedLength: Int) {
        composer.replaceText(replacedLength, suggestion.text)
        if (suggestion.kind != SuggestionKind.CONJUNCT && policy.allowsAutoSpace) composer.insertAutoSpace()
        if (suggestion.kind == SuggestionKind.USER && policy.allowsLearning) onUserWordChosen(suggestion.text)
    }

    private fun runEdit(edit: () -> Unit): Unit = editor.runBatchEdit {
        edit()
        releaseShift()
        refreshSuggestions()
    }

    private fun releaseShift() {
        if (manualShift != ShiftMode.LOCK) manualShift = null
    }

    private fun needsAutoCapital(): Boolean = mode == Script.ENGLISH &&
        settings.autoCapEn &&
        policy.capitalization != Capitalization.NONE &&
        shouldCapitalize(editor.textBeforeCursor, policy.capitalization)

    private fun getStrip(): Strip = cachedStrip ?: computeStrip().also { cachedStrip = it }

    private fun computeStrip(): Strip {
        if (!showsSuggestions || editor.hasSelection) return EMPTY_STRIP
        val context = StripContext(
            layout = layout,
            mode = mode,
            composition = composer.composition,
            textBeforeCursor = editor.textBeforeCursor,
            textAfterCursor = editor.textAfterCursor,
            autoCorrect = settings.autoCorrectAs,
        )
        return buildStrip(context, suggester)
    }
}
