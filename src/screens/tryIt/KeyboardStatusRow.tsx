import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { tryItStrings } from '../../localization/strings/tryIt';
import type { ActiveKeyboard } from '../../native/services';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';

export function KeyboardStatusRow({
  layout,
  mode,
}: ActiveKeyboard): ReactElement {
  const styles = useStyles();
  const strings = useStrings(tryItStrings);
  const { layoutNames, scriptTags } = useStrings(commonStrings);
  const labels = [
    strings.formatLayout(layoutNames[layout]),
    strings.formatMode(scriptTags[mode]),
  ];
  return (
    <View aria-live="polite" style={styles.row}>
      {labels.map(label => (
        <View key={label} style={styles.chip}>
          <AppText variant="badge" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {strings.notSaved}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  chip: {
    justifyContent: 'center',
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.badge,
    backgroundColor: colors.card,
  },
  note: { marginLeft: 'auto' },
}));
