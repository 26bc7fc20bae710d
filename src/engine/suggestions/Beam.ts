import type { Lexicon } from './Lexicon';

/** One Assamese reading of the Latin letters typed so far. */
export interface Hypothesis {
  text: string;
  /** The cost of the spelling and its typos, and of the stem once a suffix has begun. */
  matchCost: number;
  modelState: number;
  /** The lexicon that must contain the rest of the word, or null for any text. */
  lexicon: Lexicon | null;
  node: number;
}

/** Adds the cost of the likeliest word that the hypothesis can become. */
export function estimateCost({ matchCost, lexicon, node }: Hypothesis): number {
  return matchCost + (lexicon?.getBestCost(node) ?? 0);
}

/** Keeps the `width` hypotheses with the lowest estimated cost, in that order. */
export class Beam {
  readonly hypotheses: Hypothesis[] = [];
  private readonly estimatedCosts: number[] = [];

  constructor(private readonly width: number) {}

  acceptsCost(estimatedCost: number): boolean {
    return (
      this.hypotheses.length < this.width ||
      estimatedCost < this.estimatedCosts[this.width - 1]
    );
  }

  add(hypothesis: Hypothesis): void {
    const estimatedCost = estimateCost(hypothesis);
    let index = this.hypotheses.length;
    while (index > 0 && this.estimatedCosts[index - 1] > estimatedCost) {
      index--;
    }
    this.hypotheses.splice(index, 0, hypothesis);
    this.estimatedCosts.splice(index, 0, estimatedCost);
    if (this.hypotheses.length > this.width) {
      this.hypotheses.pop();
      this.estimatedCosts.pop();
    }
  }
}
