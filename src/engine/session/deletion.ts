const FLAG = '[\u{1F1E6}-\u{1F1FF}]{2}';
const KEYCAP = '[0-9#*]\uFE0F?\u20E3';
const PICTOGRAPH = '[\u00A9\u00AE\u203C-\u3299\u{1F000}-\u{1FAFF}]';
/** Variation selectors, skin tones and the tags of a subdivision flag. */
const EMOJI_MODIFIER = '[\uFE0E\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]';
const EMOJI_ELEMENT = `${PICTOGRAPH}${EMOJI_MODIFIER}*`;
const EMOJI = `${FLAG}|${KEYCAP}|${EMOJI_ELEMENT}(?:\u200D${EMOJI_ELEMENT})*`;

const LETTER_WITH_NUKTA = '[ক-হৰৱ]\u09BC';
const HASANTA_WITH_JOINER = '\u09CD[\u200C\u200D]|[\u200C\u200D]\u09CD';
const DELETION_UNIT = new RegExp(
  `${EMOJI}|${LETTER_WITH_NUKTA}|${HASANTA_WITH_JOINER}|[\\s\\S]`,
  'gu',
);

/** Longer than any emoji, and a multiple of the 4 units of a flag. */
const SCANNED_LENGTH = 32;

/** Returns the number of UTF-16 units that one backspace removes from the end of `text`. */
export function getDeletionLength(text: string): number {
  return text.slice(-SCANNED_LENGTH).match(DELETION_UNIT)?.pop()?.length ?? 0;
}
