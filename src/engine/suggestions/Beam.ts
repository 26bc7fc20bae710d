import { INFINITE_COST, type Lexicon } from './Lexicon';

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
  /** The lowest estimated cost that the beam rejects. */
  costLimit: number = INFINITE_COST;
  private readonly estimatedCosts: number[] = [];

  constructor(private readonly width: number) {}

  acceptsCost(estimatedCost: number): boolean {
    return estimatedCost < this.costLimit;
  }

  add(hypothesis: Hypothesis): void {
    const { hypotheses, estimatedCosts, width } = this;
    const estimatedCost = estimateCost(hypothesis);
    let index = hypotheses.length;
    while (index > 0 && estimatedCosts[index - 1] > estimatedCost) {
      index--;
    }
    hypotheses.splice(index, 0, hypothesis);
    estimatedCosts.splice(index, 0, estimatedCost);
    if (hypotheses.length > width) {
      hypotheses.pop();
      estimatedCosts.pop();
    }
    if (hypotheses.length === width) {
      this.costLimit = estimatedCosts[width - 1];
    }
  }
}
