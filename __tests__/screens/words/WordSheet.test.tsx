import { fireEvent, screen } from '@testing-library/react-native';
import { createUserWords } from '../../../test/sampleWords';
import { pressButton, renderWordScreen } from '../../../test/wordScreens';
import { words } from '../../fixtures/store/version1.json';

const LATIN_LABEL = 'Latin spelling (optional)';

jest.useFakeTimers();

async function startAddingWord(word, storedWords = []) {
  const { store } = await renderWordScreen('My words', { words: storedWords });
  await pressButton('Add');
  fireEvent.changeText(screen.getByLabelText('Word'), word);
  return store;
}

test('Save stores the word with its Latin spelling and closes the sheet', async () => {
  const store = await startAddingWord('ৰঙালী');
  fireEvent.changeText(screen.getByLabelText(LATIN_LABEL), 'rongali');
  await pressButton('Save');
  expect(JSON.parse(store.getString('words'))).toMatchObject([
    { word: 'ৰঙালী', latin: 'rongali', script: 'as' },
  ]);
  expect(screen.queryByText('Add word')).toBeNull();
});

test('the script is detected', async () => {
  await startAddingWord('Pranjal');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('an overridden script decides the validation', async () => {
  await startAddingWord('Pranjal');
  fireEvent.press(screen.getByRole('radio', { name: 'Assamese' }));
  await pressButton('Save');
  expect(
    screen.getByText('An Assamese word uses only Assamese letters'),
  ).toBeOnTheScreen();
});

test('the scheme spelling is shown as a hint', async () => {
  await startAddingWord('নমস্কাৰ');
  expect(screen.getByText(/“namaskaar”/)).toBeOnTheScreen();
});

test('acceptance check 8: a saved word cannot be added again', async () => {
  const store = await startAddingWord('ৰঙালী', words);
  await pressButton('Save');
  expect(screen.getByText('Already in your words')).toBeOnTheScreen();
  expect(JSON.parse(store.getString('words'))).toEqual(words);
});

test('an invalid Latin spelling shows its error', async () => {
  await startAddingWord('অসম');
  fireEvent.changeText(screen.getByLabelText(LATIN_LABEL), 'as am');
  await pressButton('Save');
  expect(screen.getByText(/^Use only A to Z/)).toBeOnTheScreen();
});

test('a full list refuses the word in the sheet', async () => {
  const store = await startAddingWord('অসম');
  store.values.set('words', JSON.stringify(createUserWords(5000)));
  await pressButton('Save');
  expect(screen.getByText('Word list full')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed word', async () => {
  const store = await startAddingWord('অসম');
  store.failsWrites = true;
  await pressButton('Save');
  expect(screen.getByText(/^Could not save the change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('অসম');
});

test('Keep editing returns to the typed word', async () => {
  await startAddingWord('অসম');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('অসম');
});

test('Discard closes the sheet without a save', async () => {
  await startAddingWord('অসম');
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByText(/^No words yet/)).toBeOnTheScreen();
});

test('an unchanged sheet closes without a question', async () => {
  await startAddingWord('');
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a press on a row edits its word and keeps the count', async () => {
  await renderWordScreen('My words', { words });
  await pressButton(/^Pranjal/);
  fireEvent.changeText(screen.getByDisplayValue('Pranjal'), 'Pranjit');
  await pressButton('Save');
  expect(screen.getByLabelText('Pranjit, En, Used 7 times')).toBeOnTheScreen();
});

test('the edit sheet deletes its word', async () => {
  await renderWordScreen('My words', { words });
  await pressButton(/^Pranjal/);
  await pressButton('Delete');
  expect(screen.getByText('Deleted Pranjal')).toBeOnTheScreen();
  expect(screen.queryByText('Pranjal')).toBeNull();
});
