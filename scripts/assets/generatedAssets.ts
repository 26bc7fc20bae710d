import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { AssetReader } from '../../src/engine/types';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/generated');

/** Replaces the file atomically, because another npm command may be reading it. */
export function writeAsset(fileName: string, content: unknown): void {
  const assetPath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${assetPath}.${process.pid}`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(content));
  renameSync(temporaryPath, assetPath);
}

export const generatedAssetReader: AssetReader = {
  readText: fileName => readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'),
};
