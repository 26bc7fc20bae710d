package app.kopou.keyboard.core.suggestions

/**
 * [GENERATED] is a word that the spelling model composed and no dictionary lists.
 * [LITERAL] is the Latin buffer, which the keyboard session appends.
 */
enum class SuggestionKind { CORRECTION, USER, BUILT_IN, GENERATED, CONJUNCT, LITERAL }

data class Suggestion(
    val text: String,
    val kind: SuggestionKind,
    /** Marks the word that space commits when `autoCorrectAs` is on. */
    val isAutoCorrection: Boolean = false,
)

data class PhoneticQuery(
    /** The Latin composing buffer; never empty. */
    val buffer: String,
    /** The transliteration of [buffer]. */
    val preview: String,
    val previousWord: String?,
    /** When true, the result includes and marks the best whole-word match. */
    val autoCorrect: Boolean,
)

const val STRIP_SLOT_COUNT = 3

/** On Phonetic, the last slot belongs to the literal. */
const val PHONETIC_SLOT_COUNT = STRIP_SLOT_COUNT - 1

/** Each method returns suggestions best first and never returns a hidden word. */
interface Suggester {
    fun suggestPhonetic(query: PhoneticQuery): List<Suggestion>

    fun completeAssamese(prefix: String, previousWord: String?): List<Suggestion>

    /** Returns completions and corrections in the letter case of [prefix]. */
    fun completeEnglish(prefix: String): List<Suggestion>

    /** Returns the Assamese words that most often follow [previousWord]. */
    fun predictNextWords(previousWord: String): List<Suggestion>

    /** Returns the correction of a known Assamese misspelling. */
    fun findCorrection(word: String): Suggestion?

    fun suggestConjuncts(consonant: String): List<Suggestion>
}
