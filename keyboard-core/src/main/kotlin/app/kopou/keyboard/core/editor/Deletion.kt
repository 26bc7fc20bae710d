package app.kopou.keyboard.core.editor

private const val FLAG = "[\\x{1F1E6}-\\x{1F1FF}]{2}"
private const val KEYCAP = "[0-9#*]\uFE0F?\u20E3"
private const val PICTOGRAPH = "[\u00A9\u00AE\u203C-\u3299\\x{1F000}-\\x{1FAFF}]"

/** Variation selectors, skin tones and the tags of a subdivision flag. */
private const val EMOJI_MODIFIER = "[\uFE0E\uFE0F\\x{1F3FB}-\\x{1F3FF}\\x{E0020}-\\x{E007F}]"
private const val EMOJI_ELEMENT = "$PICTOGRAPH$EMOJI_MODIFIER*"
internal const val EMOJI = "$FLAG|$KEYCAP|$EMOJI_ELEMENT(?:\u200D$EMOJI_ELEMENT)*"

private const val LETTER_WITH_NUKTA = "[ক-হৰৱ]\u09BC"
private const val HASANTA_WITH_JOINER = "\u09CD[\u200C\u200D]|[\u200C\u200D]\u09CD"
private val DELETION_UNIT = Regex("$EMOJI|$LETTER_WITH_NUKTA|$HASANTA_WITH_JOINER|[\\s\\S]")

/** Longer than any emoji, and a multiple of the 4 units of a flag. */
internal const val SCANNED_LENGTH = 32

/** Returns the number of UTF-16 units that one backspace removes from the end of [text]. */
fun getDeletionLength(text: String): Int =
    DELETION_UNIT.findAll(text.takeLast(SCANNED_LENGTH)).lastOrNull()?.value?.length ?: 0
