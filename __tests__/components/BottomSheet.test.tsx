import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { AppProviders } from '../../src/context/AppProviders';
import { createFakeServices } from '../../test/fakeServices';

function renderSheet() {
  const onClose = jest.fn();
  render(
    <AppProviders services={createFakeServices()}>
      <BottomSheet title="Add word" onClose={onClose} />
    </AppProviders>,
  );
  return onClose;
}

test('Android back closes the sheet', () => {
  const onClose = renderSheet();
  fireEvent(screen.getByText('Add word'), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the close button closes the sheet', () => {
  const onClose = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('a sheet that opens while the keyboard is open', () => {
  function getRoot() {
    return screen.getByTestId('keyboard-avoiding-root');
  }

  beforeEach(() => {
    // Loads React Native's Keyboard module, which records the events below.
    Keyboard.isVisible();
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 500 },
    });
    renderSheet();
    fireEvent(getRoot(), 'layout', {
      nativeEvent: { layout: { height: 780 } },
    });
  });

  test('ends above the keyboard', () => {
    expect(getRoot()).toHaveStyle({ paddingBottom: 280 });
  });

  test('moves down when the keyboard closes', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(getRoot()).toHaveStyle({ paddingBottom: 0 });
  });
});
