import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { LayoutId } from '../../engine/types';
import { useStrings } from '../../hooks/useStrings';
import { tryItStrings } from '../../localization/strings/tryIt';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { EXAMPLES } from './examples';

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
  const styles = useStyles();
  const strings = useStrings(tryItStrings);
  const minHeight = SIZES.touchTarget * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.editor, { minHeight }]}>{children}</View>
      <View style={styles.footer}>
        {!isCompact && (
          <ScrollView
            horizontal
            aria-label={strings.examplesLabel}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.examples}
          >
            {EXAMPLES[layout].map(({ keys, result }) => (
              <View key={keys} accessible style={styles.example}>
                <AppText variant="caption" color="secondaryText">
                  {keys}
                </AppText>
                <AppText>{result}</AppText>
              </View>
            ))}
          </ScrollView>
        )}
        <Button variant="text" label={strings.clear} onPress={onClear} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  compactCard: { flexDirection: 'row', paddingVertical: SPACING.sm },
  editor: { flexGrow: 1, flexBasis: 0, paddingHorizontal: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  examples: { gap: SPACING.xs },
  example: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.inset,
  },
}));
