import { readTable } from '../../scripts/dictionary/tables';

describe.each(['assameseWords.tsv', 'englishWords.tsv', 'wordPairs.tsv'])(
  '%s',
  fileName => {
    const counts = readTable(fileName).map(row => Number(row.at(-1)));

    test('has positive integer counts', () => {
      expect(
        counts.filter(count => !Number.isInteger(count) || count < 1),
      ).toEqual([]);
    });

    test('lists the highest count first', () => {
      expect(
        counts.filter((count, index) => count > counts[index - 1]),
      ).toEqual([]);
    });
  },
);
