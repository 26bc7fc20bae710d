import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, SIZES } from '../styles/tokens';

interface TouchTargetProps extends PressableProps {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum size, a pressed state, a role and a label. */
export function TouchTarget({
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  return (
    <Pressable
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
