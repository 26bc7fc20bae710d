import { isConsonant, NUKTA } from '../../src/engine/text/characters';

const CASE_SUFFIXES = 'ৰ ক ত লৈ লৈকে তকৈ ৰপৰা'.split(' ');
const CLASSIFIERS =
  'টো টি খন খনি জন জনী জনা গৰাকী ডাল খিনি বিধ বোৰ বিলাক সমূহ সকল হঁত'.split(
    ' ',
  );
const MIN_STEM_LENGTH = 2;

function endsWithConsonant(text: string): boolean {
  return isConsonant(text.slice(-1)) || text.endsWith(NUKTA);
}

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

/** Lists each sequence of classifier, case and particle that `stem` takes. */
function listSuffixes(stem: string): Set<string> {
  return new Set(
    ['', ...CLASSIFIERS]
      .map(classifier => stem + classifier)
      .flatMap(addCaseSuffixes)
      .flatMap(addParticles)
      .map(form => form.slice(stem.length)),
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
