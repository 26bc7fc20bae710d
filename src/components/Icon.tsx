import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../styles/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
