import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DEFAULT_SETTINGS } from '../../../src/settings/settings';
import { PALETTES } from '../../../src/styles/tokens';
import {
  getEditorText,
  getSuggestionTexts,
  tapKeys,
} from '../../../test/inAppKeyboard';
import {
  openScreen,
  renderApp,
  waitForServices,
} from '../../../test/renderApp';

jest.useFakeTimers();

let assets;
let store;

beforeEach(async () => {
  ({ assets, store } = await renderApp());
  await openScreen('Settings');
});

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function getPreviewHeight() {
  return StyleSheet.flatten(screen.getByTestId('keyboard').props.style).height;
}

test.each([
  ['En', { defaultMode: 'en' }],
  ['Suggestions', { suggestions: false }],
  ['Space picks the best word', { autoCorrectAs: true }],
  ['Auto-capitalise English', { autoCapEn: false }],
  ['L', { height: 'L' }],
  ['123', { digitScript: 'en' }],
  ['Key sound', { keySound: true }],
  ['Vibration', { vibrate: false }],
])('"%s" stores %j', (label, changes) => {
  pressControl(label);
  expect(JSON.parse(store.getString('settings'))).toEqual({
    ...DEFAULT_SETTINGS,
    ...changes,
  });
});

test('a failed save is reported and the switch keeps its state', () => {
  store.failsWrites = true;
  pressControl('Vibration');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vibration')).toBeChecked();
});

test('the theme applies at once', () => {
  pressControl('Dark');
  expect(screen.getByText('Theme')).toHaveStyle({ color: PALETTES.dark.text });
});

test('the language applies at once', () => {
  pressControl('অসমীয়া');
  expect(screen.getByText('এপৰ ভাষা')).toBeOnTheScreen();
});

test('"Space picks the best word" is unavailable without suggestions', () => {
  pressControl('Suggestions');
  expect(screen.getByLabelText('Space picks the best word')).toBeDisabled();
});

describe('the preview', () => {
  test('follows the keyboard height', () => {
    const mediumHeight = getPreviewHeight();
    pressControl('L');
    expect(getPreviewHeight()).toBeGreaterThan(mediumHeight);
  });

  test('loads the dictionary only after a key press', async () => {
    expect(assets.readText).not.toHaveBeenCalledWith('assameseWords.json');
    tapKeys('m');
    await waitForServices();
    expect(assets.readText).toHaveBeenCalledWith('assameseWords.json');
  });

  test('discards its text when another screen opens', async () => {
    tapKeys('m');
    await openScreen('Help');
    await openScreen('Settings');
    expect(getEditorText()).toBe('');
  });

  test('has an empty strip when suggestions are off', async () => {
    pressControl('Suggestions');
    tapKeys('ma');
    await waitForServices();
    expect(getSuggestionTexts()).toEqual([]);
  });

  test('corrects the example that "Space picks the best word" gives', async () => {
    pressControl('Space picks the best word');
    tapKeys('bhal');
    await waitForServices();
    tapKeys(['space']);
    expect(getEditorText()).toBe('ভাল ');
  });
});
