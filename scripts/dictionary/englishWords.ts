import { APOSTROPHE } from '../../src/engine/text/characters';
import { addCount, getCount, type Counts } from './counts';
import type { EnglishSources } from './englishSources';

const MIN_WORD_COUNT = 7;
/** Rarer capitalised words are mostly the names of film characters. */
const MIN_PROPER_NOUN_COUNT = 150;
/** Up to this SCOWL level, a capital in SUBTLEX marks the start of a sentence. */
const MAX_COMMON_WORD_LEVEL = 40;

const BRITISH_SUBSTITUTIONS: [RegExp, string][] = [
  [/(.+)or/, '$1our'],
  [/([iy])z/, '$1s'],
  [/(.+)er/, '$1re'],
  [/er(ed|ing)$/, 'r$1'],
  [/(.+)l(?=[eio])/, '$1ll'],
  [/ll/, 'l'],
  [/ense/, 'ence'],
  [/og(s?)$/, 'ogue$1'],
  [/e/, 'ae'],
  [/(.*)e(?=[as])/, '$1oe'],
  [/ol/, 'oul'],
  [/ic(ed|ing)$/, 'is$1'],
  [/gray/, 'grey'],
  [/^sk/, 'sc'],
];

function findBritishSpelling(
  word: string,
  { americanLevels, britishLevels }: EnglishSources,
): string | undefined {
  if (britishLevels.has(word)) {
    return word;
  }
  if (!americanLevels.has(word)) {
    return undefined;
  }
  return BRITISH_SUBSTITUTIONS.map(([pattern, replacement]) =>
    word.replace(pattern, replacement),
  ).find(
    spelling => britishLevels.has(spelling) && !americanLevels.has(spelling),
  );
}

function isProperNoun(word: string, sources: EnglishSources): boolean {
  const key = word.toLowerCase();
  const level =
    sources.britishLevels.get(key) ??
    sources.americanLevels.get(key) ??
    Infinity;
  return word !== key && level > MAX_COMMON_WORD_LEVEL;
}

function selectSubtitleWords(sources: EnglishSources): Counts {
  const counts: Counts = new Map();
  sources.subtitleCounts.forEach((count, word) => {
    const spelling = isProperNoun(word, sources)
      ? word
      : findBritishSpelling(word.toLowerCase(), sources);
    if (spelling) {
      addCount(counts, spelling, count);
    }
  });
  return new Map(
    [...counts].filter(
      ([word, count]) =>
        count >=
        (isProperNoun(word, sources) ? MIN_PROPER_NOUN_COUNT : MIN_WORD_COUNT),
    ),
  );
}

function lowerCaseKeys(counts: Counts): Counts {
  return new Map(
    [...counts].map(([word, count]) => [word.toLowerCase(), count]),
  );
}

function listInflections(word: string): string[] {
  const stems = [
    word.replace(/e$/, ''),
    word.replace(/y$/, 'i'),
    word + word.slice(-1),
  ];
  return [
    word,
    `${word}s`,
    ...stems.flatMap(stem => [`${stem}es`, `${stem}ed`, `${stem}ing`]),
  ];
}

export function buildEnglishWords(sources: EnglishSources): Counts {
  const { contractions, excludedWords, profanity, vocabulary } = sources;
  const subtitleWords = selectSubtitleWords(sources);
  const subtitleCounts = lowerCaseKeys(sources.subtitleCounts);
  const frequencies = lowerCaseKeys(subtitleWords);

  for (const word of [
    ...excludedWords,
    ...[...profanity].flatMap(listInflections),
  ]) {
    frequencies.delete(word);
  }
  lowerCaseKeys(vocabulary).forEach((minimum, key) =>
    frequencies.set(
      key,
      Math.max(
        minimum,
        getCount(frequencies, key),
        getCount(subtitleCounts, key),
      ),
    ),
  );
  // SUBTLEX splits at the apostrophe, so its count of "won" includes "won't".
  lowerCaseKeys(contractions).forEach((count, key) => {
    const [firstPart] = key.split(APOSTROPHE);
    if (frequencies.has(firstPart)) {
      addCount(frequencies, firstPart, -count);
    }
    frequencies.set(key, count);
  });

  const spellings = new Map(
    [...subtitleWords.keys(), ...contractions.keys(), ...vocabulary.keys()].map(
      word => [word.toLowerCase(), word],
    ),
  );
  return new Map(
    [...frequencies].map(([key, frequency]) => [
      spellings.get(key) ?? key,
      frequency,
    ]),
  );
}
