import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SIZES, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<T extends string> {
  /** The spoken name of the group. */
  label: string;
  /** Labels by value, in display order. */
  optionLabels: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
  /** `tab` switches between views; `radio` chooses a value. */
  role?: 'radio' | 'tab';
  /** When false, the control is only as wide as its labels. */
  isWide?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<T extends string>({
  label,
  optionLabels,
  value,
  onChange,
  role = 'radio',
  isWide = true,
  style,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {(Object.keys(optionLabels) as T[]).map(option => {
        const isSelected = option === value;
        return (
          <TouchTarget
            key={option}
            role={role}
            aria-label={optionLabels[option]}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onChange(option)}
            style={[styles.target, isWide && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                style={styles.label}
              >
                {optionLabels[option]}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  target: { flexShrink: 1, padding: SPACING.xs },
  // On Android, a growing child also stretches its parent to all the available width.
  growingTarget: { flexGrow: 1 },
  segment: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
