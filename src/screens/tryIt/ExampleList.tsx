import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useSettings } from '../../context/SettingsContext';
import type { LayoutId } from '../../engine/types';
import { useStrings } from '../../hooks/useStrings';
import { tryItStrings } from '../../localization/strings/tryIt';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';
import { EXAMPLES } from './examples';

interface ExampleListProps {
  layout: LayoutId;
}

export function ExampleList({ layout }: ExampleListProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(tryItStrings);
  const { suggestions } = useSettings();
  const examples = EXAMPLES[layout].filter(
    ({ isSuggested }) => suggestions || !isSuggested,
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.examples}
    >
      {examples.map(({ keys, result, isSuggested }) => (
        <View
          key={keys}
          accessible
          style={[styles.example, isSuggested && styles.suggestedExample]}
        >
          <AppText
            variant="caption"
            color={isSuggested ? 'accent' : 'secondaryText'}
          >
            {isSuggested ? `${keys} + ${strings.suggestion}` : keys}
          </AppText>
          <AppText>{result}</AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  examples: { gap: SPACING.xs },
  example: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.inset,
  },
  suggestedExample: { backgroundColor: colors.accentSurface },
}));
