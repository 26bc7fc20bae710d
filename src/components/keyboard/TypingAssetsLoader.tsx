import type { ReactElement } from 'react';
import {
  loadTransliterator,
  type Transliterator,
} from '../../engine/transliteration/Transliterator';
import type { AssetReader } from '../../engine/types';
import { useAsset } from '../../hooks/useAsset';
import { useStrings } from '../../hooks/useStrings';
import {
  loadKeyboardAssets,
  type KeyboardAssets,
} from '../../keyboard/keyboardAssets';
import { inAppKeyboardStrings } from '../../localization/strings/inAppKeyboard';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';

/** Everything that the keys need. The dictionary loads separately, while they already work. */
export interface TypingAssets extends KeyboardAssets {
  transliterator: Transliterator;
}

async function loadTypingAssets(assets: AssetReader): Promise<TypingAssets> {
  const [keyboardAssets, transliterator] = await Promise.all([
    loadKeyboardAssets(assets),
    loadTransliterator(assets),
  ]);
  return { ...keyboardAssets, transliterator };
}

interface TypingAssetsLoaderProps {
  children(assets: TypingAssets): ReactElement;
}

export function TypingAssetsLoader({
  children,
}: TypingAssetsLoaderProps): ReactElement {
  const strings = useStrings(inAppKeyboardStrings);
  const assets = useAsset(loadTypingAssets);
  switch (assets.status) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return <ErrorState message={strings.keysFailed} onRetry={assets.retry} />;
    case 'ready':
      return children(assets.value);
  }
}
