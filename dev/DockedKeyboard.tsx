import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { InAppKeyboard } from '../src/components/keyboard/InAppKeyboard';
import {
  TypingAssetsLoader,
  type TypingAssets,
} from '../src/components/keyboard/TypingAssetsLoader';
import { useKeyboardController } from '../src/components/keyboard/useKeyboardController';
import type { LayoutId } from '../src/engine/types';
import { ComposingUnderline } from './ComposingUnderline';
import type { SimulatedKeyboardSetup } from './SimulatedKeyboardSetup';
import { connectField, useFocusedField, type TextField } from './textFields';

interface DockedKeyboardProps {
  keyboardSetup: SimulatedKeyboardSetup;
}

interface ConnectedKeyboardProps extends DockedKeyboardProps {
  assets: TypingAssets;
  layout: LayoutId;
  field: TextField;
}

function ConnectedKeyboard({
  keyboardSetup,
  assets,
  layout,
  field,
}: ConnectedKeyboardProps): ReactElement {
  const keyboard = useKeyboardController(assets, layout, 'onMount');
  const { controller, state } = keyboard;
  useEffect(() => connectField(field, controller), [field, controller]);
  useEffect(() => {
    keyboardSetup.activeKeyboardListeners.notify({ layout, mode: state.mode });
  }, [keyboardSetup, layout, state.mode]);
  return (
    <>
      <InAppKeyboard
        keyboard={keyboard}
        onGlobePress={keyboardSetup.switchToNextLayout}
      />
      <ComposingUnderline field={field} editor={state.editor} />
    </>
  );
}

/** Stands in for the system keyboard while a Kopou layout is the default. */
export function DockedKeyboard({
  keyboardSetup,
}: DockedKeyboardProps): ReactElement | null {
  const field = useFocusedField();
  const { defaultLayout } = useSyncExternalStore(
    keyboardSetup.stateListeners.subscribe,
    keyboardSetup.getState,
  );
  if (!field || !defaultLayout) {
    return null;
  }
  return (
    <TypingAssetsLoader>
      {assets => (
        <ConnectedKeyboard
          keyboardSetup={keyboardSetup}
          assets={assets}
          layout={defaultLayout}
          field={field}
        />
      )}
    </TypingAssetsLoader>
  );
}
