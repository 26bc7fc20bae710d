package app.kopou.keyboard.core.editor

/** Selects the keys: EMAIL adds `@`, URI adds `/`, and a keypad replaces the letters. */
enum class FieldKind(val isKeypad: Boolean = false) {
    TEXT,
    EMAIL,
    URI,
    NUMBER(isKeypad = true),
    PHONE(isKeypad = true),
    DATE_TIME(isKeypad = true),
}

enum class Capitalization { NONE, CHARACTERS, WORDS, SENTENCES }

/** Selects the icon of the enter key. [imeActionId] is the EditorInfo.IME_ACTION value. */
enum class EnterAction(val imeActionId: Int? = null) {
    NEWLINE,
    GO(2),
    SEARCH(3),
    SEND(4),
    NEXT(5),
    DONE(6),
    PREVIOUS(7),

    /** An action that the app defines with its own label and ID. */
    CUSTOM,
}

private val EMAIL_VARIATIONS = setOf(InputTypes.EMAIL, InputTypes.WEB_EMAIL)
private val PASSWORD_VARIATIONS =
    setOf(InputTypes.PASSWORD, InputTypes.VISIBLE_PASSWORD, InputTypes.WEB_PASSWORD, InputTypes.NUMBER_PASSWORD)

/** What the keyboard may do in a field. */
class FieldPolicy(private val info: FieldInfo) {
    private val inputClass: Int = info.inputType and InputTypes.CLASS_MASK
    private val variation: Int = info.inputType and InputTypes.CLASS_AND_VARIATION_MASK

    val kind: FieldKind = when {
        inputClass == InputTypes.NUMBER -> FieldKind.NUMBER
        inputClass == InputTypes.PHONE -> FieldKind.PHONE
        inputClass == InputTypes.DATE_TIME -> FieldKind.DATE_TIME
        variation in EMAIL_VARIATIONS -> FieldKind.EMAIL
        variation == InputTypes.URI -> FieldKind.URI
        else -> FieldKind.TEXT
    }

    val isPassword: Boolean = variation in PASSWORD_VARIATIONS

    /** A TYPE_NULL editor, such as a terminal, has no composing span and takes enter and delete as key events. */
    val requiresKeyEvents: Boolean = info.inputType == InputTypes.NULL

    val startsInEnglish: Boolean =
        kind != FieldKind.TEXT || isPassword || requiresKeyEvents || hasImeFlag(ImeOptions.FLAG_FORCE_ASCII)

    val allowsSuggestions: Boolean = !kind.isKeypad &&
        !isPassword &&
        !requiresKeyEvents &&
        !hasInputFlag(InputTypes.TEXT, InputTypes.FLAG_NO_SUGGESTIONS)

    /** When false, nothing may be written to the store. */
    val allowsLearning: Boolean = !isPassword && !hasImeFlag(ImeOptions.FLAG_NO_PERSONALIZED_LEARNING)
    val allowsKeyPreview: Boolean = !isPassword
    val allowsAutoSpace: Boolean = kind == FieldKind.TEXT

    val capitalization: Capitalization = when {
        kind != FieldKind.TEXT || isPassword -> Capitalization.NONE
        hasInputFlag(InputTypes.TEXT, InputTypes.FLAG_CAP_CHARACTERS) -> Capitalization.CHARACTERS
        hasInputFlag(InputTypes.TEXT, InputTypes.FLAG_CAP_WORDS) -> Capitalization.WORDS
        hasInputFlag(InputTypes.TEXT, InputTypes.FLAG_CAP_SENTENCES) -> Capitalization.SENTENCES
        else -> Capitalization.NONE
    }

    /** The ID that enter passes to performEditorAction, or null when enter performs no action. */
    val editorActionId: Int? = when {
        requiresKeyEvents || hasImeFlag(ImeOptions.FLAG_NO_ENTER_ACTION) -> null
        info.actionLabel != null -> info.actionId
        else -> findEnterAction(info.imeOptions and ImeOptions.ACTION_MASK)?.imeActionId
    }

    val enterAction: EnterAction =
        if (editorActionId == null) EnterAction.NEWLINE else findEnterAction(editorActionId) ?: EnterAction.CUSTOM

    /** Without an action, enter inserts a newline when this is true and sends the key event otherwise. */
    val acceptsNewline: Boolean = !requiresKeyEvents &&
        (hasImeFlag(ImeOptions.FLAG_NO_ENTER_ACTION) || hasInputFlag(InputTypes.TEXT, InputTypes.FLAG_MULTI_LINE))

    /** The same bit has a different meaning in each input class. */
    private fun hasInputFlag(flagClass: Int, flag: Int): Boolean =
        inputClass == flagClass && (info.inputType and flag) != 0

    private fun hasImeFlag(flag: Int): Boolean = (info.imeOptions and flag) != 0

    private fun findEnterAction(actionId: Int): EnterAction? = EnterAction.entries.find { it.imeActionId == actionId }
}
