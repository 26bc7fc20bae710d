import { useCallback, useState } from 'react';
import { LAYOUT_IDS, type LayoutId } from '../../engine/types';
import type { TypingAssets } from './TypingAssetsLoader';
import {
  useKeyboardController,
  type DictionaryLoading,
  type KeyboardBinding,
} from './useKeyboardController';

interface PracticeKeyboard {
  keyboard: KeyboardBinding;
  selectLayout(layout: LayoutId): void;
  selectNextLayout(): void;
}

/** A keyboard inside a screen. It shows `defaultLayout` until the user selects another. */
export function usePracticeKeyboard(
  assets: TypingAssets,
  defaultLayout: LayoutId,
  dictionaryLoading: DictionaryLoading,
): PracticeKeyboard {
  const [selectedLayout, selectLayout] = useState<LayoutId | null>(null);
  const layout = selectedLayout ?? defaultLayout;
  const keyboard = useKeyboardController(assets, layout, dictionaryLoading);
  const selectNextLayout = useCallback(() => {
    selectLayout(
      LAYOUT_IDS[(LAYOUT_IDS.indexOf(layout) + 1) % LAYOUT_IDS.length],
    );
  }, [layout]);

  return { keyboard, selectLayout, selectNextLayout };
}
