import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { LabeledAction } from './types';

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  color?: ColorName;
}

/** `label` is spoken and not shown. */
export function IconButton({
  icon,
  label,
  color,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <TouchTarget
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
