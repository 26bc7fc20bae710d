import {
  getMatchKey,
  normalizeText,
} from '../../../src/engine/text/normalization';

test('the match key of any two characters is their normalized lower-case form', () => {
  const assameseBlock = Array.from({ length: 0x80 }, (_, offset) =>
    String.fromCharCode(0x980 + offset),
  );
  const characters = [...assameseBlock, ..."azAZ'\u2019"];
  const pairs = characters.flatMap(first =>
    characters.map(second => first + second),
  );
  expect(
    pairs.filter(
      pair => getMatchKey(pair) !== normalizeText(pair).toLowerCase(),
    ),
  ).toEqual([]);
});
