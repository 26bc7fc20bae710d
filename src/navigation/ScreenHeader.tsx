import type { DrawerHeaderProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useIsDrawerPermanent, useSideEdges } from '../hooks/useDrawerLayout';
import { useStrings } from '../hooks/useStrings';
import { navigationStrings } from '../localization/strings/navigation';
import { createThemedStyles } from '../styles/createThemedStyles';
import { SIZES, SPACING } from '../styles/tokens';

export function ScreenHeader({
  navigation,
  options,
}: DrawerHeaderProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(navigationStrings);
  const isDrawerPermanent = useIsDrawerPermanent();
  const sideEdges = useSideEdges();

  return (
    <SafeAreaView edges={[...sideEdges, 'top']} style={styles.header}>
      <View style={[styles.row, isDrawerPermanent && styles.rowWithoutMenu]}>
        {!isDrawerPermanent && (
          <IconButton
            icon="menu"
            label={strings.openMenu}
            onPress={navigation.openDrawer}
          />
        )}
        <AppText variant="title" role="heading" style={styles.title}>
          {options.title}
        </AppText>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.xs,
  },
  rowWithoutMenu: { paddingHorizontal: SPACING.xl },
  title: { flex: 1 },
}));
