import fc from 'fast-check';
import {
  buildLexiconData,
  Lexicon,
} from '../../../src/engine/suggestions/Lexicon';
import { Ranking } from '../../../src/engine/suggestions/Ranking';

const keysArbitrary = fc.uniqueArray(fc.stringMatching(/^[abc]{1,5}$/), {
  maxLength: 60,
});

/** The cost of a key is its position in `keys`. */
function createLexicon(keys) {
  return new Lexicon(
    buildLexiconData(new Map(keys.map((key, index) => [key, index + 1]))),
  );
}

test('completions equal a linear scan in cost order', () => {
  fc.assert(
    fc.property(
      keysArbitrary,
      fc.stringMatching(/^[abc]{0,2}$/),
      (keys, prefix) => {
        const ranking = new Ranking(3, () => true);
        createLexicon(keys).rankCompletions(prefix, 0, ranking);
        expect(ranking.getKeys()).toEqual(
          keys
            .filter(key => key.startsWith(prefix) && key !== prefix)
            .slice(0, 3),
        );
      },
    ),
    { seed: 1 },
  );
});

test('the path to the node of a key is that key', () => {
  fc.assert(
    fc.property(keysArbitrary, keys => {
      const { trie } = createLexicon(keys);
      expect(keys.map(key => trie.getPath(trie.findNode(key)))).toEqual(keys);
    }),
    { seed: 1 },
  );
});
