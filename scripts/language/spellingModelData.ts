import type {
  SpellingModelData,
  SpellingSymbol,
} from '../../src/engine/suggestions/SpellingModel';
import { buildTrieLayout } from '../../src/engine/suggestions/Trie';
import type { Counts } from '../dictionary/counts';
import { BOUNDARY_TOKEN } from '../spelling/ngramCounts';
import { convertToCost } from './cost';
import { smoothCounts } from './smoothing';

function parseToken(token: string): SpellingSymbol {
  return token === BOUNDARY_TOKEN
    ? { latin: '', output: '' }
    : { latin: token[0], output: token.slice(1) };
}

export function buildSpellingModelData(ngramCounts: Counts): SpellingModelData {
  const unigrams = [...ngramCounts.keys()].filter(
    ngram => !ngram.includes(' '),
  );
  const tokens = [...new Set([BOUNDARY_TOKEN, ...unigrams])];
  const labelsByToken = new Map(
    tokens.map((token, symbol) => [token, String.fromCharCode(symbol)]),
  );
  const countsByPath: Counts = new Map();
  for (const [ngram, count] of ngramCounts) {
    const labels = ngram.split(' ').map(token => labelsByToken.get(token));
    countsByPath.set(labels.join(''), count);
  }

  const layout = buildTrieLayout(countsByPath.keys());
  const nodesByPath = new Map(layout.paths.map((path, node) => [path, node]));
  const backoffNodes = layout.paths.map(
    path => nodesByPath.get(path.slice(1))!,
  );
  const counts = layout.paths.map(path => countsByPath.get(path) ?? 0);
  const { probabilities, backoffWeights } = smoothCounts(
    layout,
    counts,
    backoffNodes,
  );
  return {
    symbols: tokens.map(parseToken),
    labels: layout.labels,
    childCounts: layout.childCounts,
    costs: probabilities.map(probability => convertToCost(probability)),
    backoffCosts: backoffWeights.map(weight => convertToCost(weight)),
    backoffNodes,
  };
}
