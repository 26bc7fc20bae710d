import { useWindowDimensions } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { SIZES } from '../styles/tokens';
import { useFormFactor } from './useFormFactor';

/** Many phones are wide enough in landscape, but need that width for the keyboard. */
export function useIsDrawerPermanent(): boolean {
  const { width } = useWindowDimensions();
  return (
    useFormFactor() === 'tablet' && width >= SIZES.permanentDrawerMinWindowWidth
  );
}

/** Returns the sides on which a screen reaches the window's edge. */
export function useSideEdges(): Edge[] {
  return useIsDrawerPermanent() ? ['right'] : ['left', 'right'];
}
