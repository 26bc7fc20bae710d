import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface TitleBlockProps {
  variant: 'title' | 'heading';
  title: string;
  subtitle?: string;
}

/** A heading above its caption. It takes the free width of a row. */
export function TitleBlock({
  variant,
  title,
  subtitle,
}: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
