import {
  getInteger,
  MAX_PACKED_INTEGER,
  packIntegers,
} from '../../../src/engine/suggestions/packedIntegers';

test('every packed integer survives JSON in UTF-8', () => {
  const values = Array.from(
    { length: MAX_PACKED_INTEGER + 1 },
    (_, value) => value,
  );
  const bytes = Buffer.from(JSON.stringify(packIntegers(values)));
  const integers = JSON.parse(bytes.toString());
  expect(values.map((_, index) => getInteger(integers, index))).toEqual(values);
});

test.each([-1, 0.5, NaN, MAX_PACKED_INTEGER + 1])('%d is rejected', value => {
  expect(() => packIntegers([value])).toThrow(RangeError);
});
