import {
  readAssameseSources,
  readAssameseText,
} from '../../../scripts/dictionary/assameseSources';

test('names the expected inputs when a path is missing', () => {
  expect(() => readAssameseSources(['leipzig.txt'])).toThrow(
    'leipzig, commonVoice, tesseractWords',
  );
});

test('rejects an input file that has no Assamese text', () => {
  expect(() =>
    readAssameseText(require.resolve('naughty-words/en.json')),
  ).toThrow('no Assamese text');
});
