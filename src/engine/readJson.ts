import type { AssetReader } from './types';

export async function readJson<T>(
  assets: AssetReader,
  fileName: string,
): Promise<T> {
  return JSON.parse(await assets.readText(fileName));
}
