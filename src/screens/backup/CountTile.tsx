import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../context/LanguageContext';
import { formatNumber } from '../../localization/formatting';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';

const MIN_TILE_WIDTH = 84;

interface CountTileProps {
  label: string;
  count: number;
}

export function CountTile({ label, count }: CountTileProps): ReactElement {
  const styles = useStyles();
  const countText = formatNumber(count, useLanguage());
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      aria-label={`${label}: ${countText}`}
      style={[styles.tile, { flexBasis }]}
    >
      <AppText variant="display">{countText}</AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
}));
