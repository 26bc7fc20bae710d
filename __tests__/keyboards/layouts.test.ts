import { generatedAssetReader } from '../../scripts/assets/generatedAssets';
import { listPageQueries } from '../../scripts/keyboards/buildLayouts';
import { LAYOUT_IDS } from '../../src/engine/types';
import {
  getCharacterName,
  loadKeyboardAssets,
} from '../../src/keyboard/keyboardAssets';
import { KEYPAD_IDS, PAGE_IDS } from '../../src/keyboard/types';

let assets;

beforeAll(async () => {
  assets = await loadKeyboardAssets(generatedAssetReader);
});

function getPage(overrides) {
  return assets.layouts.getPage({
    layout: 'phonetic',
    mode: 'as',
    page: 'letters',
    variant: 'text',
    digitScript: 'as',
    isTablet: false,
    ...overrides,
  });
}

const listKeys = rows => rows.flatMap(row => row.keys);
const listKeysAndAlternatives = rows =>
  listKeys(rows).flatMap(key => [key, ...key.alternatives]);
const joinLabels = keys => keys.map(key => key.label).join('');
const findKey = (rows, text) => listKeys(rows).find(key => key.text === text);

describe.each(LAYOUT_IDS)('the %s layout', layout => {
  test.each(['as', 'en'])(
    'reaches every symbol and both joiners in %s mode',
    mode => {
      const texts = PAGE_IDS.flatMap(page =>
        listKeysAndAlternatives(getPage({ layout, mode, page })),
      ).map(key => key.text);
      expect(texts).toEqual(
        expect.arrayContaining([
          ...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~₹৺\u200C\u200D',
        ]),
      );
    },
  );

  test('reaches all 95 printable ASCII characters without a long press', () => {
    const texts = PAGE_IDS.flatMap(page =>
      listKeys(getPage({ layout, mode: 'en', page })),
    ).map(key => (key.action === 'space' ? ' ' : key.text));
    const printable = Array.from({ length: 95 }, (_, index) =>
      String.fromCharCode(0x20 + index),
    );
    expect(texts).toEqual(expect.arrayContaining(printable));
  });

  test('shows QWERTY in En mode', () => {
    expect(joinLabels(listKeys(getPage({ layout, mode: 'en' })))).toContain(
      'qwertyuiopasdfghjklzxcvbnm',
    );
  });

  test('ends with the shared bottom row', () => {
    const { keys } = getPage({ layout }).at(-1);
    expect(keys.map(key => key.text || key.action)).toEqual([
      'symbols',
      'mode',
      'globe',
      ',',
      'space',
      '.',
      'enter',
    ]);
  });

  test('starts with a number row on tablets', () => {
    expect(joinLabels(getPage({ layout, isTablet: true })[0].keys)).toBe(
      '১২৩৪৫৬৭৮৯০',
    );
  });

  test.each([false, true])(
    'keeps its keys in position when shifted (tablet: %s)',
    isTablet => {
      const getWidths = page =>
        getPage({ layout, page, isTablet }).map(row =>
          row.keys.map(key => key.width),
        );
      expect(getWidths('shifted')).toEqual(getWidths('letters'));
    },
  );
});

test('each letter of Simple page 2 is a long press on page 1', () => {
  const alternatives = listKeys(getPage({ layout: 'simple' })).flatMap(
    key => key.alternatives,
  );
  const letters = listKeys(
    getPage({ layout: 'simple', page: 'shifted' }),
  ).filter(key => /^[\p{L}\p{M}]\u09BC?$/u.test(key.text));
  expect(alternatives.map(key => key.text)).toEqual(
    expect.arrayContaining(['ঈ', ...letters.map(key => key.text)]),
  );
});

test.each([
  ['as', 'as', '১২৩৪৫৬৭৮৯০'],
  ['as', 'en', '1234567890'],
  ['en', 'as', '1234567890'],
])('mode %s with digit script %s shows %s', (mode, digitScript, expected) => {
  expect(
    joinLabels(getPage({ mode, digitScript, page: 'symbols' })[0].keys),
  ).toBe(expected);
});

test('a long press on a digit gives the other digit script', () => {
  expect(findKey(getPage({ page: 'symbols' }), '7').alternatives).toMatchObject(
    [{ action: 'literal', text: '7', label: '7' }],
  );
});

test('the As full stop shows a danda and offers the apostrophe and a literal dot', () => {
  const key = findKey(getPage({}), '.');
  expect(key.label).toBe('।');
  expect(key.alternatives.slice(0, 2)).toMatchObject([
    { action: 'text', text: "'" },
    { action: 'literal', text: '.' },
  ]);
});

test('a number row replaces the digit alternatives', () => {
  expect(joinLabels(findKey(getPage({}), 'q').alternatives)).toBe('১');
  expect(findKey(getPage({ isTablet: true }), 'q').alternatives).toEqual([]);
});

test.each([
  ['email', '@'],
  ['uri', '/'],
])('the %s variant replaces the comma with %s', (variant, expected) => {
  expect(getPage({ variant }).at(-1).keys[3].text).toBe(expected);
});

test('the inApp variant has no emoji key', () => {
  const keys = PAGE_IDS.flatMap(page =>
    listKeysAndAlternatives(getPage({ page, variant: 'inApp' })),
  );
  expect(keys.map(key => key.action)).not.toContain('emoji');
});

test.each(KEYPAD_IDS)('the %s keypad has the ten ASCII digits', keypad => {
  expect(
    joinLabels(listKeys(assets.layouts.getKeypad(keypad))).replace(/\D/g, ''),
  ).toBe('1234567890');
});

test.each(['en', 'as'])(
  'every sign and symbol has a spoken name in %s',
  language => {
    const unnamedKeys = listKeysAndAlternatives([
      ...new Set(listPageQueries().flatMap(getPage)),
    ])
      .filter(key => /^[^\p{L}\p{N}]$/u.test(key.text))
      .filter(
        key => getCharacterName(key, assets.strings[language]) === key.label,
      );
    expect(unnamedKeys).toEqual([]);
  },
);
