import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import type { KeyboardIconId } from '../../keyboard/keyboardAssets';
import { containsAssamese, getFontStyle } from '../../styles/typography';
import { Icon, type IconName } from '../Icon';
import { useKeyboardStyle } from './keyboardStyle';

/** Larger than any key label, so that a label is measured without clipping. */
const MEASURING_BOX_SIZE = 160;

interface KeyboardTextProps extends TextProps {
  children: string;
  size: number;
  color: string;
  isBold?: boolean;
}

/** One line at a fixed size: keys cannot grow with the phone's text size. */
export function KeyboardText({
  size,
  color,
  isBold = false,
  style,
  ...textProps
}: KeyboardTextProps): ReactElement {
  const fontStyle = getFontStyle(size, containsAssamese(textProps.children));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[fontStyle, { color }, isBold && styles.bold, style]}
      {...textProps}
    />
  );
}

interface FittedContentProps {
  maxWidth: number;
  children: ReactElement;
}

/** Scales a label down by its measured width. */
export function FittedContent({
  maxWidth,
  children,
}: FittedContentProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = width > maxWidth ? maxWidth / width : 1;
  return (
    <View style={[styles.measuringBox, { transform: [{ scale }] }]}>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}

interface KeyboardIconProps {
  id: KeyboardIconId;
  size: number;
  color: string;
}

export function KeyboardIcon({
  id,
  size,
  color,
}: KeyboardIconProps): ReactElement {
  const { icons } = useKeyboardStyle().theme;
  return <Icon name={icons[id] as IconName} size={size} style={{ color }} />;
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  measuringBox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MEASURING_BOX_SIZE,
    height: MEASURING_BOX_SIZE,
    pointerEvents: 'none',
  },
});
