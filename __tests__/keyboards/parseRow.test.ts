import { parseRow } from '../../scripts/keyboards/parseRow';

const context = {
  mode: 'en',
  digitScript: 'en',
  columnCount: 5,
  alternatives: { e: 'é' },
  hasNumberRow: false,
};

test('fill keys share the free columns', () => {
  const { keys } = parseRow('{shift} a b {backspace}', context);
  expect(keys.map(key => key.width)).toEqual([1.5, 1, 1, 1.5]);
});

test('a short row without fill keys is centred', () => {
  expect(parseRow('a b c d', context).indent).toBe(0.5);
});

test('a sign is labelled on a dotted circle', () => {
  expect(parseRow('া', context).keys[0]).toMatchObject({
    text: 'া',
    label: '◌া',
  });
});

test('a capital takes the capitals of its alternatives', () => {
  expect(parseRow('E', context).keys[0].alternatives[0].text).toBe('É');
});

test('a lone brace is a character', () => {
  expect(parseRow('{ }', context).keys.map(key => key.text)).toEqual([
    '{',
    '}',
  ]);
});

test('an undefined key name is reported', () => {
  expect(() => parseRow('{shfit}', context)).toThrow(
    'Key {shfit} is not defined',
  );
});

test('a row that exceeds the column count is reported', () => {
  expect(() => parseRow('{space} a {enter}', context)).toThrow(
    'wider than 5 columns',
  );
});
