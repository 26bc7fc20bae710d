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

/** Longer than the spelling of any listed word. It bounds the time of one query. */
private const val MAX_SPELLING_LENGTH = 40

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
        if (latin.length > MAX_SPELLING_LENGTH) return emptyList()
        if (latin == this.latin) return beams[latin.length]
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
            // No symbol lowers the estimate.
            if (beam.acceptsCost(estimateCost(hypothesis))) {
                for (symbol in symbols) appendSymbol(hypothesis, symbol, beam)
            }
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
        val wordCost = lexicon?.getBestCost(node) ?: 0
        val symbolCostLimit = beam.costLimit - previous.matchCost - wordCost
        val symbolCost = model.getCost(previous.modelState, symbol, symbolCostLimit)
        if (symbolCost < symbolCostLimit) {
            val modelState = model.getNextState(previous.modelState, symbol)
            beam.add(Hypothesis(previous.text + output, previous.matchCost + symbolCost, modelState, lexicon, node))
        }
    }
}
