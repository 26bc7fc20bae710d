import { type Beam, estimateCost, type Hypothesis } from './Beam';
import { NO_CONTEXT_STATE } from './SpellingModel';

/** `beam` holds the readings with the last Latin letter, `earlierHypotheses` those before it. */
export function addTypos(
  earlierHypotheses: Hypothesis[],
  typoCost: number,
  beam: Beam,
): void {
  // A letter is missing after the last one.
  for (const hypothesis of [...beam.hypotheses]) {
    appendAnyLetter(hypothesis, typoCost, beam);
  }
  // The last letter is extra or wrong.
  for (const hypothesis of earlierHypotheses) {
    if (beam.acceptsCost(estimateCost(hypothesis) + typoCost)) {
      beam.add({ ...hypothesis, matchCost: hypothesis.matchCost + typoCost });
      appendAnyLetter(hypothesis, typoCost, beam);
    }
  }
}

function appendAnyLetter(
  previous: Hypothesis,
  typoCost: number,
  beam: Beam,
): void {
  const { lexicon } = previous;
  if (
    lexicon === null ||
    !beam.acceptsCost(estimateCost(previous) + typoCost)
  ) {
    return;
  }
  const { trie } = lexicon;
  const matchCost = previous.matchCost + typoCost;
  const childLimit = trie.getChildLimit(previous.node);
  for (
    let node = trie.getFirstChild(previous.node);
    node < childLimit;
    node++
  ) {
    if (beam.acceptsCost(matchCost + lexicon.getBestCost(node))) {
      const text = previous.text + trie.getLabel(node);
      beam.add({
        text,
        matchCost,
        modelState: NO_CONTEXT_STATE,
        lexicon,
        node,
      });
    }
  }
}
