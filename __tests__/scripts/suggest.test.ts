import { execFileSync } from 'node:child_process';

function runSuggest(input) {
  return execFileSync('node_modules/.bin/tsx', ['scripts/suggest.ts'], {
    input,
    encoding: 'utf8',
  })
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('prints one preview and strip per input line', () => {
  expect(runSuggest('\uFEFFnamaskaar\r\nকৰা\t\r\n\r\nমই\tbhal')).toEqual([
    {
      preview: 'নমস্কাৰ',
      suggestions: ['নমস্কাৰ', expect.any(String), 'namaskaar'],
    },
    { preview: '', suggestions: expect.arrayContaining(['হ\u09AF\u09BC']) },
    { preview: '', suggestions: [] },
    { preview: 'ভল', suggestions: ['ভাল', expect.any(String), 'bhal'] },
  ]);
});
