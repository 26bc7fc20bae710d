import { APOSTROPHE } from '../text/characters';
import type { LanguageData } from './LanguageData';
import { INFINITE_COST } from './Lexicon';
import type { Ranking } from './Ranking';
import { NO_NODE, ROOT_NODE } from './Trie';

/** A shorter text is one edit away from too many words. */
const MIN_CORRECTED_LENGTH = 3;

/** Adds the words that start with `key` or are one edit from it. A missing apostrophe is free. */
export function rankEnglishWords(
  { englishWords, weights }: LanguageData,
  key: string,
  editCost: number,
  ranking: Ranking,
): void {
  const { trie } = englishWords;
  englishWords.rankWord(key, 0, ranking);
  englishWords.rankCompletions(key, weights.englishCompletionCost, ranking);

  /** Ranks the path to `node` followed by `ending`, if that is a word. */
  function rankEdit(node: number, ending: string, matchCost: number): void {
    if (!ranking.acceptsCost(matchCost + englishWords.getBestCost(node))) {
      return;
    }
    const wordNode = trie.findNode(ending, node);
    if (englishWords.isWord(wordNode)) {
      ranking.add(
        trie.getPath(wordNode),
        matchCost + englishWords.getWordCost(wordNode),
      );
    }
  }

  const cost = key.length >= MIN_CORRECTED_LENGTH ? editCost : INFINITE_COST;
  let node = ROOT_NODE;
  for (let index = 0; index < key.length && node !== NO_NODE; index++) {
    const fromLetter = key.slice(index);
    const afterLetter = key.slice(index + 1);
    // Deletion and transposition, then substitution and insertion.
    rankEdit(node, afterLetter, cost);
    rankEdit(
      node,
      afterLetter.slice(0, 1) + key[index] + afterLetter.slice(1),
      cost,
    );
    const childLimit = trie.getChildLimit(node);
    for (let child = trie.getFirstChild(node); child < childLimit; child++) {
      rankEdit(child, afterLetter, cost);
      rankEdit(
        child,
        fromLetter,
        trie.getLabel(child) === APOSTROPHE ? 0 : cost,
      );
    }
    node = trie.findChild(node, key.charCodeAt(index));
  }
}

/** Keeps the capitals of `word` and adds those of `typedText`. */
export function applyTypedCase(word: string, typedText: string): string {
  if (/[A-Z].*[A-Z]/.test(typedText) && !/[a-z]/.test(typedText)) {
    return word.toUpperCase();
  }
  return /^[A-Z]/.test(typedText)
    ? word[0].toUpperCase() + word.slice(1)
    : word;
}
