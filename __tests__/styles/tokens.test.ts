import { PALETTES, TINTS, TONES } from '../../src/styles/tokens';

const SURFACES = ['page', 'card', 'inset'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'danger'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...Object.values(TONES).map(({ text, surface }) => [text, surface]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'successFill'],
  ['toastText', 'toast'],
  ['toastAction', 'toast'],
  ['text', 'keyboardKey'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
  const palette = PALETTES[scheme];

  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, surface) => {
      expect(
        getContrastRatio(palette[text], palette[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['outline', 'controlBorder'])(
    '%s on a card has a contrast of at least 3',
    color => {
      expect(
        getContrastRatio(palette[color], palette.card),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(Object.entries(TINTS[scheme]))(
    'the %s icon has a contrast of at least 3',
    (_tint, { icon, surface }) => {
      expect(getContrastRatio(icon, surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
