import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { WrappingRow } from '../../components/WrappingRow';
import { useStrings } from '../../hooks/useStrings';
import { wordsStrings } from '../../localization/strings/words';
import { SPACING } from '../../styles/tokens';

interface HiddenWordRowProps {
  word: string;
  onRestore(word: string): void;
}

export function HiddenWordRow({
  word,
  onRestore,
}: HiddenWordRowProps): ReactElement {
  const strings = useStrings(wordsStrings);
  return (
    <View style={styles.row}>
      <WrappingRow
        trailing={
          <Button
            variant="text"
            icon="arrow-undo"
            label={strings.restore}
            accessibilityLabel={strings.formatRestoreLabel(word)}
            onPress={() => onRestore(word)}
          />
        }
      >
        <AppText variant="word">{word}</AppText>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, paddingLeft: SPACING.lg },
});
