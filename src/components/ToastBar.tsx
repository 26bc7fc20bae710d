import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast, useVisibleToast } from '../context/ToastContext';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SHADOWS, SIZES, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

/** Shows the current toast on the focused screen. */
export function ToastBar(): ReactElement | null {
  const styles = useStyles();
  const toast = useVisibleToast();
  const { dismissToast } = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View role="status" style={styles.toast}>
      <AppText color="toastText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TouchTarget
          role="button"
          aria-label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="button" color="toastAction">
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: { maxWidth: '50%', paddingHorizontal: SPACING.lg },
}));
