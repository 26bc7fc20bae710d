import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { LayoutId } from '../../engine/types';
import { useStrings } from '../../hooks/useStrings';
import { tryItStrings } from '../../localization/strings/tryIt';
import { SIZES, SPACING } from '../../styles/tokens';
import { ExampleList } from './ExampleList';

interface EditorCardProps {
  layout: LayoutId;
  /** One row without the examples. */
  isCompact?: boolean;
  onClear(): void;
  children: ReactNode;
}

export function EditorCard({
  layout,
  isCompact = false,
  onClear,
  children,
}: EditorCardProps): ReactElement {
  const strings = useStrings(tryItStrings);
  const minHeight = SIZES.touchTarget * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.editor, { minHeight }]}>
        {/* Absolute, so that long text scrolls. On Android it would otherwise grow the card behind the keyboard. */}
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
      <View style={styles.footer}>
        {!isCompact && <ExampleList layout={layout} />}
        <Button variant="text" label={strings.clear} onPress={onClear} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  compactCard: { flexDirection: 'row', paddingVertical: SPACING.sm },
  editor: { flexGrow: 1, marginHorizontal: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
