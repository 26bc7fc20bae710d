import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../hooks/useStrings';
import { useWordList } from '../../hooks/useWordList';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { wordsStrings } from '../../localization/strings/words';
import { MAX_USER_WORD_COUNT } from '../../words/UserWordRepository';
import { sortHiddenWords, sortUserWords } from '../../words/sorting';
import type { HiddenWord, UserWord } from '../../words/types';
import { HiddenWordRow } from './HiddenWordRow';
import { UserWordRow } from './UserWordRow';
import { WordList } from './WordList';
import { WordListEmptyState } from './WordListEmptyState';
import { WordListHeader, type WordListTab } from './WordListHeader';
import { WordSheet } from './WordSheet';
import { useWordActions } from './useWordActions';
import { useWordSearch } from './useWordSearch';

export function MyWordsScreen(): ReactElement {
  const strings = useStrings(wordsStrings);
  const repositories = useWordRepositories();
  const userWords = useWordList(repositories.userWords);
  const hiddenWords = useWordList(repositories.hiddenWords);
  const { deleteWord, unhideWord } = useWordActions();
  const [tab, setTab] = useState<WordListTab>('user');
  const [query, setQuery] = useState('');
  const [isAddingWord, setIsAddingWord] = useState(false);
  const [editedWord, setEditedWord] = useState<UserWord>();

  const isUserTab = tab === 'user';
  const words = useMemo<readonly (UserWord | HiddenWord)[]>(
    () =>
      isUserTab
        ? sortUserWords(userWords.items)
        : sortHiddenWords(hiddenWords.items),
    [isUserTab, userWords, hiddenWords],
  );
  const matches = useWordSearch(words, query);

  function renderRow(word: UserWord | HiddenWord): ReactElement {
    return 'hiddenAt' in word ? (
      <HiddenWordRow word={word.word} onRestore={unhideWord} />
    ) : (
      <UserWordRow word={word} onEdit={setEditedWord} onDelete={deleteWord} />
    );
  }

  /** Clears the search, which would filter out the new word. */
  function startAddingWord(): void {
    setQuery('');
    setIsAddingWord(true);
  }

  function closeSheet(): void {
    setIsAddingWord(false);
    setEditedWord(undefined);
  }

  return (
    <Screen
      scrollable={false}
      floatingAction={
        isUserTab && (
          <Button
            variant="floating"
            icon="add"
            label={strings.add}
            onPress={startAddingWord}
          />
        )
      }
    >
      <WordList
        words={matches}
        renderRow={renderRow}
        footnote={isUserTab ? strings.rowHint : undefined}
        header={
          <WordListHeader
            tab={tab}
            onChangeTab={setTab}
            query={query}
            onChangeQuery={setQuery}
            wordCount={words.length}
            isFull={isUserTab && words.length >= MAX_USER_WORD_COUNT}
          />
        }
        emptyState={
          <WordListEmptyState
            tab={tab}
            snapshot={isUserTab ? userWords : hiddenWords}
          />
        }
      />
      {(isAddingWord || editedWord) && (
        <WordSheet
          editedWord={editedWord}
          onDelete={deleteWord}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
