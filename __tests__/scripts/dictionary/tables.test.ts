import {
  expandVocabulary,
  parseTable,
} from '../../../scripts/dictionary/tables';

const expandText = text =>
  Object.fromEntries(expandVocabulary(parseTable(text)));

test('parseTable ignores comments, blank lines, a BOM and CRLF', () => {
  expect(parseTable('\uFEFF# note\r\n\r\na\t1\r\n')).toEqual([['a', '1']]);
});

test('expandVocabulary lists each word with each ending', () => {
  expect(expandText('5\tapp link\t- s')).toEqual({
    app: 5,
    apps: 5,
    link: 5,
    links: 5,
  });
});

test('expandVocabulary keeps the highest frequency of a repeated word', () => {
  expect(expandText('9\tapp\n5\tapp')).toEqual({ app: 9 });
});

test('expandVocabulary normalizes its words', () => {
  expect(expandText('5\tসম\u09DF')).toEqual({ 'সময\u09BC': 5 });
});

test('expandVocabulary names a row that has no frequency', () => {
  expect(() => expandText('app link')).toThrow('app link');
});
