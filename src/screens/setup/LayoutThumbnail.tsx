import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { LayoutId } from '../../engine/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII } from '../../styles/tokens';

/** A recognisable part of each layout, so that the first screen reads no asset. */
const SAMPLE_ROWS: Record<LayoutId, string[]> = {
  phonetic: ['qwerty', 'asdfgh', 'zxcvbn'],
  simple: ['অআইউএও', 'কখগঘচছ', 'তথদধনপ'],
  old: ['বহগদজড', 'পৰকতচট', 'মনৱলস'],
};

const THUMBNAIL_SIZES = {
  small: {
    rowCount: 2,
    columnCount: 4,
    width: 90,
    keyHeight: 26,
    gap: 2,
    variant: 'caption',
  },
  large: {
    rowCount: 3,
    columnCount: 6,
    width: '100%',
    keyHeight: 50,
    gap: 6,
    variant: 'editor',
  },
} as const;

interface LayoutThumbnailProps {
  layout: LayoutId;
  size: keyof typeof THUMBNAIL_SIZES;
}

export function LayoutThumbnail({
  layout,
  size,
}: LayoutThumbnailProps): ReactElement {
  const styles = useStyles();
  const { rowCount, columnCount, width, keyHeight, gap, variant } =
    THUMBNAIL_SIZES[size];
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { width, gap, padding: 2 * gap }]}
    >
      {SAMPLE_ROWS[layout].slice(0, rowCount).map(row => (
        <View key={row} style={[styles.row, { height: keyHeight, gap }]}>
          {[...row].slice(0, columnCount).map(letter => (
            <View key={letter} style={styles.key}>
              <AppText variant={variant} allowFontScaling={false}>
                {letter}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: { borderRadius: RADII.control, backgroundColor: colors.keyboard },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.keyboardKey,
  },
}));
