import { useWindowDimensions } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { SIZES } from '../styles/tokens';

export function useIsDrawerPermanent(): boolean {
  return useWindowDimensions().width >= SIZES.permanentDrawerMinWindowWidth;
}

/** Returns the sides on which a screen reaches the window's edge. */
export function useSideEdges(): Edge[] {
  return useIsDrawerPermanent() ? ['right'] : ['left', 'right'];
}
