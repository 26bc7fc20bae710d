import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tint } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import type { LabeledAction } from './types';

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title?: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({
  icon,
  tint = 'blue',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tint={tint} size={64} />
      {title !== undefined && (
        <AppText variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { minWidth: 140 },
});
