import { endsWithConsonant } from '../../src/engine/session/wordContext';

const CASE_SUFFIXES = 'ৰ ক ত লৈ লৈকে তকৈ ৰপৰা'.split(' ');
const CLASSIFIERS =
  'টো টি খন খনি জন জনী জনা গৰাকী ডাল খিনি বিধ বোৰ বিলাক সমূহ সকল হঁত কেইটা কেইখন কেইজন'.split(
    ' ',
  );
const DERIVATIONAL_SUFFIXES =
  'ভাৱে কৈ মান যুক্ত হীন বিহীন পূৰ্ণ মূলক ভিত্তিক জনিত কাৰী বাসী ৰূপে স্বৰূপে স্থিত'.split(
    ' ',
  );
/** These follow a vowel: কৰি and কৰা give কৰিবলৈ and কৰাবলৈ. */
const VERB_SUFFIXES =
  'ছে ছিল ছোঁ ছিলোঁ ছা লে লোঁ লা ব বা বলৈ বৰ বলগীয়া ওঁতে'.split(' ');
const MIN_STEM_LENGTH = 2;

function addCaseSuffixes(stem: string): string[] {
  const suffixes = endsWithConsonant(stem)
    ? ['ে', 'েৰে']
    : ['ই', 'য়ে', 'ৱে', 'ৰে'];
  return ['', ...suffixes, ...CASE_SUFFIXES].map(suffix => stem + suffix);
}

function addParticles(stem: string): string[] {
  const particles = endsWithConsonant(stem) ? ['ো', 'ে', 'েই'] : ['ও', 'ই'];
  return ['', 'হে', ...particles].map(particle => stem + particle);
}

/** Lists each sequence of suffixes that can follow the last letter of `stem`. */
function listSuffixes(stem: string): Set<string> {
  const attach = (suffix: string): string => stem + suffix;
  const forms = [
    ...['', ...CLASSIFIERS].map(attach).flatMap(addCaseSuffixes),
    ...DERIVATIONAL_SUFFIXES.map(attach),
    ...(endsWithConsonant(stem) ? [] : VERB_SUFFIXES.map(attach)),
  ];
  return new Set(
    forms.flatMap(addParticles).map(form => form.slice(stem.length)),
  );
}

const SUFFIXES_AFTER_CONSONANT = listSuffixes('ক');
const SUFFIXES_AFTER_VOWEL = listSuffixes('আ');

/** Lists each reading of `word` as a stem and a suffix, longest stem first. */
export function splitSuffixes(
  word: string,
): { stem: string; suffix: string }[] {
  const splits = [];
  for (let offset = word.length - 1; offset >= MIN_STEM_LENGTH; offset--) {
    const stem = word.slice(0, offset);
    const suffix = word.slice(offset);
    const suffixes = endsWithConsonant(stem)
      ? SUFFIXES_AFTER_CONSONANT
      : SUFFIXES_AFTER_VOWEL;
    if (suffixes.has(suffix)) {
      splits.push({ stem, suffix });
    }
  }
  return splits;
}

/** A word is also its own stem. */
export function listStems(word: string): string[] {
  return [word, ...splitSuffixes(word).map(({ stem }) => stem)];
}
