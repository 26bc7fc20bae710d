import { readTable } from '../../scripts/dictionary/tables';
import {
  getMatchKey,
  normalizeText,
} from '../../src/engine/text/normalization';
import { isWellFormedWord } from '../../src/engine/text/orthography';

const words = readTable('assameseWords.tsv').map(([word]) => word);
const wordSet = new Set(words);
const matchKeys = new Set(words.map(getMatchKey));

describe('assameseWords.tsv', () => {
  test('has at least 70,000 words', () => {
    expect(words.length).toBeGreaterThanOrEqual(70000);
  });

  test('has only well-formed words', () => {
    expect(words.filter(word => !isWellFormedWord(word))).toEqual([]);
  });

  test('has only normalized words', () => {
    expect(words.filter(word => normalizeText(word) !== word)).toEqual([]);
  });

  test('has one row for each match key', () => {
    expect(matchKeys.size).toBe(words.length);
  });

  test('has no lone consonant', () => {
    expect(words.filter(word => /^[ক-হৰৱ]\u09BC?$/.test(word))).toEqual([]);
  });

  test.each(['মই', 'তুমি', 'আপুনি', 'ভাল', 'আছোঁ', "হ'ব", 'ধন্যবাদ'])(
    'ranks the conversational word %s in the top 500',
    word => {
      expect(words.slice(0, 500)).toContain(word);
    },
  );

  test.each(['তেজা', 'সুভদ্ৰাৰ', 'কচক', 'টমৰ', 'জংকি'])(
    'ranks the story character %s below the top 5,000',
    word => {
      expect(words.slice(0, 5000).includes(word)).toBe(false);
    },
  );

  test.each(['ৰান্ধিছিলা', 'নুশুলি', 'খেলোঁতে', 'ছাতিটো', 'মেকুৰীজনীক'])(
    'lists the everyday form %s',
    word => {
      expect(wordSet.has(word)).toBe(true);
    },
  );

  test.each(['হোৱাটছএপ', 'ছেলফি', 'ৰঙালী', 'ডিব্ৰুগড়', 'শইকীয়া', "ভিডিঅ'"])(
    'lists %s',
    word => {
      expect(wordSet.has(word)).toBe(true);
    },
  );

  test.each(['গ্ৰহনৰ', 'সমুহক', 'উপাদানসমুহৰ', "ৰামায়ণ'ৰ", "বঁটা'"])(
    'omits %s',
    word => {
      expect(wordSet.has(word)).toBe(false);
    },
  );
});

describe('wordPairs.tsv', () => {
  const pairs = readTable('wordPairs.tsv').map(row => row.slice(0, 2));

  test('has at most 150,000 rows', () => {
    expect(pairs.length).toBeLessThanOrEqual(150000);
  });

  test('has only listed words', () => {
    expect(pairs.flat().filter(word => !wordSet.has(word))).toEqual([]);
  });

  test('has no duplicate pair', () => {
    expect(new Set(pairs.map(String)).size).toBe(pairs.length);
  });
});

describe('misspellings.tsv', () => {
  const rows = readTable('misspellings.tsv');
  const corrections = new Map(rows);

  test('has at least 500 misspellings', () => {
    expect(rows.length).toBeGreaterThanOrEqual(500);
  });

  test('lists each misspelling once, in order', () => {
    expect(rows.map(([word]) => word)).toEqual([...corrections.keys()].sort());
  });

  test('has only normalized words', () => {
    expect(rows.flat().filter(word => normalizeText(word) !== word)).toEqual(
      [],
    );
  });

  test('has only corrections that are listed words', () => {
    expect(rows.filter(([, correction]) => !wordSet.has(correction))).toEqual(
      [],
    );
  });

  test('has no misspelling that is a listed word', () => {
    expect(rows.filter(([word]) => matchKeys.has(getMatchKey(word)))).toEqual(
      [],
    );
  });

  test.each([
    ['পৰিক্ষা', 'পৰীক্ষা'],
    ['সমুহ', 'সমূহ'],
    ['গ্ৰহন', 'গ্ৰহণ'],
    ['পৰিস্কাৰ', 'পৰিষ্কাৰ'],
    ['হিছাপে', 'হিচাপে'],
    ['প্ৰযোয্য', 'প্ৰযোজ্য'],
    ['বহুটো', 'বহুতো'],
    ['জৰিত', 'জড়িত'],
    ['কেবল', 'কেৱল'],
    ['অৰ্থাত', 'অৰ্থাৎ'],
    ['আছো', 'আছোঁ'],
    ['হব', "হ'ব"],
  ])('corrects %s to %s', (misspelling, expectedCorrection) => {
    expect(corrections.get(misspelling)).toBe(expectedCorrection);
  });

  test.each(['প্ৰসাৰ', 'প্ৰচাৰ', 'কলা', "ক'লা", 'বল', "ব'ল", 'মল', 'কব'])(
    'leaves the valid word %s in the word table',
    word => {
      expect(wordSet.has(word)).toBe(true);
    },
  );
});

describe('conjuncts.tsv', () => {
  const rows = readTable('conjuncts.tsv');
  const getRows = base => rows.filter(row => row[0] === base);
  const getTopThree = base =>
    getRows(base)
      .slice(0, 3)
      .map(([, conjunct]) => conjunct);

  test('ranks ক্ষ, ক্ত and ক্ৰ first for ক', () => {
    expect(getTopThree('ক')).toEqual(['ক্ষ', 'ক্ত', 'ক্ৰ']);
  });

  test('ranks ত্ৰ in the top three for ত', () => {
    expect(getTopThree('ত')).toContain('ত্ৰ');
  });

  test('joins each base to exactly one consonant', () => {
    for (const [base, conjunct] of rows) {
      expect(conjunct).toMatch(new RegExp(`^${base}\u09CD[ক-হৰ]$`));
    }
  });

  test('numbers the ranks of each base from 1', () => {
    for (const [base] of rows) {
      const ranks = getRows(base).map(([, , rank]) => Number(rank));
      expect(ranks).toEqual(ranks.map((_, index) => index + 1));
    }
  });
});
