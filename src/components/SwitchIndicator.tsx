import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;
const ANIMATION_DURATION_MS = 120;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Draws a switch. The row around it is the control, with the `switch` role. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onPrimary,
  },
}));
