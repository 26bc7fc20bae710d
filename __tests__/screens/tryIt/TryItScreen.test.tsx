import { act, fireEvent, screen } from '@testing-library/react-native';
import { EXAMPLES } from '../../../src/screens/tryIt/examples';
import { createFakeServices } from '../../../test/fakeServices';
import {
  getEditorText,
  getSuggestionTexts,
  tapKeys,
} from '../../../test/inAppKeyboard';
import { openScreen, renderApp, returnToApp } from '../../../test/renderApp';

jest.useFakeTimers();

let services;

describe('with Kopou as the default keyboard', () => {
  beforeEach(async () => {
    services = createFakeServices();
    services.keyboardSetup.setStatus(['phonetic', 'old'], 'phonetic');
    await renderApp(services);
    await openScreen('Try it');
    fireEvent(screen.getByLabelText('Type here'), 'focus');
  });

  test('the layout and mode follow the keyboard', async () => {
    const { keyboardSetup } = services;
    keyboardSetup.setStatus(['phonetic', 'old'], 'old');
    await act(async () =>
      keyboardSetup.activeKeyboardListeners.notify({
        layout: 'old',
        mode: 'en',
      }),
    );
    expect(screen.getByText('Layout: Old')).toBeOnTheScreen();
    expect(screen.getByText('Mode: En')).toBeOnTheScreen();
  });

  test('the app does not load the dictionary', () => {
    expect(services.assets.readText).not.toHaveBeenCalled();
  });

  test('a field with text stays when another keyboard takes over', async () => {
    fireEvent.changeText(screen.getByLabelText('Type here'), 'অসম');
    services.keyboardSetup.setStatus(['phonetic']);
    await returnToApp();
    expect(screen.getByText(/^Another keyboard is active/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Type here')).toBeOnTheScreen();
  });
});

describe('with another default keyboard', () => {
  beforeEach(async () => {
    services = await renderApp();
    await openScreen('Try it');
  });

  test.each(EXAMPLES.phonetic.filter(example => !example.isSuggested))(
    'the example $keys types $result',
    ({ keys, result }) => {
      tapKeys(keys);
      expect(getEditorText()).toBe(result);
    },
  );

  test.each(EXAMPLES.phonetic.filter(example => example.isSuggested))(
    'the example $keys suggests $result first',
    ({ keys, result }) => {
      tapKeys(keys);
      expect(getSuggestionTexts()[0]).toBe(result);
    },
  );

  test('the text is discarded when another screen opens', async () => {
    tapKeys('mai');
    await openScreen('Help');
    await openScreen('Try it');
    expect(getEditorText()).toBe('');
  });

  test('the English placeholder has the system font', () => {
    expect(screen.getByText('Type here')).toHaveStyle({ fontFamily: 'System' });
  });

  test('the notice leads to Setup', () => {
    fireEvent.press(screen.getByLabelText('Open Setup'));
    expect(screen.getByText(/^Step 1 of 2/)).toBeOnTheScreen();
  });

  test('choosing another practice layout keeps the text', () => {
    tapKeys('ma');
    fireEvent.press(screen.getByLabelText('Simple'));
    tapKeys('ই');
    expect(getEditorText()).toBe('মই');
  });

  test('Clear also drops the word in progress', () => {
    tapKeys('as');
    fireEvent.press(screen.getByLabelText('Clear'));
    tapKeys('k');
    expect(getEditorText()).toBe('ক');
  });

  test('typed text is not stored', () => {
    tapKeys([...'mai', 'space']);
    expect(services.store.values.size).toBe(0);
  });
});
