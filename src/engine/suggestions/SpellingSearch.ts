import { Beam, estimateCost, type Hypothesis } from './Beam';
import type { Lexicon } from './Lexicon';
import type { SpellingModel } from './SpellingModel';
import { NO_NODE, ROOT_NODE } from './Trie';
import { addTypos } from './typos';

export interface SearchOptions {
  /** With null, the search spells any text. */
  lexicon: Lexicon | null;
  beamWidth: number;
  /** Endings that may follow a word of `lexicon`. */
  suffixes?: Lexicon;
  /** Allows extra, missing and wrong letters at this cost each. */
  typoCost?: number;
}

const MIN_STEM_LENGTH = 3;
/** Longer than the spelling of any listed word. It bounds the time of one query. */
const MAX_SPELLING_LENGTH = 40;

/**
 * A beam search from Latin letters to the beginnings of Assamese words. It keeps
 * the beam of each earlier letter, so a new letter costs one step and a
 * backspace none.
 */
export class SpellingSearch {
  private latin = '';
  private readonly beams: Hypothesis[][];

  constructor(
    private readonly model: SpellingModel,
    private readonly options: SearchOptions,
  ) {
    const start: Hypothesis = {
      text: '',
      matchCost: 0,
      modelState: model.startState,
      lexicon: options.lexicon,
      node: ROOT_NODE,
    };
    this.beams = [[start]];
  }

  /** Returns the readings of lower-case `latin`, likeliest first. */
  findHypotheses(latin: string): readonly Hypothesis[] {
    if (latin.length > MAX_SPELLING_LENGTH) {
      return [];
    }
    if (latin === this.latin) {
      return this.beams[latin.length];
    }
    let sharedLength = 0;
    while (
      sharedLength < latin.length &&
      latin[sharedLength] === this.latin[sharedLength]
    ) {
      sharedLength++;
    }
    this.beams.splice(sharedLength + 1);
    for (let index = sharedLength; index < latin.length; index++) {
      this.beams.push(this.consumeLetter(this.beams[index], latin[index]));
    }
    this.latin = latin;
    return this.beams[latin.length];
  }

  private consumeLetter(
    hypotheses: Hypothesis[],
    letter: string,
  ): Hypothesis[] {
    const { beamWidth, typoCost } = this.options;
    const beam = new Beam(beamWidth);
    const symbols = this.model.getSymbols(letter);
    for (const hypothesis of [
      ...hypotheses,
      ...this.startSuffixes(hypotheses),
    ]) {
      // No symbol lowers the estimate.
      if (beam.acceptsCost(estimateCost(hypothesis))) {
        for (const symbol of symbols) {
          this.appendSymbol(hypothesis, symbol, beam);
        }
      }
    }
    if (typoCost !== undefined) {
      addTypos(hypotheses, typoCost, beam);
    }
    return beam.hypotheses;
  }

  /** A stem's frequency says less about an unlisted form, so half its cost counts. */
  private startSuffixes(hypotheses: Hypothesis[]): Hypothesis[] {
    const { lexicon, suffixes } = this.options;
    if (!lexicon || !suffixes) {
      return [];
    }
    return hypotheses
      .filter(
        stem =>
          stem.lexicon === lexicon &&
          stem.text.length >= MIN_STEM_LENGTH &&
          lexicon.isWord(stem.node),
      )
      .map(stem => ({
        ...stem,
        matchCost:
          stem.matchCost + Math.floor(lexicon.getWordCost(stem.node) / 2),
        lexicon: suffixes,
        node: ROOT_NODE,
      }));
  }

  private appendSymbol(previous: Hypothesis, symbol: number, beam: Beam): void {
    const { lexicon } = previous;
    const output = this.model.getOutput(symbol);
    const node = lexicon?.trie.findNode(output, previous.node) ?? ROOT_NODE;
    if (node === NO_NODE) {
      return;
    }
    const wordCost = lexicon?.getBestCost(node) ?? 0;
    const symbolCostLimit = beam.costLimit - previous.matchCost - wordCost;
    const symbolCost = this.model.getCost(
      previous.modelState,
      symbol,
      symbolCostLimit,
    );
    if (symbolCost < symbolCostLimit) {
      beam.add({
        text: previous.text + output,
        matchCost: previous.matchCost + symbolCost,
        modelState: this.model.getNextState(previous.modelState, symbol),
        lexicon,
        node,
      });
    }
  }
}
