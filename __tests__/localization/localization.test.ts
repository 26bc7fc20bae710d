import assameseKeyboardStrings from '../../keyboards/strings/as.json';
import englishKeyboardStrings from '../../keyboards/strings/en.json';
import { formatDate, formatNumber } from '../../src/localization/formatting';
import { selectLanguage } from '../../src/localization/language';
import { commonStrings } from '../../src/localization/strings/common';

test.each([
  [['en', 'as'], 'en'],
  [['hi', 'as'], 'as'],
  [['bn'], 'en'],
])('the phone languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

test.each([
  ['en', '1,25,000'],
  ['as', '১,২৫,০০০'],
])('a number in %s has Indian grouping', (language, expectedText) => {
  expect(formatNumber(125000, language)).toBe(expectedText);
});

test.each([
  ['en', '8 January 2027'],
  ['as', '৮ জানুৱাৰী ২০২৭'],
])('a date in %s is the local day', (language, expectedText) => {
  const timestamp = new Date(2027, 0, 8, 0, 30).toISOString();
  expect(formatDate(timestamp, language)).toBe(expectedText);
});

test('the app and the keyboard use the same layout names', () => {
  expect(commonStrings.en.layoutNames).toEqual(
    englishKeyboardStrings.layoutNames,
  );
  expect(commonStrings.as.layoutNames).toEqual(
    assameseKeyboardStrings.layoutNames,
  );
});
