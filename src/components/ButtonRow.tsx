import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../styles/tokens';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, which stack when the text size leaves too little room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && <View style={[styles.cell, { flexBasis }]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
