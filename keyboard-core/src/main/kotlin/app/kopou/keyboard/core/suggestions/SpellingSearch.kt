package app.kopou.keyboard.core.suggestions

/** One Assamese reading of the Latin letters typed so far. */
class Hypothesis(
    val text: String,
    val spellingCost: Int,
    /** [spellingCost] plus the cost of the likeliest word that starts with [text]. */
    val estimatedCost: Int,
    val modelState: Int,
    val lexiconNode: Int,
)

/**
 * A beam search from Latin letters to prefixes of the words in [lexicon], or to any text when [lexicon] is null.
 * It keeps the beam of each earlier letter, so a new letter costs one step and a backspace none.
 */
class SpellingSearch(private val model: SpellingModel, private val lexicon: Lexicon?, private val beamWidth: Int) {
    private var latin = ""
    private val beams: MutableList<List<Hypothesis>> = mutableListOf(
        listOf(Hypothesis(text = "", spellingCost = 0, estimatedCost = 0, model.startState, ROOT_NODE)),
    )

    /** Returns the readings of lower-case [latin], likeliest first. */
    fun findHypotheses(latin: String): List<Hypothesis> {
        val sharedLength = latin.commonPrefixWith(this.latin).length
        beams.subList(sharedLength + 1, beams.size).clear()
        for (index in sharedLength until latin.length) {
            beams.add(extendBeam(beams[index], latin[index]))
        }
        this.latin = latin
        return beams[latin.length]
    }

    private fun extendBeam(beam: List<Hypothesis>, letter: Char): List<Hypothesis> {
        val nextBeam = mutableListOf<Hypothesis>()
        val symbols = model.getSymbols(letter)
        for (hypothesis in beam) {
            for (symbol in symbols) addExtension(hypothesis, symbol, nextBeam)
        }
        return nextBeam
    }

    private fun addExtension(previous: Hypothesis, symbol: Int, beam: MutableList<Hypothesis>) {
        val output = model.getOutput(symbol)
        val lexiconNode = lexicon?.trie?.findNode(output, previous.lexiconNode) ?: ROOT_NODE
        if (lexiconNode == NO_NODE) return
        val spellingCost = previous.spellingCost + model.getCost(previous.modelState, symbol)
        val estimatedCost = spellingCost + (lexicon?.getBestCost(lexiconNode) ?: 0)
        var index = beam.size
        while (index > 0 && beam[index - 1].estimatedCost > estimatedCost) index--
        if (index < beamWidth) {
            val modelState = model.getNextState(previous.modelState, symbol)
            beam.add(index, Hypothesis(previous.text + output, spellingCost, estimatedCost, modelState, lexiconNode))
            if (beam.size > beamWidth) beam.removeAt(beamWidth)
        }
    }
}
