import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { navigationStrings } from '../localization/strings/navigation';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SPACING } from '../styles/tokens';
import { AppText } from './AppText';

const LOGO_SIZE = 56;

interface BrandHeaderProps {
  subtitle: string;
}

export function BrandHeader({ subtitle }: BrandHeaderProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(navigationStrings);
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.logo}>
        <AppText
          variant="display"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.logoLetter}
        >
          ক
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="title">{strings.appName}</AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: {
    alignItems: 'center',
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  logoLetter: { fontSize: 32, lineHeight: LOGO_SIZE + SPACING.xs },
  text: { flex: 1 },
}));
