import { fireEvent, render, screen } from '@testing-library/react-native';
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
