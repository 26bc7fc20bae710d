package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.suggestions.PhoneticQuery
import app.kopou.keyboard.core.suggestions.STRIP_SLOT_COUNT
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.suggestions.Suggestion
import app.kopou.keyboard.core.suggestions.SuggestionKind
import app.kopou.keyboard.core.text.detectScript
import app.kopou.keyboard.core.text.isConsonant
import app.kopou.keyboard.core.text.normalizeText

/** A chosen suggestion replaces the [replacedLength] UTF-16 units before the cursor. */
internal class Strip(val suggestions: List<Suggestion>, val replacedLength: Int)

internal val EMPTY_STRIP: Strip = Strip(emptyList(), 0)

internal class StripContext(
    val layout: LayoutId,
    val mode: Script,
    val composition: Composition?,
    /** Includes the preview. */
    val textBeforeCursor: String,
    val textAfterCursor: String,
    val autoCorrect: Boolean,
)

internal fun buildStrip(context: StripContext, suggester: Suggester?): Strip {
    if (context.composition != null) return buildPhoneticStrip(context, context.composition, suggester)
    val word = getTrailingWord(context.textBeforeCursor)
    return when {
        suggester == null -> EMPTY_STRIP
        word.isEmpty() -> buildNextWordStrip(context, suggester)
        detectScript(word) != context.mode -> EMPTY_STRIP
        context.mode == Script.ENGLISH -> buildCompletionStrip(context, word, suggester)
        context.layout == LayoutId.PHONETIC -> EMPTY_STRIP
        else -> buildConjunctStrip(word, suggester) ?: buildCompletionStrip(context, word, suggester)
    }
}

private fun buildPhoneticStrip(context: StripContext, composition: Composition, suggester: Suggester?): Strip {
    val (buffer, preview) = composition
    val literal = Suggestion(buffer, SuggestionKind.LITERAL)
    val committedText = context.textBeforeCursor.dropLast(preview.length)
    val touchesWord = getTrailingWord(committedText).isNotEmpty() || startsWithWord(context.textAfterCursor)
    if (suggester == null || touchesWord) return Strip(listOf(literal), preview.length)
    val autoCorrect = context.autoCorrect && composition.allowsAutoCorrection
    val words = suggester.suggestPhonetic(PhoneticQuery(buffer, preview, findPreviousWord(committedText), autoCorrect))
    return Strip(words.take(STRIP_SLOT_COUNT - 1) + literal, preview.length)
}

private fun buildConjunctStrip(word: String, suggester: Suggester): Strip? {
    // A normalized য় ends with its nukta, so its য is not taken for a base consonant.
    val lastCharacter = normalizeText(word).last()
    val conjuncts = if (isConsonant(lastCharacter)) suggester.suggestConjuncts("$lastCharacter") else emptyList()
    return if (conjuncts.isEmpty()) null else Strip(conjuncts.take(STRIP_SLOT_COUNT), 1)
}

private fun buildCompletionStrip(context: StripContext, word: String, suggester: Suggester): Strip {
    if (startsWithWord(context.textAfterCursor)) return EMPTY_STRIP
    val prefix = normalizeText(word)
    val previousWord = findPreviousWord(context.textBeforeCursor.dropLast(word.length))
    val words = when (context.mode) {
        Script.ENGLISH -> suggester.completeEnglish(prefix)
        Script.ASSAMESE -> suggester.completeAssamese(prefix, previousWord)
    }
    return Strip(words.take(STRIP_SLOT_COUNT), word.length)
}

private fun buildNextWordStrip(context: StripContext, suggester: Suggester): Strip {
    val previousWord = findPreviousWord(context.textBeforeCursor)
    if (previousWord == null || context.mode == Script.ENGLISH) return EMPTY_STRIP
    // On Simple and Old, conjuncts can occupy the strip until the word has ended.
    val correction = if (context.layout == LayoutId.PHONETIC) null else suggester.findCorrection(previousWord)
    if (correction != null) return Strip(listOf(correction), getWordBeforeSpace(context.textBeforeCursor).length + 1)
    return Strip(suggester.predictNextWords(previousWord).take(STRIP_SLOT_COUNT), 0)
}

/** Returns the normalized Assamese word before the space that ends [text]. */
private fun findPreviousWord(text: String): String? {
    val word = getWordBeforeSpace(text)
    return if (detectScript(word) == Script.ASSAMESE) normalizeText(word) else null
}
