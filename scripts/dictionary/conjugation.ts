import { endsWithConsonant } from '../../src/engine/session/wordContext';

/** The forms from which all others follow. The examples are those of যা. */
type PrincipalParts = readonly [
  firstPerson: string, // যাওঁ
  intimateSecondPerson: string, // যাৱ
  thirdPerson: string, // যায়
  honorificImperative: string, // যাওক
  participle: string, // যোৱা, which is also the familiar second person
  conjunctive: string, // গৈ
  pastStem: string, // গ'
  futureStem: string, // যা
];

const PRINCIPAL_PART_COUNT = 8;
const PERFECT_ENDINGS = 'ছোঁ ছ ছা ছে ছিলোঁ ছিলি ছিলা ছিল ছানে';
const PAST_ENDINGS = 'লোঁ লি লা লে লেও';
const FUTURE_ENDINGS = 'ম বি বা ব';
/** An ো in a root's last syllable becomes ু before ি: সোধে, সুধি. */
const RAISED_VOWEL = /ো(?=ঁ?[ক-হৰ]\u09BC?$)/;
const VOWEL_SIGNS_BY_LETTER: Record<string, string | undefined> = {
  অ: '',
  আ: 'া',
  উ: 'ু',
  এ: 'ে',
  ও: 'ো',
};

function addEndings(stem: string, endings: string): string[] {
  return endings.split(' ').map(ending => stem + ending);
}

/** The prefix ন copies the verb's first vowel: নকৰে, নুশুনে, নাহে. */
export function negateVerb(form: string): string {
  const initialVowelSign = VOWEL_SIGNS_BY_LETTER[form[0]];
  if (initialVowelSign !== undefined) {
    return `ন${initialVowelSign}${form.slice(1)}`;
  }
  return `ন${'ািুেো'.includes(form[1]) ? form[1] : ''}${form}`;
}

function getConsonantRootParts(root: string): PrincipalParts {
  const stem = `${root.replace(RAISED_VOWEL, 'ু')}ি`;
  return [
    `${root}োঁ`,
    root,
    `${root}ে`,
    `${root}ক`,
    `${root}া`,
    stem,
    stem,
    stem,
  ];
}

function getVowelRootParts(root: string): PrincipalParts {
  const finalGlide = /(?:য\u09BC|ৱ)া$/;
  const participle = finalGlide.test(root)
    ? root.replace(finalGlide, 'ওৱা')
    : root.replace(/া$/, 'োৱা');
  return [
    `${root}ওঁ`,
    `${root}ৱ`,
    `${root}য\u09BC`,
    `${root}ওক`,
    participle,
    `${root}ই`,
    root,
    root,
  ];
}

function isPrincipalParts(parts: readonly string[]): parts is PrincipalParts {
  return parts.length === PRINCIPAL_PART_COUNT;
}

function parseVerb(entry: string): PrincipalParts {
  const parts = entry.split('/');
  if (isPrincipalParts(parts)) {
    return parts;
  }
  if (parts.length === 1 && endsWithConsonant(entry)) {
    return getConsonantRootParts(entry);
  }
  if (parts.length === 1 && entry.endsWith('া')) {
    return getVowelRootParts(entry);
  }
  throw new Error(
    `Expected a regular root or ${PRINCIPAL_PART_COUNT} principal parts; received "${entry}"`,
  );
}

/** `entry` is a regular root, or principal parts separated by slashes. */
export function conjugateVerb(
  entry: string,
  isIntransitive: boolean,
): string[] {
  const [
    firstPerson,
    intimateSecondPerson,
    thirdPerson,
    honorificImperative,
    participle,
    conjunctive,
    pastStem,
    futureStem,
  ] = parseVerb(entry);
  const thirdPersonPast = pastStem + (isIntransitive ? 'ল' : 'লে');
  const negatableForms = [
    firstPerson,
    intimateSecondPerson,
    thirdPerson,
    participle,
    ...addEndings(conjunctive, 'ছিলোঁ ছিল'),
    ...addEndings(pastStem, PAST_ENDINGS),
    thirdPersonPast,
    ...addEndings(futureStem, FUTURE_ENDINGS),
  ];
  return [
    ...negatableForms,
    ...[...negatableForms, `${participle}কৈ`].map(negateVerb),
    honorificImperative,
    conjunctive,
    `${honorificImperative}চোন`,
    ...addEndings(firstPerson, 'তে তেই চোন গৈ'),
    ...addEndings(participle, 'ৰ ত লৈকে টো চোন গৈ হি'),
    ...addEndings(conjunctive, PERFECT_ENDINGS),
    `${conjunctive.replace(/ই$/, '')}য\u09BCেই`,
    ...addEndings(thirdPersonPast, 'গৈ হি নে হেঁতেন'),
    ...addEndings(pastStem, 'লত লেই লেহে লানে লোঁহেঁতেন'),
    ...addEndings(futureStem, 'বই বলৈ বৰ বলগীয\u09BCা বানে বাচোন মগৈ'),
  ];
}

/** Expands rows of `transitive` or `intransitive`, and verbs. */
export function expandVerbs(rows: readonly string[][]): string[] {
  return rows.flatMap(([transitivity, entries]) => {
    if (!/^(?:in)?transitive$/.test(transitivity) || !entries) {
      throw new Error(
        `Expected transitive or intransitive, a tab and verbs in the row starting with "${transitivity}"`,
      );
    }
    return entries
      .split(' ')
      .flatMap(entry => conjugateVerb(entry, transitivity === 'intransitive'));
  });
}
