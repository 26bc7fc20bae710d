import { packIntegers } from '../../src/engine/suggestions/packedIntegers';
import type {
  SpellingModelData,
  SpellingSymbol,
} from '../../src/engine/suggestions/SpellingModel';
import { Trie } from '../../src/engine/suggestions/Trie';
import { buildTrieLayout } from '../../src/engine/suggestions/TrieLayout';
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

  const { labels, childCounts, keys } = buildTrieLayout(countsByPath.keys());
  const trie = new Trie(labels, childCounts);
  const paths = keys.map((key, node) => key ?? trie.getPath(node));
  const backoffNodes = paths.map(path => trie.findNode(path.slice(1)));
  const counts = paths.map(path => countsByPath.get(path) ?? 0);
  const { probabilities, backoffWeights } = smoothCounts(
    trie,
    counts,
    backoffNodes,
  );
  return {
    symbols: tokens.map(parseToken),
    labels,
    childCounts,
    costs: packIntegers(probabilities.map(convertToCost)),
    backoffCosts: packIntegers(backoffWeights.map(convertToCost)),
    backoffNodes,
  };
}
