package app.kopou.keyboard.core.suggestions

import app.kopou.keyboard.core.platform.AssetReader
import app.kopou.keyboard.core.platform.readJson
import app.kopou.keyboard.core.text.getMatchKey
import kotlinx.serialization.Serializable

/** [displayForms] holds the words that differ from their match key by a capital or a joiner. */
@Serializable
class WordListData(val lexicon: LexiconData, val displayForms: List<String>)

@Serializable
class ConjunctEntry(val base: String, val conjunct: String, val rank: Int)

/** Costs that each kind of match adds. docs/suggestions.md describes them. */
@Serializable
class RankingWeights(
    val frequentWordCostLimit: Int,
    val completionCost: Int,
    val completionLetterCost: Int,
    val previewCompletionLetterCost: Int,
    val wholeWordBonus: Int,
    val generatedWordCost: Int,
    val unlistedWordMargin: Int,
    val typoCost: Int,
    val userWordMargin: Int,
    val userCompletionMargin: Int,
    val englishWordCost: Int,
    val englishLetterCost: Int,
    val englishCompletionCost: Int,
    val englishEditCost: Int,
)

/** The bundled dictionary and models. It is immutable. */
data class LanguageData(
    val assameseWords: Lexicon,
    /** Endings that turn a listed Assamese word into an unlisted one. */
    val suffixes: Lexicon,
    val englishWords: Lexicon,
    val displayFormsByKey: Map<String, String>,
    val wordPairs: WordPairs,
    /** From the match key of a misspelling to that of its correction. */
    val corrections: Map<String, String>,
    val conjuncts: List<ConjunctEntry>,
    val spellingModel: SpellingModel,
    val weights: RankingWeights,
)

fun loadLanguageData(assets: AssetReader): LanguageData {
    val assamese = assets.readJson<WordListData>("assameseWords.json")
    val english = assets.readJson<WordListData>("englishWords.json")
    return LanguageData(
        assameseWords = Lexicon(assamese.lexicon),
        suffixes = Lexicon(assets.readJson("suffixes.json")),
        englishWords = Lexicon(english.lexicon),
        displayFormsByKey = (assamese.displayForms + english.displayForms).associateBy(::getMatchKey),
        wordPairs = assets.readJson("wordPairs.json"),
        corrections = assets.readJson("misspellings.json"),
        conjuncts = assets.readJson("conjuncts.json"),
        spellingModel = SpellingModel(assets.readJson("spellingModel.json")),
        weights = assets.readJson("rankingWeights.json"),
    )
}
