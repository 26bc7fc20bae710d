package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.TrackedEditor
import app.kopou.keyboard.core.text.APOSTROPHE
import app.kopou.keyboard.core.text.isLatinLetter
import app.kopou.keyboard.core.transliteration.RuleKind
import app.kopou.keyboard.core.transliteration.Transliterator

const val MAX_BUFFER_LENGTH = 120

/** Punctuation that follows a word without a space. */
private const val TRAILING_PUNCTUATION = ".,?!:;।॥…)]}”’"

/** The word in progress on Phonetic. */
internal data class Composition(
    val buffer: String,
    /** The transliteration of [buffer], which is the editor's composing text. */
    val preview: String,
    val followsConsonant: Boolean,
    /** False after the user has undone an auto-correction of this word. */
    val allowsAutoCorrection: Boolean = true,
)

/** An automatic edit that only the next key can take back. */
private sealed interface ReversibleEdit {
    data object AutoSpace : ReversibleEdit

    class AutoCorrection(val insertedText: String, val composition: Composition) : ReversibleEdit
}

/** Turns typed text and chosen words into edits, and holds the Latin buffer. */
internal class Composer(private val editor: TrackedEditor, private val transliterator: Transliterator) {
    private val signKeys: Set<String> =
        transliterator.rules.filter { it.kind == RuleKind.SIGN }.map { it.latin }.toSet() + APOSTROPHE.toString()
    private var reversibleEdit: ReversibleEdit? = null

    var composition: Composition? = null
        private set

    /** A letter starts or extends the buffer; a sign or an apostrophe only extends it. */
    fun acceptsInBuffer(text: String): Boolean =
        text.length == 1 && (isLatinLetter(text[0]) || (composition != null && text in signKeys))

    fun appendToBuffer(text: String) {
        val current = composition ?: Composition("", "", endsWithConsonant(editor.textBeforeCursor))
        val buffer = current.buffer + text
        showBuffer(current, buffer)
        if (buffer.length >= MAX_BUFFER_LENGTH) commitPreview()
    }

    /** Underlines [consonant] as the text that a conjunct would replace. */
    fun composeConsonant(consonant: String) {
        commitPreview()
        editor.setComposingText(consonant)
    }

    fun insertText(text: String) {
        val replacesAutoSpace = reversibleEdit == ReversibleEdit.AutoSpace && text in TRAILING_PUNCTUATION
        commitPreview()
        val replacement = if (replacesAutoSpace) text else findRewrite(editor.textBeforeCursor, text)
        if (replacement == null || editor.hasSelection) {
            editor.insertText(text)
        } else {
            editor.replaceBeforeCursor(1, replacement)
        }
    }

    fun replaceText(replacedLength: Int, text: String) {
        editor.replaceBeforeCursor(replacedLength, text)
        resetState()
    }

    fun insertAutoSpace() {
        if (startsWithSpace(editor.textAfterCursor)) return
        editor.insertText(" ")
        reversibleEdit = ReversibleEdit.AutoSpace
    }

    /** Commits [word] and a space instead of the preview. */
    fun applyAutoCorrection(word: String) {
        val corrected = composition ?: return
        val insertedText = "$word "
        replaceText(corrected.preview.length, insertedText)
        if (word != corrected.preview) reversibleEdit = ReversibleEdit.AutoCorrection(insertedText, corrected)
    }

    fun deleteBackward() {
        val current = composition
        val lastEdit = reversibleEdit
        resetState()
        when {
            lastEdit is ReversibleEdit.AutoCorrection -> {
                editor.replaceBeforeCursor(lastEdit.insertedText.length, "")
                showBuffer(lastEdit.composition.copy(allowsAutoCorrection = false), lastEdit.composition.buffer)
            }
            current == null -> editor.deleteBackward()
            current.buffer.length == 1 -> editor.deleteComposingText()
            else -> showBuffer(current, current.buffer.dropLast(1))
        }
    }

    /** The preview is already in the field, so inserting it again would double the word. */
    fun commitPreview() {
        editor.finishComposingText()
        resetState()
    }

    fun resetState() {
        composition = null
        reversibleEdit = null
    }

    private fun showBuffer(current: Composition, buffer: String) {
        val preview = transliterator.transliterate(buffer, current.followsConsonant)
        editor.setComposingText(preview)
        composition = current.copy(buffer = buffer, preview = preview)
        reversibleEdit = null
    }
}
