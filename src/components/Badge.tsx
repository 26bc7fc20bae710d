import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADII, SPACING, TONES, type Tone } from '../styles/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
  },
});
