import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { WrappingRow } from '../../components/WrappingRow';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { wordsStrings } from '../../localization/strings/words';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import type { UserWord } from '../../words/types';

const MIN_ROW_HEIGHT = 72;
const DELETE_SWIPE_DISTANCE = 112;

interface UserWordRowProps {
  word: UserWord;
  onEdit(word: UserWord): void;
  onDelete(word: string): void;
}

function SwipeableWordRow({
  word,
  onEdit,
  onDelete,
}: UserWordRowProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(wordsStrings);
  const scriptTag = useStrings(commonStrings).scriptTags[word.script];
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const usage = strings.formatUsage(word.useCount);

  function deleteWord(): void {
    onDelete(word.word);
    // After a failed write, the row stays in the list.
    swipeableRef.current?.close();
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden style={styles.deleteAction}>
        <Icon name="trash" color="danger" />
        <AppText variant="button" color="danger">
          {strings.delete}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      // A swipe to the right belongs to the drawer.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={deleteWord}
      childrenContainerStyle={styles.surface}
    >
      <TouchTarget
        role="button"
        aria-label={`${word.word}, ${scriptTag}, ${usage}`}
        accessibilityActions={[{ name: 'delete', label: strings.delete }]}
        onAccessibilityAction={deleteWord}
        disabled={isSwiping}
        onPress={() => onEdit(word)}
        onLongPress={deleteWord}
        style={styles.row}
      >
        <WrappingRow
          trailing={
            <View style={styles.details}>
              <AppText variant="caption" color="secondaryText">
                {usage}
              </AppText>
              <Badge
                label={scriptTag}
                tone={word.script === 'as' ? 'info' : 'neutral'}
              />
            </View>
          }
        >
          <AppText variant="word">{word.word}</AppText>
          {word.latin !== null && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {word.latin}
            </AppText>
          )}
        </WrappingRow>
      </TouchTarget>
    </Swipeable>
  );
}

export const UserWordRow = memo(SwipeableWordRow);

const useStyles = createThemedStyles(colors => ({
  surface: { backgroundColor: colors.card },
  row: {
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.dangerSurface,
  },
}));
