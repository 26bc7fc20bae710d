import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/**
 * Ends a window's content above the keyboard, because Android does not resize
 * an edge-to-edge window. The safe area is measured inside the padding, so its
 * bottom inset is 0 while the keyboard covers the navigation bar.
 */
export function KeyboardAvoidingRoot({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
