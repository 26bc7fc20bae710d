import type { LayoutId } from '../../engine/types';

interface Example {
  keys: string;
  result: string;
  /** An everyday spelling: `result` is a suggestion, not the underlined preview. */
  isSuggested?: boolean;
}

const LETTER_KEY_EXAMPLES: Example[] = [
  { keys: 'ক + ◌ি', result: 'কি' },
  { keys: 'ক + ◌্ + ষ', result: 'ক্ষ' },
  { keys: 'প + ◌্ + ৰ', result: 'প্ৰ' },
];

export const EXAMPLES: Record<LayoutId, Example[]> = {
  phonetic: [
    { keys: 'namaskaar', result: 'নমস্কাৰ' },
    { keys: 'oxom', result: 'অসম', isSuggested: true },
    { keys: 'mai', result: 'মই' },
  ],
  simple: LETTER_KEY_EXAMPLES,
  old: LETTER_KEY_EXAMPLES,
};
