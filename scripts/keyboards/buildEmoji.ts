import { readFileSync } from 'node:fs';
import type { Script } from '../../src/engine/types';
import { getIconGlyph } from './iconGlyphs';

interface SourceGroup {
  slug: string;
  emojis: { emoji: string; name: string; skin_tone_support: boolean }[];
}

type Annotations = Record<string, { tts?: string[] } | undefined>;

interface EmojiCategory {
  id: string;
  iconGlyph: string;
  emoji: string[];
  /** Spoken names, parallel to `emoji`. */
  names: Record<Script, string[]>;
}

interface EmojiAsset {
  categories: EmojiCategory[];
  /** The five variants of each emoji that has them, parallel to `skinToneNames`. */
  skinToneVariants: Record<string, string[]>;
  skinToneNames: Record<Script, string[]>;
}

const CATEGORY_ICONS: Record<string, string> = {
  smileys_emotion: 'happy-outline',
  people_body: 'hand-left-outline',
  animals_nature: 'paw-outline',
  food_drink: 'fast-food-outline',
  travel_places: 'car-outline',
  activities: 'football-outline',
  objects: 'bulb-outline',
  symbols: 'shapes-outline',
  flags: 'flag-outline',
};
const SKIN_TONES = [...'\u{1F3FB}\u{1F3FC}\u{1F3FD}\u{1F3FE}\u{1F3FF}'];
const VARIATION_SELECTOR = '\uFE0F';

/** An import would make tsc infer a type for megabytes of JSON. */
function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8'));
}

function readAnnotations(language: Script): Annotations {
  type CldrFile = Record<string, { annotations: Annotations }>;
  const base = readPackageJson<CldrFile>(
    `cldr-annotations-full/annotations/${language}/annotations.json`,
  );
  const derived = readPackageJson<CldrFile>(
    `cldr-annotations-derived-full/annotationsDerived/${language}/annotations.json`,
  );
  return {
    ...base.annotations.annotations,
    ...derived.annotationsDerived.annotations,
  };
}

/** CLDR lists sequences without their variation selectors. */
function findName(emoji: string, annotations: Annotations): string | undefined {
  return annotations[emoji.replaceAll(VARIATION_SELECTOR, '')]?.tts?.[0];
}

/** The modifier follows the first code point and replaces its variation selector. */
function applySkinTone(emoji: string, skinTone: string): string {
  return emoji.replace(/^(.)\uFE0F?/u, `$1${skinTone}`);
}

/** Leaves out sequences of several people, which need a modifier for each. */
function listSkinToneVariants(
  groups: SourceGroup[],
  annotations: Annotations,
): EmojiAsset['skinToneVariants'] {
  const entries = groups
    .flatMap(group => group.emojis)
    .filter(entry => entry.skin_tone_support)
    .map(
      ({ emoji }) =>
        [emoji, SKIN_TONES.map(tone => applySkinTone(emoji, tone))] as const,
    )
    .filter(([, variants]) =>
      variants.every(variant => findName(variant, annotations)),
    );
  return Object.fromEntries(entries);
}

export function buildEmoji(): EmojiAsset {
  const groups = readPackageJson<SourceGroup[]>(
    'unicode-emoji-json/data-by-group.json',
  );
  const english = readAnnotations('en');
  const assamese = readAnnotations('as');

  function listNames(
    entries: { emoji: string; name: string }[],
  ): Record<Script, string[]> {
    return {
      en: entries.map(({ emoji, name }) => findName(emoji, english) ?? name),
      as: entries.map(({ emoji, name }) => findName(emoji, assamese) ?? name),
    };
  }

  return {
    categories: groups.map(group => ({
      id: group.slug,
      iconGlyph: getIconGlyph(CATEGORY_ICONS[group.slug]),
      emoji: group.emojis.map(entry => entry.emoji),
      names: listNames(group.emojis),
    })),
    skinToneVariants: listSkinToneVariants(groups, english),
    skinToneNames: listNames(SKIN_TONES.map(emoji => ({ emoji, name: emoji }))),
  };
}
