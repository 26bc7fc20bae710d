import { splitPhrases } from '../../../scripts/dictionary/tokenization';

test.each([
  [
    'splits at punctuation',
    'মই যাম, তুমি আহা।',
    [
      ['মই', 'যাম'],
      ['তুমি', 'আহা'],
    ],
  ],
  ['splits at a line break', '\uFEFFমই\r\nতুমি', [['মই'], ['তুমি']]],
  [
    'splits at U+09F7, which is typed for a danda',
    'আছে\u09F7 মই',
    [['আছে'], ['মই']],
  ],
  ['normalizes an inner apostrophe', 'হ\u2019ব', [["হ'ব"]]],
  ['normalizes Bengali ra', 'ঘ\u09B0', [['ঘৰ']]],
  ['removes quote marks', "'অসম' নাম", [['অসম'], ['নাম']]],
  ['keeps a final apostrophe after অ', "ভিডিঅ' চাম", [["ভিডিঅ'", 'চাম']]],
  ['keeps a suffix with its number', '১৯৪৭ত দেশ', [['১৯৪৭ত', 'দেশ']]],
  ['removes a joiner that has no effect', 'ম\u200Cই', [['মই']]],
  ['keeps a ZWNJ between consonants', 'উদ্\u200Cযাপন', [['উদ্\u200Cযাপন']]],
  ['converts the legacy encoding of ৎ', 'উত্\u200Dসৱ', [['উৎসৱ']]],
  ['composes a vowel sign typed in two parts', 'ম\u09BE\u09C7ৰ', [['মোৰ']]],
])('%s', (_, text, expectedPhrases) => {
  expect(splitPhrases(text)).toEqual(expectedPhrases);
});
