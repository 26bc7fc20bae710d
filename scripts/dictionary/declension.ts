/**
 * The ergative, instrumental and additive endings, by the last letter of the
 * stem. A final conjunct has none, because its spelling does not show whether
 * a vowel follows it (কান্ধেৰে, but যত্নৰে).
 */
const VARIABLE_ENDINGS = [
  {
    stemEnd: /(?<!\u09CD)[ক-হৰৱ]\u09BC?$/,
    ergative: 'ে',
    instrumental: 'েৰে',
    additive: 'ো',
  },
  { stemEnd: /.{2}া$/, ergative: 'ই', instrumental: 'ৰে', additive: 'ও' },
  { stemEnd: /[িী]$/, ergative: 'য\u09BCে', instrumental: 'ৰে', additive: 'ও' },
  { stemEnd: /[ুোউ]$/, ergative: 'ৱে', instrumental: 'ৰে', additive: 'ও' },
];

function addCases(stem: string, isAnimate: boolean): string[] {
  const endings = ['', 'ৰ', 'লৈ', isAnimate ? 'ক' : 'ত'];
  const variable = VARIABLE_ENDINGS.find(({ stemEnd }) => stemEnd.test(stem));
  if (variable) {
    endings.push(
      isAnimate ? variable.ergative : variable.instrumental,
      variable.additive,
    );
  }
  return endings.map(ending => stem + ending);
}

/**
 * Expands rows of `animate` or `inanimate`, classifiers and nouns. `-` is the
 * absence of a classifier.
 */
export function expandNouns(rows: readonly string[][]): string[] {
  return rows.flatMap(([animacy, classifiers, nouns]) => {
    if (!/^(?:in)?animate$/.test(animacy) || !nouns) {
      throw new Error(
        `Expected animate or inanimate, classifiers and nouns in the row starting with "${animacy}"`,
      );
    }
    return nouns
      .split(' ')
      .flatMap(noun =>
        classifiers
          .split(' ')
          .map(classifier => (classifier === '-' ? noun : noun + classifier)),
      )
      .flatMap(stem => addCases(stem, animacy === 'animate'));
  });
}
