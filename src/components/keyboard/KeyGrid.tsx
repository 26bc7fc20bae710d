import { memo, type ReactElement } from 'react';
import { useSettings } from '../../context/SettingsContext';
import type { KeyboardLayouts } from '../../keyboard/KeyboardLayouts';
import type { Key, PageId } from '../../keyboard/types';
import { positionKeys } from './geometry';
import { useKeyboardStyle } from './keyboardStyle';
import { KeyButton } from './KeyButton';
import type { KeyStatus } from './spokenNames';

interface KeyGridProps extends KeyStatus {
  layouts: KeyboardLayouts;
  page: PageId;
  onPressKey(key: Key): void;
}

function Keys({
  layouts,
  page,
  onPressKey,
  ...status
}: KeyGridProps): ReactElement[] {
  const style = useKeyboardStyle();
  const { digitScript } = useSettings();
  const rows = layouts.getPage({
    layout: status.layout,
    mode: status.mode,
    page,
    variant: 'inApp',
    digitScript,
    isTablet: style.isTablet,
  });
  return positionKeys(rows, style).map((positionedKey, index) => (
    <KeyButton
      key={index}
      positionedKey={positionedKey}
      status={status}
      onPressKey={onPressKey}
    />
  ));
}

/** Renders again only when the page or its status changes, not on each key press. */
export const KeyGrid = memo(Keys);
