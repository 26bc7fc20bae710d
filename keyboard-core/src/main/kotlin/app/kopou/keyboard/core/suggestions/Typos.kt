package app.kopou.keyboard.core.suggestions

/** [beam] holds the readings with the last Latin letter, [earlierHypotheses] those before it. */
fun addTypos(earlierHypotheses: List<Hypothesis>, typoCost: Int, beam: Beam) {
    // A letter is missing after the last one.
    for (hypothesis in beam.hypotheses.toList()) appendAnyLetter(hypothesis, typoCost, beam)
    // The last letter is extra or wrong.
    for (hypothesis in earlierHypotheses) {
        if (beam.acceptsCost(estimateCost(hypothesis) + typoCost)) {
            beam.add(hypothesis.copy(matchCost = hypothesis.matchCost + typoCost))
            appendAnyLetter(hypothesis, typoCost, beam)
        }
    }
}

private fun appendAnyLetter(previous: Hypothesis, typoCost: Int, beam: Beam) {
    val lexicon = previous.lexicon
    if (lexicon == null || !beam.acceptsCost(estimateCost(previous) + typoCost)) return
    val trie = lexicon.trie
    val matchCost = previous.matchCost + typoCost
    for (node in trie.getFirstChild(previous.node) until trie.getChildLimit(previous.node)) {
        if (beam.acceptsCost(matchCost + lexicon.getBestCost(node))) {
            beam.add(Hypothesis(previous.text + trie.getLabel(node), matchCost, NO_CONTEXT_STATE, lexicon, node))
        }
    }
}
