import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useStrings } from '../../hooks/useStrings';
import { wordsStrings } from '../../localization/strings/words';
import { useDrawerNavigation } from '../../navigation/routes';
import type { ListSnapshot } from '../../words/StoredList';
import type { WordListTab } from './WordListHeader';

interface WordListEmptyStateProps {
  tab: WordListTab;
  snapshot: ListSnapshot<unknown>;
}

/** Explains why the list shows no row. */
export function WordListEmptyState({
  tab,
  snapshot,
}: WordListEmptyStateProps): ReactElement {
  const strings = useStrings(wordsStrings);
  const navigation = useDrawerNavigation();
  const isUserTab = tab === 'user';
  const backupAction = {
    label: strings.openBackup,
    onPress: () => navigation.navigate('Backup'),
  };

  if (snapshot.isUnreadable) {
    return (
      <EmptyState
        icon="alert-circle"
        tint="red"
        title={
          isUserTab ? strings.unreadableTitle : strings.unreadableHiddenTitle
        }
        message={isUserTab ? strings.unreadable : strings.unreadableHidden}
        action={backupAction}
      />
    );
  }
  if (snapshot.items.length > 0) {
    return (
      <EmptyState
        icon="search"
        tint="gray"
        title={strings.noMatchTitle}
        message={strings.noMatch}
      />
    );
  }
  return isUserTab ? (
    <EmptyState
      icon="book"
      tint="green"
      message={strings.noWords}
      action={backupAction}
    />
  ) : (
    <EmptyState icon="eye-off" tint="purple" message={strings.noHiddenWords} />
  );
}
