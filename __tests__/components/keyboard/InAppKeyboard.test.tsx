import { act, fireEvent, screen } from '@testing-library/react-native';
import { timings } from '../../../keyboards/theme.json';
import { KeyboardLayouts } from '../../../src/keyboard/KeyboardLayouts';
import { getWordRepositories } from '../../../src/words/repositories';
import { createFakeServices } from '../../../test/fakeServices';
import {
  createTouch,
  fireKeyEvent,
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

const UNLISTED_WORD = { word: 'জিলমিলিকা', latin: 'jilu', script: 'as' };

async function renderKeyboard(services = createFakeServices()) {
  await renderApp(services);
  await openScreen('Try it');
  return { store: services.store, ...getWordRepositories(services.store) };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function chooseFromHoldMenu(suggestionName, itemLabel) {
  fireEvent(screen.getByLabelText(suggestionName), 'longPress');
  fireEvent.press(screen.getByLabelText(itemLabel));
}

describe('keys', () => {
  beforeEach(() => renderKeyboard());

  test('shift applies to one letter', () => {
    tapKeys(['shift', 'T', 'a', 't']);
    expect(getEditorText()).toBe('টত');
  });

  test('a double tap locks shift', () => {
    tapKeys(['mode', 'shift', 'shift', 'O', 'K']);
    expect(getEditorText()).toBe('OK');
  });

  test('a space after a number returns to the letters', () => {
    tapKeys(['symbols', '1', 'space', 'k']);
    expect(getEditorText()).toBe('১ ক');
  });

  test('a long press types the first alternative', () => {
    fireKeyEvent('a', 'Grant');
    advanceTime(timings.longPressMillis);
    fireKeyEvent('a', 'Release');
    expect(getEditorText()).toBe('@');
  });

  test('overlapping presses type both keys in order', () => {
    fireKeyEvent('k', 'Grant');
    fireKeyEvent('k', 'Start', createTouch('i', 1));
    fireKeyEvent('k', 'Release');
    expect(getEditorText()).toBe('কি');
  });

  test('shift applies to the first of two overlapping presses', () => {
    tapKeys(['mode', 'shift']);
    fireKeyEvent('H', 'Grant');
    fireKeyEvent('H', 'Start', createTouch('I', 1));
    fireKeyEvent('h', 'Release');
    expect(getEditorText()).toBe('Hi');
  });

  test('a touch that becomes a scroll types nothing', () => {
    fireKeyEvent('a', 'Grant');
    fireKeyEvent('a', 'Terminate');
    advanceTime(timings.longPressMillis);
    expect(getEditorText()).toBe('');
    expect(screen.queryByTestId('key-popup')).toBeNull();
  });

  test('backspace repeats until it is released', () => {
    tapKeys(['mode', ...'hello']);
    fireKeyEvent('backspace', 'Grant');
    advanceTime(timings.repeatDelayMillis + timings.firstRepeatIntervalMillis);
    fireKeyEvent('backspace', 'Release');
    advanceTime(timings.repeatDelayMillis);
    expect(getEditorText()).toBe('he');
  });

  test('a screen reader can activate a key', () => {
    fireEvent(screen.getByLabelText('k'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(getEditorText()).toBe('ক');
  });

  test('the globe key selects the next layout', () => {
    tapKeys(['globe']);
    expect(screen.getByText('Layout: Simple')).toBeOnTheScreen();
  });

  test('a key press does not render the page again', () => {
    const getPage = jest.spyOn(KeyboardLayouts.prototype, 'getPage');
    tapKeys([...'ka', 'space']);
    expect(getPage).not.toHaveBeenCalled();
    getPage.mockRestore();
  });
});

describe('strip', () => {
  test.each([{ word: 'ৰঙালী', latin: 'rongali', script: 'as' }, UNLISTED_WORD])(
    'acceptance check 7: the added word $word is the first suggestion',
    async draft => {
      const { userWords } = await renderKeyboard();
      userWords.addWord(draft);
      tapKeys(draft.latin);
      expect(getSuggestionTexts()[0]).toBe(draft.word);
    },
  );

  test('choosing a user word adds 1 to its use count', async () => {
    const { userWords } = await renderKeyboard();
    userWords.addWord(UNLISTED_WORD);
    tapKeys(UNLISTED_WORD.latin);
    fireEvent.press(screen.getByLabelText(UNLISTED_WORD.word));
    expect(userWords.readWords().items).toMatchObject([{ useCount: 1 }]);
  });

  test('acceptance check 9: a hidden word leaves the strip and is stored', async () => {
    const { hiddenWords } = await renderKeyboard();
    tapKeys('mai');
    chooseFromHoldMenu('মই', 'Hide word');
    advanceTime(timings.noticeMillis);
    expect(getSuggestionTexts()).toContain('mai');
    expect(getSuggestionTexts()).not.toContain('মই');
    expect(hiddenWords.readWords().items).toMatchObject([{ word: 'মই' }]);
  });

  test('a deleted user word leaves the strip', async () => {
    const { userWords } = await renderKeyboard();
    userWords.addWord(UNLISTED_WORD);
    tapKeys(UNLISTED_WORD.latin);
    chooseFromHoldMenu(UNLISTED_WORD.word, 'Delete word');
    advanceTime(timings.noticeMillis);
    expect(getSuggestionTexts()).toContain(UNLISTED_WORD.latin);
    expect(getSuggestionTexts()).not.toContain(UNLISTED_WORD.word);
  });

  test('holding the literal saves the preview with its spelling', async () => {
    const { userWords } = await renderKeyboard();
    tapKeys('jilu');
    chooseFromHoldMenu('jilu, as typed', 'Save “জিলু”');
    expect(screen.getByText('Saved to your words')).toBeOnTheScreen();
    expect(userWords.readWords().items).toMatchObject([
      { word: 'জিলু', latin: 'jilu' },
    ]);
  });

  test('a failed save is reported', async () => {
    const { store } = await renderKeyboard();
    store.failsWrites = true;
    tapKeys('mai');
    chooseFromHoldMenu('মই', 'Save word');
    expect(screen.getByText('Couldn’t change your words')).toBeOnTheScreen();
  });

  test('a dictionary that fails to load can be retried while typing', async () => {
    const services = createFakeServices();
    const { readText } = services.assets;
    const readAsset = readText.getMockImplementation();
    readText.mockImplementation(async fileName =>
      fileName === 'conjuncts.json' ? '{' : readAsset(fileName),
    );
    await renderKeyboard(services);
    tapKeys('mai');

    readText.mockImplementation(readAsset);
    fireEvent.press(screen.getByLabelText(/^No suggestions/));
    await waitForServices();

    expect(getSuggestionTexts()).toContain('মই');
  });
});
