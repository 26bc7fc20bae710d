import type { SpellingSymbol } from '../../src/engine/suggestions/SpellingModel';

export interface SpellingPair {
  latin: string;
  word: string;
}

/** A letter or sign, with the hasanta before it and the nukta after it. */
const UNIT_PATTERN = /\u09CD?[^\u09CD]\u09BC?|\u09CD/g;
const ITERATION_COUNT = 8;
/** Starting weights by the number of units that one Latin letter outputs. */
const INITIAL_WEIGHTS = [0.5, 1, 0.01];
/** Breaks ties toward early output, so that "aa" shows its vowel after one key. */
const LATE_OUTPUT_FACTOR = 0.999;

/** A lattice vertex is a count of Latin letters and a count of units. */
interface Edge {
  source: number;
  target: number;
  symbolIndex: number;
  factor: number;
}

/** Edges are in topological order, from vertex 0 to the last vertex. */
interface Lattice {
  vertexCount: number;
  edges: Edge[];
}

class SymbolTable {
  readonly symbols: SpellingSymbol[] = [];
  readonly initialWeights: number[] = [];
  private readonly indexes = new Map<string, number>();

  getIndex(latin: string, units: string[]): number {
    const output = units.join('');
    let index = this.indexes.get(latin + output);
    if (index === undefined) {
      index = this.symbols.push({ latin, output }) - 1;
      this.initialWeights.push(INITIAL_WEIGHTS[units.length]);
      this.indexes.set(latin + output, index);
    }
    return index;
  }
}

function buildLattice(
  { latin, word }: SpellingPair,
  table: SymbolTable,
): Lattice {
  const units: string[] = word.match(UNIT_PATTERN) ?? [];
  const rowLength = units.length + 1;
  const maxUnitCount = INITIAL_WEIGHTS.length - 1;
  const edges: Edge[] = [];
  [...latin].forEach((letter, row) => {
    const minEnd = units.length - (latin.length - row - 1) * maxUnitCount;
    for (let start = 0; start <= row * maxUnitCount; start++) {
      const maxEnd = Math.min(start + maxUnitCount, units.length);
      for (let end = Math.max(start, minEnd); end <= maxEnd; end++) {
        edges.push({
          source: row * rowLength + start,
          target: (row + 1) * rowLength + end,
          symbolIndex: table.getIndex(letter, units.slice(start, end)),
          factor: LATE_OUTPUT_FACTOR ** (units.length - end),
        });
      }
    }
  });
  return { vertexCount: (latin.length + 1) * rowLength, edges };
}

/** Runs the forward-backward algorithm on one lattice. */
function addExpectedCounts(
  { vertexCount, edges }: Lattice,
  weights: number[],
  counts: number[],
): void {
  const forward = new Float64Array(vertexCount);
  forward[0] = 1;
  for (const { source, target, symbolIndex, factor } of edges) {
    forward[target] += forward[source] * weights[symbolIndex] * factor;
  }
  const backward = new Float64Array(vertexCount);
  backward[vertexCount - 1] = 1 / forward[vertexCount - 1];
  for (const { source, target, symbolIndex, factor } of edges.toReversed()) {
    const suffixWeight = backward[target] * weights[symbolIndex] * factor;
    backward[source] += suffixWeight;
    counts[symbolIndex] += forward[source] * suffixWeight;
  }
}

function findBestPath(
  { vertexCount, edges }: Lattice,
  weights: number[],
): number[] {
  const scores = new Float64Array(vertexCount);
  const bestEdges: Edge[] = [];
  scores[0] = 1;
  for (const edge of edges) {
    const score = scores[edge.source] * weights[edge.symbolIndex] * edge.factor;
    if (score > scores[edge.target]) {
      scores[edge.target] = score;
      bestEdges[edge.target] = edge;
    }
  }
  const symbolIndexes: number[] = [];
  for (
    let vertex = vertexCount - 1;
    vertex > 0;
    vertex = bestEdges[vertex].source
  ) {
    symbolIndexes.unshift(bestEdges[vertex].symbolIndex);
  }
  return symbolIndexes;
}

/**
 * Assigns zero to two Assamese units to each Latin letter by expectation
 * maximization. Omits a pair whose word has too many units for its spelling.
 */
export function alignPairs(pairs: SpellingPair[]): SpellingSymbol[][] {
  const table = new SymbolTable();
  const lattices = pairs
    .map(pair => buildLattice(pair, table))
    .filter(lattice => lattice.edges.length > 0);
  let weights = table.initialWeights;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const counts = weights.map(() => 0);
    for (const lattice of lattices) {
      addExpectedCounts(lattice, weights, counts);
    }
    const totalCount = counts.reduce((sum, count) => sum + count);
    weights = counts.map(count => count / totalCount);
  }
  return lattices.map(lattice =>
    findBestPath(lattice, weights).map(index => table.symbols[index]),
  );
}
