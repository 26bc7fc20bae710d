import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/strings/common';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SPACING, TEXT_VARIANTS } from '../styles/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the spoken name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(commonStrings);
  return (
    <View style={styles.field}>
      <Icon name="search" color="secondaryText" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={strings.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  input: { flex: 1, minWidth: 0, fontSize: TEXT_VARIANTS.body.fontSize },
}));
