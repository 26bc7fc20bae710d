import { act, fireEvent, screen } from '@testing-library/react-native';
import { getWordRepositories } from '../../../src/words/repositories';
import { openScreen, returnToApp } from '../../../test/renderApp';
import { createUserWords } from '../../../test/sampleWords';
import { pressButton, renderWordScreen } from '../../../test/wordScreens';
import { hidden, words } from '../../fixtures/store/version1.json';

const HIDDEN_TAB = 'Hidden built-in words';

jest.useFakeTimers();

function getRowLabels() {
  return screen
    .queryAllByLabelText(/, (As|En), /)
    .map(row => row.props.accessibilityLabel);
}

function searchWords(query) {
  fireEvent.changeText(screen.getByLabelText(/^Search/), query);
}

test('acceptance check 1: My words is empty on a fresh install', async () => {
  await renderWordScreen('My words');
  expect(
    screen.getByText(
      'No words yet. Add one or tap a suggestion and hold to save it.',
    ),
  ).toBeOnTheScreen();
});

test('rows show the word, script and count, most used first', async () => {
  await renderWordScreen('My words', { words: [...words].reverse() });
  expect(getRowLabels()).toEqual([
    'ৰঙালী, As, Used 24 times',
    'Pranjal, En, Used 7 times',
    'ডাউন্\u200Cলোড, As, Not used yet',
  ]);
});

test('a search by scheme spelling filters the rows', async () => {
  await renderWordScreen('My words', { words });
  searchWords('rangaa');
  expect(getRowLabels()).toEqual(['ৰঙালী, As, Used 24 times']);
});

test('a search without a match says so', async () => {
  await renderWordScreen('My words', { words });
  searchWords('xyz');
  expect(screen.getByText('No matching words')).toBeOnTheScreen();
});

test('a long press deletes a word', async () => {
  const { store } = await renderWordScreen('My words', { words });
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  expect(JSON.parse(store.getString('words'))).toEqual(words.slice(1));
  expect(getRowLabels()).toHaveLength(2);
});

test('Undo restores the whole record', async () => {
  const { store } = await renderWordScreen('My words', { words });
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  await pressButton('Undo');
  expect(JSON.parse(store.getString('words'))).toContainEqual(words[0]);
});

test('one Undo restores several quick deletions', async () => {
  await renderWordScreen('My words', { words });
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  fireEvent(screen.getByText('Pranjal'), 'longPress');
  expect(screen.getByText('Deleted 2 words')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(getRowLabels()).toHaveLength(3);
});

test('Undo leaves out a deletion whose toast has timed out', async () => {
  await renderWordScreen('My words', { words });
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  act(() => jest.runOnlyPendingTimers());
  fireEvent(screen.getByText('Pranjal'), 'longPress');
  await pressButton('Undo');
  expect(getRowLabels()).toHaveLength(2);
});

test('a failed Undo can be retried', async () => {
  const { store } = await renderWordScreen('My words', { words });
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  store.failsWrites = true;
  await pressButton('Undo');
  store.failsWrites = false;
  await pressButton('Try again');
  expect(getRowLabels()).toHaveLength(3);
});

test('a word added during a search is listed', async () => {
  await renderWordScreen('My words', { words });
  searchWords('xyz');
  await pressButton('Add');
  fireEvent.changeText(screen.getByLabelText('Word'), 'অসম');
  await pressButton('Save');
  expect(getRowLabels()).toContain('অসম, As, Not used yet');
});

test('a failed deletion is reported and keeps the row', async () => {
  const { store } = await renderWordScreen('My words', { words });
  store.failsWrites = true;
  fireEvent(screen.getByText('ৰঙালী'), 'longPress');
  expect(screen.getByText(/^Could not save the change/)).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(3);
});

test('a write by the keyboard appears at once', async () => {
  const { store } = await renderWordScreen('My words');
  act(() => store.setString('words', JSON.stringify(words)));
  expect(getRowLabels()).toHaveLength(3);
});

test('a write without an event appears on return to the app', async () => {
  const { store } = await renderWordScreen('My words');
  store.values.set('words', JSON.stringify(words));
  await returnToApp();
  expect(getRowLabels()).toHaveLength(3);
});

test('a word hidden while another screen was open is listed', async () => {
  const { store } = await renderWordScreen('My words');
  await openScreen('Backup & restore');
  act(() => getWordRepositories(store).hiddenWords.hideWord('অসম'));
  await openScreen('My words');
  fireEvent.press(screen.getByRole('tab', { name: HIDDEN_TAB }));
  expect(screen.getByText('অসম')).toBeOnTheScreen();
});

test('Restore removes a hidden entry', async () => {
  const { store } = await renderWordScreen('My words', { hidden });
  fireEvent.press(screen.getByRole('tab', { name: HIDDEN_TAB }));
  await pressButton("Restore don't");
  expect(JSON.parse(store.getString('hidden'))).toEqual([hidden[0]]);
});

test('a corrupt list is reported and left untouched', async () => {
  const { store } = await renderWordScreen('My words', { words: {} });
  expect(screen.getByText('Your words could not be read')).toBeOnTheScreen();
  expect(store.getString('words')).toBe('{}');
});

test('a full list says so and mounts only its first rows', async () => {
  await renderWordScreen('My words', { words: createUserWords(5000) });
  expect(screen.getByText('Word list full')).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(10);
});
