import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tint } from '../styles/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';

interface CardHeaderProps {
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle?: string;
}

export function CardHeader({
  icon,
  tint,
  title,
  subtitle,
}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconSquare icon={icon} tint={tint} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
