import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../styles/tokens';

const MIN_MAIN_WIDTHS = { label: 120, sentence: 140 };

interface WrappingRowProps {
  leading?: ReactNode;
  children: ReactNode;
  trailing?: ReactNode;
  textKind?: keyof typeof MIN_MAIN_WIDTHS;
}

/** A row whose `trailing` control moves to its own line when the text needs the width. */
export function WrappingRow({
  leading,
  children,
  trailing,
  textKind = 'label',
}: WrappingRowProps): ReactElement {
  const flexBasis = MIN_MAIN_WIDTHS[textKind] * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.main, { flexBasis }]}>
        {leading}
        <View style={styles.text}>{children}</View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  main: {
    flexGrow: 1,
    // With flexShrink instead, Yoga would ignore flexBasis and never wrap the row.
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
