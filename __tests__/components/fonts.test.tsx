import { render, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
import { AppTextInput } from '../../src/components/AppTextInput';
import { AppProviders } from '../../src/context/AppProviders';
import { createFakeServices } from '../../test/fakeServices';

function renderWithProviders(element) {
  render(
    <AppProviders services={createFakeServices()}>{element}</AppProviders>,
  );
}

test('each script in a mixed line has its own font', () => {
  renderWithProviders(<AppText>namaskaar → নমস্কাৰ</AppText>);
  expect(screen.getByText('namaskaar')).toHaveStyle({ fontFamily: 'System' });
  expect(screen.getByText(/নমস্কাৰ/)).toHaveStyle({
    fontFamily: 'NotoSansBengali',
  });
});

test.each([
  ['an English placeholder', 'System', { placeholder: 'Search' }],
  ['an Assamese placeholder', 'NotoSansBengali', { placeholder: 'বিচাৰক' }],
  ['typed text', 'NotoSansBengali', { placeholder: 'Search', value: 'অসম' }],
])('a field that shows %s uses the font %s', (_, fontFamily, props) => {
  renderWithProviders(<AppTextInput {...props} />);
  expect(screen.getByPlaceholderText(props.placeholder)).toHaveStyle({
    fontFamily,
  });
});
