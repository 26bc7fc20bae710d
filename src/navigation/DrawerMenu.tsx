import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { BrandHeader } from '../components/BrandHeader';
import type { IconName } from '../components/Icon';
import { IconSquare } from '../components/IconSquare';
import { TouchTarget } from '../components/TouchTarget';
import { useStrings } from '../hooks/useStrings';
import { navigationStrings } from '../localization/strings/navigation';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SPACING, type Tint } from '../styles/tokens';
import { ROUTE_NAMES, type RouteName } from './routes';

const ROUTE_ICONS: Record<RouteName, { icon: IconName; tint: Tint }> = {
  Setup: { icon: 'rocket', tint: 'blue' },
  TryIt: { icon: 'create', tint: 'purple' },
  MyWords: { icon: 'book', tint: 'green' },
  Backup: { icon: 'archive', tint: 'cyan' },
  Settings: { icon: 'settings', tint: 'orange' },
  Help: { icon: 'help-circle', tint: 'gray' },
};

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(navigationStrings);
  const isOpen = useDrawerStatus() === 'open';

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  function openScreen(routeName: RouteName): void {
    Keyboard.dismiss();
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.drawer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <BrandHeader subtitle={strings.tagline} />
        </View>
        <View role="menu" style={styles.menu}>
          {ROUTE_NAMES.map(routeName => {
            const isSelected = state.routes[state.index].name === routeName;
            const { icon, tint } = ROUTE_ICONS[routeName];
            return (
              <TouchTarget
                key={routeName}
                role="menuitem"
                aria-label={strings.screenTitles[routeName]}
                aria-selected={isSelected}
                onPress={() => openScreen(routeName)}
                style={[styles.item, isSelected && styles.selectedItem]}
              >
                <IconSquare
                  icon={icon}
                  tint={isSelected ? 'onPrimary' : tint}
                />
                <AppText
                  variant="button"
                  color={isSelected ? 'onPrimary' : 'text'}
                  style={styles.itemLabel}
                >
                  {strings.screenTitles[routeName]}
                </AppText>
              </TouchTarget>
            );
          })}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  drawer: { flex: 1 },
  content: { padding: SPACING.md },
  brand: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  menu: { gap: SPACING.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.row,
  },
  selectedItem: { backgroundColor: colors.primary },
  itemLabel: { flex: 1 },
}));
