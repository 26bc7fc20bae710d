import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../styles/tokens';
import { isInRightHalf, positionPopup, type PositionedKey } from './geometry';
import { useKeyboardStyle } from './keyboardStyle';
import { KeyLabel } from './KeyLabel';
import type { KeyStatus } from './spokenNames';

interface KeyPopupProps {
  positionedKey: PositionedKey;
  status: KeyStatus;
  /** Null shows the key's preview instead of its alternatives. */
  alternativeIndex: number | null;
}

export function KeyPopup({
  positionedKey: { key, bounds },
  status,
  alternativeIndex,
}: KeyPopupProps): ReactElement {
  const style = useKeyboardStyle();
  const { colors } = style;
  const borderRadius = style.metrics.keyRadius;
  const cells = alternativeIndex === null ? [key] : key.alternatives;
  const popupBounds = positionPopup(bounds, cells.length, style);
  const cellSize = {
    width: popupBounds.width / cells.length,
    height: popupBounds.height,
  };
  return (
    <View
      testID="key-popup"
      style={[
        styles.popup,
        isInRightHalf(bounds, style) && styles.reversed,
        { ...popupBounds, borderRadius, backgroundColor: colors.popup },
      ]}
    >
      {cells.map((cell, index) => {
        const isSelected = index === alternativeIndex;
        const backgroundColor = isSelected ? colors.accentKey : colors.popup;
        return (
          <View
            key={cell.label}
            style={[
              styles.cell,
              { ...cellSize, borderRadius, backgroundColor },
            ]}
          >
            <KeyLabel
              keyData={cell}
              status={status}
              color={isSelected ? colors.accentKeyLabel : colors.label}
              keySize={cellSize}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  popup: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  reversed: { flexDirection: 'row-reverse' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
