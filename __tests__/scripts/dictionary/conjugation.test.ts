import {
  conjugateVerb,
  expandVerbs,
  negateVerb,
} from '../../../scripts/dictionary/conjugation';

test.each([
  ['কৰে', 'নকৰে'],
  ['শুনে', 'নুশুনে'],
  ['খোৱা', 'নোখোৱা'],
  ['আহে', 'নাহে'],
  ['ওলাল', 'নোলাল'],
  ['গৈছিল', 'নগৈছিল'],
])('negates %s as %s', (form, expected) => {
  expect(negateVerb(form)).toBe(expected);
});

test.each([
  ['কৰ', 'কৰোঁ কৰা কৰক কৰিছিলি কৰোঁতে কৰিবলৈ কৰিলত নকৰাকৈ'],
  ['সোধ', 'সোধে সুধিলে নোসোধে নুসুধিবা'],
  ['পা', 'পাওঁ পাৱ পোৱা পাইছোঁ পালেগৈ পালেহি পায়েই'],
  ['পঠিয়া', 'পঠিওৱা পঠিয়াম'],
  ['দেখুৱা', 'দেখুওৱা দেখুৱালে'],
  ["যাওঁ/যাৱ/যায়/যাওক/যোৱা/গৈ/গ'/যা", "গৈছোঁ গ'লোঁ যাম নোযোৱা"],
])('conjugates %s', (entry, expectedForms) => {
  expect(conjugateVerb(entry, false)).toEqual(
    expect.arrayContaining(expectedForms.split(' ')),
  );
});

test('only an intransitive verb has a third-person past in ল', () => {
  const forms = expandVerbs([
    ['intransitive', 'আহ'],
    ['transitive', 'কৰ'],
  ]);
  expect(['আহিল', 'কৰিল'].filter(form => forms.includes(form))).toEqual([
    'আহিল',
  ]);
});

test('rejects an irregular root without principal parts', () => {
  expect(() => conjugateVerb('দি', false)).toThrow('8 principal parts');
});

test('rejects a row with an unknown transitivity', () => {
  expect(() => expandVerbs([['causative', 'কৰা']])).toThrow('"causative"');
});
