import type { ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FLOATING_ACTION_CLEARANCE } from '../../components/Screen';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';

/** In screen heights. The default of 21 mounts hundreds of swipeable rows. */
const RENDER_WINDOW_SIZE = 5;

interface WordListProps<T> {
  words: readonly T[];
  renderRow(word: T): ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  footnote?: string;
}

/** A virtualised list whose rows form one card. The header scrolls with them. */
export function WordList<T extends { word: string }>({
  words,
  renderRow,
  header,
  emptyState,
  footnote,
}: WordListProps<T>): ReactElement {
  const styles = useStyles();

  function renderItem({ item, index }: ListRenderItemInfo<T>): ReactElement {
    const isFirst = index === 0;
    const isLast = index === words.length - 1;
    return (
      <View
        style={[
          styles.cell,
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}
      >
        {renderRow(item)}
        {!isLast && (
          <View style={styles.divider}>
            <Divider />
          </View>
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={words}
      keyExtractor={item => item.word}
      renderItem={renderItem}
      windowSize={RENDER_WINDOW_SIZE}
      // Clipping detaches the search field, which then loses its focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<Card style={styles.emptyCard}>{emptyState}</Card>}
      ListFooterComponent={
        footnote && words.length > 0 ? (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.footnote}
          >
            {footnote}
          </AppText>
        ) : null
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { padding: SPACING.md, paddingBottom: FLOATING_ACTION_CLEARANCE },
  header: { marginBottom: SPACING.md },
  cell: { overflow: 'hidden', backgroundColor: colors.card },
  firstCell: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { marginHorizontal: SPACING.lg },
  emptyCard: { paddingHorizontal: 0 },
  footnote: { padding: SPACING.md, textAlign: 'center' },
}));
