import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  type DrawerHeaderProps,
} from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsDrawerPermanent } from '../hooks/useDrawerLayout';
import { useStrings } from '../hooks/useStrings';
import { navigationStrings } from '../localization/strings/navigation';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { TryItScreen } from '../screens/tryIt/TryItScreen';
import { MyWordsScreen } from '../screens/words/MyWordsScreen';
import { SIZES } from '../styles/tokens';
import { DrawerMenu } from './DrawerMenu';
import { ROUTE_NAMES, type DrawerParamList, type RouteName } from './routes';
import { ScreenHeader } from './ScreenHeader';

const Drawer = createDrawerNavigator<DrawerParamList>();

const SCREENS: Record<RouteName, ComponentType> = {
  Setup: SetupScreen,
  TryIt: TryItScreen,
  MyWords: MyWordsScreen,
  Backup: BackupScreen,
  Settings: SettingsScreen,
  Help: HelpScreen,
};

function renderMenu(props: DrawerContentComponentProps): ReactElement {
  return <DrawerMenu {...props} />;
}

function renderHeader(props: DrawerHeaderProps): ReactElement {
  return <ScreenHeader {...props} />;
}

export function RootDrawer(): ReactElement {
  const { scheme, colors } = useTheme();
  const strings = useStrings(navigationStrings);
  const isDrawerPermanent = useIsDrawerPermanent();
  const isDark = scheme === 'dark';
  const navigationTheme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={{
          header: renderHeader,
          drawerType: isDrawerPermanent ? 'permanent' : 'front',
          drawerStyle: { width: SIZES.drawer },
          // The default also hides the keyboard as the drawer closes, just after Try it has opened it.
          keyboardDismissMode: 'none',
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: strings.closeMenu,
        }}
      >
        {ROUTE_NAMES.map(routeName => (
          <Drawer.Screen
            key={routeName}
            name={routeName}
            component={SCREENS[routeName]}
            options={{ title: strings.screenTitles[routeName] }}
          />
        ))}
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
