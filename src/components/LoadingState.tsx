import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/strings/common';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings(commonStrings);
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <AppText color="secondaryText">{strings.loading}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
