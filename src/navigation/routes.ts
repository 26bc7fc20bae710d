import type { DrawerNavigationProp } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';

export const ROUTE_NAMES = [
  'Setup',
  'TryIt',
  'MyWords',
  'Backup',
  'Settings',
  'Help',
] as const;

export type RouteName = (typeof ROUTE_NAMES)[number];
export type DrawerParamList = Record<RouteName, undefined>;

export function useDrawerNavigation(): DrawerNavigationProp<DrawerParamList> {
  return useNavigation();
}
