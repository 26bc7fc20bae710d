import { memo, type ReactElement } from 'react';
import type { KeyboardLayouts } from '../../keyboard/KeyboardLayouts';
import type { PageId } from '../../keyboard/types';
import { positionKeys } from './geometry';
import { useKeyboardStyle } from './keyboardStyle';
import { KeyButton } from './KeyButton';
import type { KeyStatus } from './spokenNames';
import type { KeyCallbacks } from './useKeyGesture';

interface KeyGridProps extends KeyStatus {
  layouts: KeyboardLayouts;
  page: PageId;
  callbacks: KeyCallbacks;
}

function Keys({
  layouts,
  page,
  callbacks,
  ...status
}: KeyGridProps): ReactElement[] {
  const style = useKeyboardStyle();
  const keys = positionKeys(layouts, { ...status, page }, style);
  return keys.map((positionedKey, index) => (
    <KeyButton
      key={index}
      positionedKey={positionedKey}
      status={status}
      callbacks={callbacks}
    />
  ));
}

/** Renders again only when the page or its status changes, not on each key press. */
export const KeyGrid = memo(Keys);
