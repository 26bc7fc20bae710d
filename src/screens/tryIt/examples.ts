import type { LayoutId } from '../../engine/types';

interface Example {
  keys: string;
  result: string;
}

const LETTER_KEY_EXAMPLES: Example[] = [
  { keys: 'ক + ◌ি', result: 'কি' },
  { keys: 'ক + ◌্ + ষ', result: 'ক্ষ' },
  { keys: 'প + ◌্ + ৰ', result: 'প্ৰ' },
];

export const EXAMPLES: Record<LayoutId, Example[]> = {
  phonetic: [
    { keys: 'namaskaar', result: 'নমস্কাৰ' },
    { keys: 'asam', result: 'অসম' },
    { keys: 'bhaal', result: 'ভাল' },
  ],
  simple: LETTER_KEY_EXAMPLES,
  old: LETTER_KEY_EXAMPLES,
};
