import { ZWNJ } from '../../src/engine/text/characters';
import { getMatchKey } from '../../src/engine/text/normalization';
import { addCount, getCount, type Counts } from './counts';

const MIN_USUAL_SPELLING_SHARE = 0.75;

/** Maps a match key to its spelling with a joiner, where that is the usual one. */
export function findJoinerSpellings(counts: Counts): Map<string, string> {
  const countsByKey: Counts = new Map();
  counts.forEach((count, word) =>
    addCount(countsByKey, getMatchKey(word), count),
  );
  const spellings = new Map<string, string>();
  counts.forEach((count, word) => {
    const key = getMatchKey(word);
    const share = count / getCount(countsByKey, key);
    if (word.includes(ZWNJ) && share >= MIN_USUAL_SPELLING_SHARE) {
      spellings.set(key, word);
    }
  });
  return spellings;
}
