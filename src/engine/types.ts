export const LAYOUT_IDS = ['phonetic', 'simple', 'old'] as const;
export type LayoutId = (typeof LAYOUT_IDS)[number];

/** The script of a word, and the keyboard's As/En mode. */
export type Script = 'as' | 'en';

/** Reads a file of assets/generated/ by its name. */
export interface AssetReader {
  readText(fileName: string): Promise<string>;
}
