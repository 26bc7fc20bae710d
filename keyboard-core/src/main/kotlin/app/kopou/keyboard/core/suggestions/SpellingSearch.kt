package app.kopou.keyboard.core.suggestions

class SearchOptions(
    /** With null, the search spells any text. */
    val lexicon: Lexicon?,
    val beamWidth: Int,
    /** Endings that may follow a word of [lexicon]. */
    val suffixes: Lexicon? = null,
    /** Allows extra, missing and wrong letters at this cost each. */
    val typoCost: Int? = null,
)

private const val MIN_STEM_LENGTH = 3

/**
 * A beam search from Latin letters to the beginnings of Assamese words. It keeps the beam of each earlier letter,
 * so a new letter costs one step and a backspace none.
 */
class SpellingSearch(private val model: SpellingModel, private val options: SearchOptions) {
    private var latin = ""
    private val beams: MutableList<List<Hypothesis>> =
        mutableListOf(listOf(Hypothesis(text = "", matchCost = 0, model.startState, options.lexicon, ROOT_NODE)))

    /** Returns the readings of lower-case [latin], likeliest first. */
    fun findHypotheses(latin: String): List<Hypothesis> {
        val sharedLength = latin.commonPrefixWith(this.latin).length
        beams.subList(sharedLength + 1, beams.size).clear()
        for (index in sharedLength until latin.length) {
            beams.add(consumeLetter(beams[index], latin[index]))
        }
        this.latin = latin
        return beams[latin.length]
    }

    private fun consumeLetter(hypotheses: List<Hypothesis>, letter: Char): List<Hypothesis> {
        val beam = Beam(options.beamWidth)
        val symbols = model.getSymbols(letter)
        for (hypothesis in hypotheses + startSuffixes(hypotheses)) {
            for (symbol in symbols) appendSymbol(hypothesis, symbol, beam)
        }
        if (options.typoCost != null) addTypos(hypotheses, options.typoCost, beam)
        return beam.hypotheses
    }

    /** A stem's frequency says less about an unlisted form, so half its cost counts. */
    private fun startSuffixes(hypotheses: List<Hypothesis>): List<Hypothesis> {
        val lexicon = options.lexicon
        if (lexicon == null || options.suffixes == null) return emptyList()
        return hypotheses
            .filter { it.lexicon === lexicon && it.text.length >= MIN_STEM_LENGTH && lexicon.isWord(it.node) }
            .map { stem ->
                val matchCost = stem.matchCost + lexicon.getWordCost(stem.node) / 2
                stem.copy(matchCost = matchCost, lexicon = options.suffixes, node = ROOT_NODE)
            }
    }

    private fun appendSymbol(previous: Hypothesis, symbol: Int, beam: Beam) {
        val lexicon = previous.lexicon
        val output = model.getOutput(symbol)
        val node = lexicon?.trie?.findNode(output, previous.node) ?: ROOT_NODE
        if (node == NO_NODE) return
        val matchCost = previous.matchCost + model.getCost(previous.modelState, symbol)
        if (beam.acceptsCost(matchCost + (lexicon?.getBestCost(node) ?: 0))) {
            val modelState = model.getNextState(previous.modelState, symbol)
            beam.add(Hypothesis(previous.text + output, matchCost, modelState, lexicon, node))
        }
    }
}
