import { INFINITE_COST } from './Lexicon';
import { getInteger, type PackedIntegers } from './packedIntegers';
import { NO_NODE, ROOT_NODE, Trie } from './Trie';

/** One Latin letter and the Assamese text, possibly empty, that it stands for. */
export interface SpellingSymbol {
  latin: string;
  output: string;
}

/** The fields after `symbols` have one element per n-gram, in trie order. */
export interface SpellingModelData {
  symbols: SpellingSymbol[];
  /** The character code of a label is an index into `symbols`. */
  labels: string;
  childCounts: PackedIntegers;
  costs: PackedIntegers;
  backoffCosts: PackedIntegers;
  /** The n-gram without its first symbol. */
  backoffNodes: number[];
}

const BOUNDARY_SYMBOL = 0;
export const NO_CONTEXT_STATE = ROOT_NODE;

/**
 * A back-off n-gram model of how people spell Assamese in Latin letters. A
 * state is the trie node of the longest known n-gram that ends the input.
 */
export class SpellingModel {
  readonly startState: number;
  private readonly trie: Trie;
  private readonly symbolsByLetter = new Map<string, number[]>();

  constructor(private readonly data: SpellingModelData) {
    this.trie = new Trie(data.labels, data.childCounts);
    this.startState = this.trie.findChild(ROOT_NODE, BOUNDARY_SYMBOL);
    data.symbols.forEach(({ latin }, symbol) => {
      this.symbolsByLetter.set(latin, [...this.getSymbols(latin), symbol]);
    });
  }

  getSymbols(letter: string): readonly number[] {
    return this.symbolsByLetter.get(letter) ?? [];
  }

  getOutput(symbol: number): string {
    return this.data.symbols[symbol].output;
  }

  /** The result is exact only below `costLimit`, where backing off stops. */
  getCost(
    state: number,
    symbol: number,
    costLimit: number = INFINITE_COST,
  ): number {
    let context = state;
    let cost = 0;
    while (cost < costLimit) {
      const node = this.trie.findChild(context, symbol);
      if (node !== NO_NODE) {
        return cost + getInteger(this.data.costs, node);
      }
      cost += getInteger(this.data.backoffCosts, context);
      context = this.data.backoffNodes[context];
    }
    return cost;
  }

  /** Counts half, because the training words are longer than those of running text. */
  getEndCost(state: number): number {
    return Math.floor(this.getCost(state, BOUNDARY_SYMBOL) / 2);
  }

  getNextState(state: number, symbol: number): number {
    const node = this.trie.findChild(state, symbol);
    return node === NO_NODE
      ? this.getNextState(this.data.backoffNodes[state], symbol)
      : node;
  }
}
