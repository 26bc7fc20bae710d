import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

const CODE_POINTS: Record<string, number | undefined> = glyphMap;

/** Returns the character that draws `iconName` in Ionicons.ttf. */
export function getIconGlyph(iconName: string): string {
  const codePoint = CODE_POINTS[iconName];
  if (codePoint === undefined) {
    throw new Error(`Ionicons has no icon named "${iconName}"`);
  }
  return String.fromCodePoint(codePoint);
}

export function getIconGlyphs(
  iconNames: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(iconNames).map(([id, name]) => [id, getIconGlyph(name)]),
  );
}
