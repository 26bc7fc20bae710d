import {
  correctWord,
  findCommonerVariants,
} from '../../../scripts/dictionary/misspellings';

const createMap = entries => new Map(Object.entries(entries));

test('findCommonerVariants pairs a word with its commoner confusable spelling', () => {
  const counts = createMap({ গ্ৰহন: 2, গ্ৰহণ: 50, গ্ৰহ: 9 });
  expect(findCommonerVariants(counts)).toEqual(createMap({ গ্ৰহন: 'গ্ৰহণ' }));
});

describe('correctWord', () => {
  const corrections = createMap({
    পৰিমান: 'পৰিমাণ',
    মুল: 'মূল',
    অৰ্থাত: 'অৰ্থাৎ',
  });
  const counts = createMap({ মূলৰ: 4 });

  test.each([
    ['corrects a labelled misspelling', 'পৰিমান', 'পৰিমাণ'],
    ['corrects an inflection of a long stem', 'পৰিমানটোৰ', 'পৰিমাণটোৰ'],
    ['corrects an attested inflection of a short stem', 'মুলৰ', 'মূলৰ'],
    ['keeps an unattested inflection of a short stem', 'মুলজন', 'মুলজন'],
    ['keeps a word whose correction is malformed', 'অৰ্থাতে', 'অৰ্থাতে'],
    ['corrects the last part of a compound', 'দেশসমুহৰ', 'দেশসমূহৰ'],
    ['keeps the verb নাভাবে', 'নাভাবে', 'নাভাবে'],
  ])('%s', (_, word, expectedWord) => {
    expect(correctWord(word, corrections, counts)).toBe(expectedWord);
  });
});
