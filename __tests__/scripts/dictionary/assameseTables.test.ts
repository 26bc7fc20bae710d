import { buildAssameseTables } from '../../../scripts/dictionary/assameseTables';
import { splitPhrases } from '../../../scripts/dictionary/tokenization';

function buildTables({
  leipzig = '',
  similarLeipzig = '',
  commonVoice = '',
  chat = '',
  ...sources
}) {
  const { words, pairs } = buildAssameseTables({
    corpus: {
      leipzig: splitPhrases(leipzig),
      similarLeipzig: splitPhrases(similarLeipzig),
      commonVoice: splitPhrases(commonVoice),
      chat: splitPhrases(chat),
    },
    tesseractWords: new Set(),
    cldrWords: new Set(),
    inflectedWords: new Set(),
    vocabulary: new Map(),
    excludedWords: new Set(),
    corrections: new Map(),
    validWords: new Set(),
    ...sources,
  });
  return { words: Object.fromEntries(words), pairs: Object.fromEntries(pairs) };
}

describe('words', () => {
  test('a Leipzig occurrence counts 2 and a word only in Tesseract counts 1', () => {
    const { words } = buildTables({
      leipzig: 'অসম অসম',
      tesseractWords: new Set(['অসম', 'কপৌ']),
    });
    expect(words).toEqual({ অসম: 4, কপৌ: 1 });
  });

  test('Common Voice outweighs Leipzig', () => {
    const { words } = buildTables({ leipzig: 'অসম অসম', commonVoice: 'মই মই' });
    expect(words).toEqual({ অসম: 4, মই: 100 });
  });

  test('a chat word counts 50 at first and 100 after that', () => {
    expect(buildTables({ chat: 'মই যাম মই' }).words).toEqual({
      মই: 150,
      যাম: 50,
    });
  });

  test('a Leipzig phrase that resembles Common Voice counts extra', () => {
    const { words } = buildTables({
      leipzig: 'যাম যাম ৰাজ্য ৰাজ্য',
      similarLeipzig: 'যাম যাম',
    });
    expect(words).toEqual({ যাম: 42, ৰাজ্য: 4 });
  });

  test('an inflected form that no corpus has counts 5', () => {
    expect(buildTables({ inflectedWords: new Set(['ধুলোঁ']) }).words).toEqual({
      ধুলোঁ: 5,
    });
  });

  test('one Common Voice typo does not displace the correct spelling', () => {
    const { words } = buildTables({
      leipzig: 'তুমি',
      commonVoice: 'তূমি',
      tesseractWords: new Set(['তুমি']),
    });
    expect(words).toHaveProperty('তুমি');
  });

  test('the vocabulary sets a minimum frequency', () => {
    const { words } = buildTables({
      leipzig: 'তুমি',
      vocabulary: new Map([['তুমি', 50]]),
    });
    expect(words).toEqual({ তুমি: 50 });
  });

  test('a singleton with no other evidence is dropped', () => {
    expect(buildTables({ leipzig: 'কপৌ' }).words).toEqual({});
  });

  test('a singleton that Tesseract lists is kept', () => {
    const { words } = buildTables({
      leipzig: 'কপৌ',
      tesseractWords: new Set(['কপৌ']),
    });
    expect(words).toEqual({ কপৌ: 2 });
  });

  test('a singleton that is a listed stem plus a suffix is kept', () => {
    expect(buildTables({ leipzig: 'ঘৰ ঘৰ ঘৰখনলৈ' }).words).toEqual({
      ঘৰ: 4,
      ঘৰখনলৈ: 2,
    });
  });

  test('fragments, numbers and malformed tokens are dropped', () => {
    expect(
      buildTables({ commonVoice: 'ৰ টা ১২ abc কাি হ্য\u09BC' }).words,
    ).toEqual({});
  });

  test('a closing quote mark before a suffix is not an apostrophe', () => {
    expect(buildTables({ commonVoice: "অসম অসম'ৰ ক'ত" }).words).toEqual({
      অসম: 20,
      "ক'ত": 20,
    });
  });

  test('a rare confusable spelling of a frequent word is dropped', () => {
    const { words } = buildTables({
      leipzig: 'তূমি তূমি',
      commonVoice: 'তুমি তুমি',
    });
    expect(words).toEqual({ তুমি: 100 });
  });

  test('a joiner stays when most occurrences have it', () => {
    const leipzig = `${'উদ্\u200Cযাপন '.repeat(3)}উদ্যাপন`;
    expect(buildTables({ leipzig }).words).toEqual({ 'উদ্\u200Cযাপন': 8 });
  });

  test('an occasional joiner is removed', () => {
    expect(buildTables({ leipzig: 'শব্\u200Cদ শব্দ' }).words).toEqual({
      শব্দ: 4,
    });
  });
});

describe('pairs', () => {
  test('a pair seen once in Leipzig alone is dropped', () => {
    expect(buildTables({ leipzig: 'মই যাম। মই যাম। যাম মই।' }).pairs).toEqual({
      'মই\tযাম': 4,
    });
  });

  test('words on either side of a dropped token are not a pair', () => {
    expect(buildTables({ commonVoice: 'মই ১২ যাম' }).pairs).toEqual({});
  });
});

test('the counts of a misspelling go to its correction', () => {
  const tables = buildTables({
    leipzig: 'গ্ৰহন কৰে। গ্ৰহণ কৰে।',
    corrections: new Map([['গ্ৰহন', 'গ্ৰহণ']]),
  });
  expect(tables).toEqual({
    words: { গ্ৰহণ: 4, কৰে: 4 },
    pairs: { 'গ্ৰহণ\tকৰে': 4 },
  });
});
