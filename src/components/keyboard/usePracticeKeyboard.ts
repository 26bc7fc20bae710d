import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { LAYOUT_IDS, type LayoutId } from '../../engine/types';
import type { TypingAssets } from './TypingAssetsLoader';
import {
  useKeyboardController,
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
): PracticeKeyboard {
  const [selectedLayout, selectLayout] = useState<LayoutId | null>(null);
  const layout = selectedLayout ?? defaultLayout;
  const keyboard = useKeyboardController(assets, layout);
  const selectNextLayout = useCallback(() => {
    selectLayout(
      LAYOUT_IDS[(LAYOUT_IDS.indexOf(layout) + 1) % LAYOUT_IDS.length],
    );
  }, [layout]);

  // Coming back from another screen is a change of focus, which commits the buffer.
  useFocusEffect(keyboard.controller.commitComposition);

  return { keyboard, selectLayout, selectNextLayout };
}
