import {
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  getSoftKeyboardTop,
  subscribeToSoftKeyboard,
} from '../native/softKeyboard';

/**
 * Ends a window's content above the keyboard, because Android does not resize
 * an edge-to-edge window. The safe area is measured inside the padding, so its
 * bottom inset is 0 while the keyboard covers the navigation bar.
 *
 * KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
 */
export function KeyboardAvoidingRoot({
  children,
}: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0);
  const keyboardTop =
    useSyncExternalStore(subscribeToSoftKeyboard, getSoftKeyboardTop) ?? height;
  const paddingBottom = Math.max(height - keyboardTop, 0);
  return (
    <View
      testID="keyboard-avoiding-root"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.root, { paddingBottom }]}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
