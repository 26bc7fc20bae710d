import type { Lexicon } from './Lexicon';
import type { SpellingModel } from './SpellingModel';
import { NO_NODE, ROOT_NODE } from './Trie';

/** One Assamese reading of the Latin letters typed so far. */
export interface Hypothesis {
  text: string;
  spellingCost: number;
  /** `spellingCost` plus the cost of the likeliest word that starts with `text`. */
  estimatedCost: number;
  modelState: number;
  lexiconNode: number;
}

/**
 * A beam search from Latin letters to prefixes of the words in `lexicon`, or to
 * any text when `lexicon` is null. It keeps the beam of each earlier letter, so
 * a new letter costs one step and a backspace none.
 */
export class SpellingSearch {
  private latin = '';
  private readonly beams: Hypothesis[][];

  constructor(
    private readonly model: SpellingModel,
    private readonly lexicon: Lexicon | null,
    private readonly beamWidth: number,
  ) {
    const start: Hypothesis = {
      text: '',
      spellingCost: 0,
      estimatedCost: 0,
      modelState: model.startState,
      lexiconNode: ROOT_NODE,
    };
    this.beams = [[start]];
  }

  /** Returns the readings of lower-case `latin`, likeliest first. */
  findHypotheses(latin: string): readonly Hypothesis[] {
    let sharedLength = 0;
    while (
      sharedLength < latin.length &&
      latin[sharedLength] === this.latin[sharedLength]
    ) {
      sharedLength++;
    }
    this.beams.splice(sharedLength + 1);
    for (let index = sharedLength; index < latin.length; index++) {
      this.beams.push(this.extendBeam(this.beams[index], latin[index]));
    }
    this.latin = latin;
    return this.beams[latin.length];
  }

  private extendBeam(beam: Hypothesis[], letter: string): Hypothesis[] {
    const nextBeam: Hypothesis[] = [];
    const symbols = this.model.getSymbols(letter);
    for (const hypothesis of beam) {
      for (const symbol of symbols) {
        this.addExtension(hypothesis, symbol, nextBeam);
      }
    }
    return nextBeam;
  }

  private addExtension(
    previous: Hypothesis,
    symbol: number,
    beam: Hypothesis[],
  ): void {
    const { model, lexicon, beamWidth } = this;
    const output = model.getOutput(symbol);
    const lexiconNode =
      lexicon?.trie.findNode(output, previous.lexiconNode) ?? ROOT_NODE;
    if (lexiconNode === NO_NODE) {
      return;
    }
    const spellingCost =
      previous.spellingCost + model.getCost(previous.modelState, symbol);
    const estimatedCost =
      spellingCost + (lexicon?.getBestCost(lexiconNode) ?? 0);
    let index = beam.length;
    while (index > 0 && beam[index - 1].estimatedCost > estimatedCost) {
      index--;
    }
    if (index < beamWidth) {
      const text = previous.text + output;
      const modelState = model.getNextState(previous.modelState, symbol);
      beam.splice(index, 0, {
        text,
        spellingCost,
        estimatedCost,
        modelState,
        lexiconNode,
      });
      beam.splice(beamWidth);
    }
  }
}
