import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TINTS, type Tint } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.55;
const RADIUS_RATIO = 0.28;

interface IconSquareProps {
  icon: IconName;
  /** `onPrimary` is for a square on a filled blue row. */
  tint: Tint | 'onPrimary';
  size?: number;
}

export function IconSquare({
  icon,
  tint,
  size = 36,
}: IconSquareProps): ReactElement {
  const { scheme, colors } = useTheme();
  const tintColors =
    tint === 'onPrimary'
      ? { icon: colors.onPrimary, surface: colors.onPrimaryOverlay }
      : TINTS[scheme][tint];
  return (
    <View
      style={[
        styles.square,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_RATIO,
          backgroundColor: tintColors.surface,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        style={{ color: tintColors.icon }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
