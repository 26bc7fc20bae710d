package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.TrackedEditor
import app.kopou.keyboard.core.text.APOSTROPHE
import app.kopou.keyboard.core.text.isLatinLetter
import app.kopou.keyboard.core.transliteration.RuleKind
import app.kopou.keyboard.core.transliteration.Transliterator

private const val MAX_BUFFER_LENGTH = 120

/** The word in progress on Phonetic. */
internal data class Composition(
    val buffer: String,
    /** The transliteration of [buffer], which is the editor's composing text. */
    val preview: String,
    val followsConsonant: Boolean,
    /** False after the user has undone an auto-correction of this word. */
    val allowsAutoCorrection: Boolean = true,
)

/** An edit that the keyboard made by itself, and that only the next key can undo or complete. */
private sealed interface AutomaticEdit {
    data object InsertedSpace : AutomaticEdit

    /** A separator follows the chosen word, so its space is inserted only if another word starts. */
    data object DeferredSpace : AutomaticEdit

    class AutoCorrection(val insertedText: String, val composition: Composition) : AutomaticEdit
}

/** Turns typed text and chosen words into edits, and holds the Latin buffer. */
internal class Composer(private val editor: TrackedEditor, private val transliterator: Transliterator) {
    private val signKeys: Set<String> =
        transliterator.rules.filter { it.kind == RuleKind.SIGN }.map { it.latin }.toSet() + APOSTROPHE.toString()
    private var automaticEdit: AutomaticEdit? = null

    var composition: Composition? = null
        private set

    /** A letter starts or extends the buffer; a sign or an apostrophe only extends it. */
    fun acceptsInBuffer(text: String): Boolean =
        text.length == 1 && (isLatinLetter(text[0]) || (composition != null && text in signKeys))

    fun appendToBuffer(text: String) {
        insertDeferredSpace(text)
        val current = composition ?: Composition("", "", endsWithConsonant(editor.textBeforeCursor))
        val buffer = current.buffer + text
        showBuffer(current, buffer)
        if (buffer.length >= MAX_BUFFER_LENGTH) commitPreview()
    }

    /** Underlines [consonant] as the text that a conjunct would replace. */
    fun composeConsonant(consonant: String) {
        insertDeferredSpace(consonant)
        commitPreview()
        editor.setComposingText(consonant)
    }

    fun insertAtCursor(text: String) {
        insertDeferredSpace(text)
        val replacesAutoSpace = automaticEdit == AutomaticEdit.InsertedSpace &&
            (text == " " || isTrailingPunctuation(text, editor.textBeforeCursor))
        commitPreview()
        val replacement = if (replacesAutoSpace) text else findRewrite(editor.textBeforeCursor, text)
        if (replacement == null || editor.hasSelection) {
            editor.insertAtCursor(text)
        } else {
            editor.replaceBeforeCursor(1, replacement)
        }
    }

    fun replaceText(replacedLength: Int, text: String) {
        editor.replaceBeforeCursor(replacedLength, text)
        resetState()
    }

    fun insertAutoSpace() {
        val nextCharacter = editor.textAfterCursor.take(1)
        if (nextCharacter.any(::isSpace) || isTrailingPunctuation(nextCharacter, editor.textBeforeCursor)) {
            automaticEdit = AutomaticEdit.DeferredSpace
        } else {
            editor.insertAtCursor(" ")
            automaticEdit = AutomaticEdit.InsertedSpace
        }
    }

    /** Commits [word] and a space instead of the preview. */
    fun applyAutoCorrection(word: String) {
        val corrected = composition ?: return
        val insertedText = "$word "
        replaceText(corrected.preview.length, insertedText)
        if (word != corrected.preview) automaticEdit = AutomaticEdit.AutoCorrection(insertedText, corrected)
    }

    fun deleteBeforeCursor() {
        val current = composition
        val lastEdit = automaticEdit
        resetState()
        when {
            lastEdit is AutomaticEdit.AutoCorrection -> {
                editor.replaceBeforeCursor(lastEdit.insertedText.length, "")
                showBuffer(lastEdit.composition.copy(allowsAutoCorrection = false), lastEdit.composition.buffer)
            }
            current == null -> editor.deleteBeforeCursor()
            current.buffer.length == 1 -> editor.deleteComposingText()
            else -> showBuffer(current, current.buffer.dropLast(1))
        }
    }

    /** The preview is already in the field, so inserting it again would double the word. */
    fun commitPreview() {
        editor.finishComposingText()
        resetState()
    }

    /** Keeps an automatic space replaceable, since the other mode has other punctuation. */
    fun commitForModeChange() {
        val spaceEdit = automaticEdit.takeUnless { it is AutomaticEdit.AutoCorrection }
        commitPreview()
        automaticEdit = spaceEdit
    }

    fun resetState() {
        composition = null
        automaticEdit = null
    }

    private fun insertDeferredSpace(typedText: String) {
        if (automaticEdit == AutomaticEdit.DeferredSpace && canStartWord(typedText)) editor.insertAtCursor(" ")
    }

    private fun showBuffer(current: Composition, buffer: String) {
        val preview = transliterator.transliterate(buffer, current.followsConsonant)
        editor.setComposingText(preview)
        composition = current.copy(buffer = buffer, preview = preview)
        automaticEdit = null
    }
}
