import { APOSTROPHE } from '../text/characters';
import type { LanguageData } from './LanguageData';
import type { Ranking } from './Ranking';
import { NO_NODE, ROOT_NODE, type Trie } from './Trie';

/** A shorter text is one edit away from too many words. */
const MIN_CORRECTED_LENGTH = 3;

/** Lists the texts one edit from `key` that start as some word of `trie` does. */
function listEdits(trie: Trie, key: string): string[] {
  const edits: string[] = [];
  let node = ROOT_NODE;
  for (let index = 0; index < key.length && node !== NO_NODE; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index + 1);
    edits.push(
      head + tail,
      head + tail.slice(0, 1) + key[index] + tail.slice(1),
    );
    for (
      let child = trie.getFirstChild(node);
      child < trie.getChildLimit(node);
      child++
    ) {
      const letter = trie.getLabel(child);
      edits.push(head + letter + tail, head + letter + key[index] + tail);
    }
    node = trie.findChild(node, key.charCodeAt(index));
  }
  return edits;
}

/** Adds the English words that start with `key` or are one edit from it. */
export function rankEnglishWords(
  { englishWords, weights }: LanguageData,
  key: string,
  ranking: Ranking,
): void {
  englishWords.rankWord(key, 0, ranking);
  englishWords.rankCompletions(key, weights.englishCompletionCost, ranking);
  for (const edit of listEdits(englishWords.trie, key)) {
    if (edit.replace(APOSTROPHE, '') === key) {
      englishWords.rankWord(edit, 0, ranking);
    } else if (key.length >= MIN_CORRECTED_LENGTH) {
      englishWords.rankWord(edit, weights.editCost, ranking);
    }
  }
}

/** Keeps the capitals of `word` and adds those of `typedText`. */
export function applyTypedCase(word: string, typedText: string): string {
  if (/^[A-Z]'?[A-Z][A-Z']*$/.test(typedText)) {
    return word.toUpperCase();
  }
  return /^[A-Z]/.test(typedText)
    ? word[0].toUpperCase() + word.slice(1)
    : word;
}
