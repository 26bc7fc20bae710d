import { fireEvent, screen } from '@testing-library/react-native';
import {
  openScreen,
  renderApp,
  waitForServices,
} from '../../../test/renderApp';

jest.useFakeTimers();

let assets;

beforeEach(async () => {
  ({ assets } = await renderApp());
  await openScreen('Help');
});

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await waitForServices();
}

async function searchCheatSheet(query) {
  await pressControl('Cheat sheet');
  fireEvent.changeText(screen.getByLabelText('Search for a letter'), query);
}

test('the guide explains the system privacy warning', () => {
  expect(screen.getByText(/Kopou stores nothing you type/)).toBeOnTheScreen();
});

test('About shows the installed version', async () => {
  await pressControl('About');
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('a search shows only the matching row', async () => {
  await searchCheatSheet('kh');
  expect(screen.getByRole('row')).toHaveTextContent(/খেল/);
});

test('a search without a match offers the whole table', async () => {
  await searchCheatSheet('qq');
  await pressControl('Show all');
  expect(screen.getByText('Vowels')).toBeOnTheScreen();
});

test('a cheat sheet that fails to load can be retried', async () => {
  assets.readText.mockRejectedValueOnce(new Error('Read failure'));
  await pressControl('Cheat sheet');
  await pressControl('Try again');
  expect(screen.getByText('Vowels')).toBeOnTheScreen();
});
