import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSideEdges } from '../hooks/useDrawerLayout';
import { SIZES, SPACING } from '../styles/tokens';
import { ToastBar } from './ToastBar';

/** The bottom padding that keeps a list's last row clear of `floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = SIZES.floatingButton + SPACING.xl;

interface ScreenProps {
  children: ReactNode;
  /** Pass false when the content is a list that scrolls itself. It then has no padding. */
  scrollable?: boolean;
  maxWidth?: number;
  /** A `floating` button in the bottom corner, which a toast pushes up. */
  floatingAction?: ReactNode;
}

/** The root of every screen: safe areas, a centred column and the toast. */
export function Screen({
  children,
  scrollable = true,
  maxWidth = SIZES.contentMaxWidth,
  floatingAction,
}: ScreenProps): ReactElement {
  const sideEdges = useSideEdges();
  const columnStyle = [styles.column, { maxWidth }];
  return (
    <SafeAreaView edges={[...sideEdges, 'bottom']} style={styles.fill}>
      <View style={styles.fill}>
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        <View style={[styles.column, styles.overlay]}>
          {floatingAction}
          <ToastBar />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  overlay: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    gap: SPACING.md,
    maxWidth: SIZES.contentMaxWidth,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
});
