import { getMatchKey } from '../engine/text/normalization';
import { getNextId, MAX_USER_WORD_COUNT } from '../words/UserWordRepository';
import type { HiddenWord, UserWord, WordRecord } from '../words/types';

/** `createdAt` changes when a word is deleted and saved again. */
const MUTABLE_FIELDS = ['latin', 'useCount', 'createdAt'] as const;

/** The three counts add up to the number of incoming records. */
export interface MergeResult {
  words: UserWord[];
  newCount: number;
  duplicateCount: number;
  overLimitCount: number;
}

/** Keeps every existing word. When the list fills up, the most used new words enter. */
export function mergeWords(
  existingWords: readonly UserWord[],
  incomingRecords: readonly WordRecord[],
): MergeResult {
  const recordsByKey = collapseDuplicates(incomingRecords);
  const updatedWords = existingWords.map(word => {
    const matchKey = getMatchKey(word.word);
    const duplicate = recordsByKey.get(matchKey);
    recordsByKey.delete(matchKey);
    return duplicate ? combineRecords(word, duplicate) : word;
  });
  const newRecords = [...recordsByKey.values()];
  const capacity = Math.max(MAX_USER_WORD_COUNT - existingWords.length, 0);
  const firstId = getNextId(existingWords);
  const newWords = selectMostUsed(newRecords, capacity).map(
    (record, index) => ({ ...record, id: firstId + index }),
  );
  return {
    words: [...updatedWords, ...newWords],
    newCount: newWords.length,
    duplicateCount: incomingRecords.length - newRecords.length,
    overLimitCount: newRecords.length - newWords.length,
  };
}

/** Keeps the first entry of each word. */
export function mergeHiddenWords(
  existingEntries: readonly HiddenWord[],
  incomingEntries: readonly HiddenWord[],
): HiddenWord[] {
  const entriesByKey = new Map<string, HiddenWord>();
  for (const entry of [...existingEntries, ...incomingEntries]) {
    const matchKey = getMatchKey(entry.word);
    entriesByKey.set(matchKey, entriesByKey.get(matchKey) ?? entry);
  }
  return [...entriesByKey.values()];
}

export function excludeWords<T extends { word: string }>(
  entries: readonly T[],
  excludedEntries: readonly { word: string }[],
): T[] {
  const excludedKeys = new Set(
    excludedEntries.map(({ word }) => getMatchKey(word)),
  );
  return entries.filter(({ word }) => !excludedKeys.has(getMatchKey(word)));
}

/** Returns the words that were added to `originalWords`, edited or used. */
export function selectChangedWords(
  words: readonly UserWord[],
  originalWords: readonly WordRecord[],
): UserWord[] {
  const originals = new Map(originalWords.map(record => [record.word, record]));
  return words.filter(record =>
    MUTABLE_FIELDS.some(
      field => record[field] !== originals.get(record.word)?.[field],
    ),
  );
}

function collapseDuplicates(
  records: readonly WordRecord[],
): Map<string, WordRecord> {
  const recordsByKey = new Map<string, WordRecord>();
  for (const record of records) {
    const matchKey = getMatchKey(record.word);
    const first = recordsByKey.get(matchKey);
    recordsByKey.set(matchKey, first ? combineRecords(first, record) : record);
  }
  return recordsByKey;
}

function combineRecords<T extends WordRecord>(first: T, second: WordRecord): T {
  const isCreatedEarlier = second.createdAt < first.createdAt;
  const isUsedLater = (second.lastUsedAt ?? '') > (first.lastUsedAt ?? '');
  return {
    ...first,
    latin: first.latin ?? second.latin,
    useCount: Math.max(first.useCount, second.useCount),
    createdAt: isCreatedEarlier ? second.createdAt : first.createdAt,
    lastUsedAt: isUsedLater ? second.lastUsedAt : first.lastUsedAt,
  };
}

/** Keeps the order of `records`. */
function selectMostUsed(
  records: readonly WordRecord[],
  maxCount: number,
): WordRecord[] {
  const selectedRecords = new Set(
    [...records]
      .sort((first, second) => second.useCount - first.useCount)
      .slice(0, maxCount),
  );
  return records.filter(record => selectedRecords.has(record));
}
