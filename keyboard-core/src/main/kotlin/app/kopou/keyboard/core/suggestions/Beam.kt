package app.kopou.keyboard.core.suggestions

/** One Assamese reading of the Latin letters typed so far. */
data class Hypothesis(
    val text: String,
    /** The cost of the spelling and its typos, and of the stem once a suffix has begun. */
    val matchCost: Int,
    val modelState: Int,
    /** The lexicon that must contain the rest of the word, or null for any text. */
    val lexicon: Lexicon?,
    val node: Int,
)

/** Adds the cost of the likeliest word that the hypothesis can become. */
fun estimateCost(hypothesis: Hypothesis): Int =
    hypothesis.matchCost + (hypothesis.lexicon?.getBestCost(hypothesis.node) ?: 0)

/** Keeps the [width] hypotheses with the lowest estimated cost, in that order. */
class Beam(private val width: Int) {
    val hypotheses = ArrayList<Hypothesis>(width + 1)
    private val estimatedCosts = ArrayList<Int>(width + 1)

    /** The lowest estimated cost that the beam rejects. */
    var costLimit: Int = INFINITE_COST
        private set

    fun acceptsCost(estimatedCost: Int): Boolean = estimatedCost < costLimit

    fun add(hypothesis: Hypothesis) {
        val estimatedCost = estimateCost(hypothesis)
        var index = hypotheses.size
        while (index > 0 && estimatedCosts[index - 1] > estimatedCost) index--
        hypotheses.add(index, hypothesis)
        estimatedCosts.add(index, estimatedCost)
        if (hypotheses.size > width) {
            hypotheses.removeAt(width)
            estimatedCosts.removeAt(width)
        }
        if (hypotheses.size == width) costLimit = estimatedCosts[width - 1]
    }
}
