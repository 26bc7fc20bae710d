import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast, useVisibleToast } from '../context/ToastContext';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SHADOWS, SIZES, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';
import { WrappingRow } from './WrappingRow';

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
  const actionButton = action && (
    <TouchTarget
      role="button"
      aria-label={action.label}
      onPress={() => {
        dismissToast();
        action.onPress();
      }}
    >
      <AppText variant="button" color="toastAction" style={styles.action}>
        {action.label}
      </AppText>
    </TouchTarget>
  );
  return (
    <View role="status" style={styles.toast}>
      <WrappingRow trailing={actionButton}>
        <AppText color="toastText" style={styles.message}>
          {message}
        </AppText>
      </WrappingRow>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    justifyContent: 'center',
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  message: { paddingVertical: SPACING.md },
  action: { textAlign: 'right' },
}));
