import theme from '../../keyboards/theme.json';

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const FILLS_BY_TEXT_COLOR = {
  label: [
    'background',
    'key',
    'keyPressed',
    'functionKey',
    'functionKeyPressed',
    'popup',
  ],
  secondaryLabel: ['background', 'key', 'functionKey'],
  accentLabel: ['background', 'key', 'functionKey'],
  accentKeyLabel: ['accentKey', 'accentKeyPressed'],
  success: ['background'],
  danger: ['background'],
};

describe.each(Object.entries(theme.colors))('the %s theme', (_, colors) => {
  test.each(
    Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
      fills.map(fill => [text, fill]),
    ),
  )('%s on %s has a contrast of at least 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
