/**
 * Model-written habits of everyday spelling. Each entry is a pattern in scheme
 * spelling and what people type for it; repetition makes a choice likelier, and
 * `-` is nothing. The first pattern that matches applies.
 */
const HABITS: [pattern: RegExp, choices: string][] = [
  [/aa/, 'a a a a a a aa'],
  [/a(?=')/, 'o o o a'],
  [/ay$/, 'oi oy oi ay oi ai'],
  [/a/, 'o o o o o a a a a a -'],
  [/ii/, 'i i i ee'],
  [/uu/, 'u u u oo'],
  [/rri/, 'ri'],
  [/oi/, 'oi oi oi ai'],
  [/ou/, 'ou ou au ow'],
  [/i/, 'i i i i i i i i i i i ee e'],
  [/u/, 'u u u u u u u u u oo o'],
  [/e/, 'e e e e e e e e e e e a ae'],
  [/o/, 'u o'],
  [/(?:sh|S|s)(?=[kTtpbmnNc])/, 's s sh'],
  [/sh|S/, 'x x s sh sh sh h'],
  [/s/, 'x x s s s sh h'],
  [/ch/, 's s s c ch chh sh'],
  [/c/, 's s ch ch c'],
  [/j(?!h)/, 'j j j j z'],
  [/z/, 'j j j z y'],
  [/ph/, 'ph f'],
  [/bh/, 'bh bh v'],
  [/(?<=[aeiou])w/, 'w w w v b'],
  [/(?<=i)y(?=aa)/, 'y y -'],
  [/(?<=a)y$/, 'y i i y e'],
  [/Ng/, 'ng'],
  [/nG/, 'n y'],
  [/X/, 'khy khy kh ksh kkh'],
  [/G/, 'gy gy gy g gn'],
  [/Rh/, 'rh r'],
  [/H/, '- h'],
  [/\^/, '- - - n'],
  [/[^a-zA-Z]/, '-'],
];

const HABIT_PATTERN = new RegExp(
  HABITS.map(([pattern]) => `(${pattern.source})`).join('|'),
  'g',
);

/** A conjunct, a verb ending after an apostrophe, or a future verb ending. */
const PRONOUNCED_FINAL_VOWEL = /(?:\u09CD.|'ব|[িা]ব)$/;

/** Appends the final inherent vowel, which the scheme omits, where it is spoken. */
export function addFinalVowel(schemeSpelling: string, word: string): string {
  return PRONOUNCED_FINAL_VOWEL.test(word)
    ? `${schemeSpelling}a`
    : schemeSpelling;
}

/** Each habit cycles through its choices, so the output is reproducible. */
export function convertToEverydaySpellings(
  schemeSpellings: string[],
): string[] {
  const useCounts = HABITS.map(() => 0);
  return schemeSpellings.map(spelling =>
    spelling
      .replace(HABIT_PATTERN, (_match, ...groups: unknown[]) => {
        const habitIndex = groups.findIndex(group => group !== undefined);
        const choices = HABITS[habitIndex][1].split(' ');
        return choices[useCounts[habitIndex]++ % choices.length].replace(
          '-',
          '',
        );
      })
      .toLowerCase(),
  );
}
