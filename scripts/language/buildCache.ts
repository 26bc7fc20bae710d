import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export interface CachedBuild {
  inputDirectories: string[];
  outputDirectory: string;
  /** Holds the hashes of the last build's input and output. */
  stampPath: string;
  build(): void;
}

/** Excludes the temporary files of a concurrent build. */
const HASHED_FILE_NAME = /\.(?:json|ts|tsv)$/;

function hashDirectory(directory: string): string {
  const hash = createHash('sha256');
  const fileNames = readdirSync(directory, {
    encoding: 'utf8',
    recursive: true,
  });
  for (const fileName of fileNames
    .filter(name => HASHED_FILE_NAME.test(name))
    .sort()) {
    hash.update(fileName).update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex');
}

/** Skips `build` while the content of its input and output is unchanged. */
export function runCachedBuild({
  inputDirectories,
  outputDirectory,
  stampPath,
  build,
}: CachedBuild): void {
  mkdirSync(outputDirectory, { recursive: true });
  const inputHashes = inputDirectories.map(hashDirectory);
  const computeStamp = (): string =>
    [...inputHashes, hashDirectory(outputDirectory)].join('\n');
  if (
    existsSync(stampPath) &&
    readFileSync(stampPath, 'utf8') === computeStamp()
  ) {
    return;
  }
  build();
  mkdirSync(path.dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, computeStamp());
}
