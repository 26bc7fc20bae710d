import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCachedBuild } from '../../../scripts/language/buildCache';

let directory;
let options;

const getPath = relativePath => path.join(directory, relativePath);

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'build-cache-'));
  mkdirSync(getPath('input/tables'), { recursive: true });
  writeFileSync(getPath('input/tables/words.tsv'), 'first');
  options = {
    inputDirectories: [getPath('input')],
    outputDirectory: getPath('output'),
    stampPath: getPath('build/stamp'),
    build: jest.fn(() => writeFileSync(getPath('output/words.json'), '[]')),
  };
  runCachedBuild(options);
  options.build.mockClear();
});

afterEach(() => rmSync(directory, { recursive: true }));

test('unchanged files skip the build', () => {
  runCachedBuild(options);
  expect(options.build).not.toHaveBeenCalled();
});

test('a changed input file runs the build', () => {
  writeFileSync(getPath('input/tables/words.tsv'), 'other');
  runCachedBuild(options);
  expect(options.build).toHaveBeenCalled();
});

test('a deleted output file runs the build', () => {
  rmSync(getPath('output/words.json'));
  runCachedBuild(options);
  expect(options.build).toHaveBeenCalled();
});
