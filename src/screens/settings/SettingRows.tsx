import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { TouchTarget } from '../../components/TouchTarget';
import { WrappingRow } from '../../components/WrappingRow';
import { useSettings } from '../../context/SettingsContext';
import { useStrings } from '../../hooks/useStrings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { settingsStrings } from '../../localization/strings/settings';
import type { Settings } from '../../settings/settings';
import { SPACING, type Tint } from '../../styles/tokens';

/** Wider than the room beside a title on a phone, so the control takes its own line. */
const WIDE_CONTROL_WIDTH = 260;

interface SettingRowProps<Name> {
  name: Name;
  icon: IconName;
  tint: Tint;
}

type SwitchName =
  | 'suggestions'
  | 'autoCorrectAs'
  | 'autoCapEn'
  | 'keySound'
  | 'vibrate';

interface SwitchSettingProps extends SettingRowProps<SwitchName> {
  hint?: string;
  /** Shows the switch as off and keeps the stored value. */
  disabled?: boolean;
}

export function SwitchSetting({
  name,
  icon,
  tint,
  hint,
  disabled = false,
}: SwitchSettingProps): ReactElement {
  const title = useStrings(settingsStrings).titles[name];
  const isOn = useSettings()[name] && !disabled;
  const updateSettings = useUpdateSettings();
  return (
    <TouchTarget
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => updateSettings({ [name]: !isOn })}
      style={styles.row}
    >
      <WrappingRow
        leading={<IconSquare icon={icon} tint={disabled ? 'gray' : tint} />}
        trailing={<SwitchIndicator isOn={isOn} />}
      >
        <AppText color={disabled ? 'secondaryText' : 'text'}>{title}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </WrappingRow>
    </TouchTarget>
  );
}

type ChoiceName =
  | 'defaultMode'
  | 'height'
  | 'digitScript'
  | 'theme'
  | 'language';

interface ChoiceSettingProps<Name extends ChoiceName>
  extends SettingRowProps<Name> {
  optionLabels: Record<Settings[Name], string>;
  /** For options that are whole words. */
  isWide?: boolean;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  icon,
  tint,
  optionLabels,
  isWide = false,
}: ChoiceSettingProps<Name>): ReactElement {
  const title = useStrings(settingsStrings).titles[name];
  const value = useSettings()[name];
  const updateSettings = useUpdateSettings();
  const flexBasis = WIDE_CONTROL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <WrappingRow
        leading={<IconSquare icon={icon} tint={tint} />}
        trailing={
          <SegmentedControl
            label={title}
            optionLabels={optionLabels}
            value={value}
            onChange={newValue => updateSettings({ [name]: newValue })}
            isWide={isWide}
            style={isWide && [styles.wideControl, { flexBasis }]}
          />
        }
      >
        <AppText>{title}</AppText>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 60, paddingVertical: SPACING.sm },
  wideControl: { flexGrow: 1, flexShrink: 1 },
});
