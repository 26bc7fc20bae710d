import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;

export function useFormFactor(): 'phone' | 'phoneLandscape' | 'tablet' {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) >= MIN_TABLET_WIDTH) {
    return 'tablet';
  }
  // A narrow split-screen window can also be wider than it is high.
  return width > height && width >= MIN_TABLET_WIDTH
    ? 'phoneLandscape'
    : 'phone';
}
