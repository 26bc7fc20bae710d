import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tint } from '../styles/tokens';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { TitleBlock } from './TitleBlock';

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
      <TitleBlock variant="heading" title={title} subtitle={subtitle} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
