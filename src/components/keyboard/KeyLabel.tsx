import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Script } from '../../engine/types';
import type { KeyboardIconId } from '../../keyboard/keyboardAssets';
import type { Key, KeyAction } from '../../keyboard/types';
import { useKeyboardStyle } from './keyboardStyle';
import { FittedContent, KeyboardIcon, KeyboardText } from './KeyboardText';
import type { KeyStatus } from './spokenNames';

const LABEL_MARGIN = 2;
const MAX_LABEL_HEIGHT_RATIO = 0.6;
const ACTION_ICONS: Partial<Record<KeyAction, KeyboardIconId>> = {
  shift: 'shift',
  backspace: 'backspace',
  globe: 'globe',
  enter: 'newline',
};
const MODE_LABEL_PARTS: { text: string; mode?: Script }[] = [
  { text: 'As', mode: 'as' },
  { text: '/' },
  { text: 'En', mode: 'en' },
];
/** Labels such as ZWNJ take the size of a function label. */
const LATIN_WORD = /[a-z]{2}/i;
const WORD_HINT_SCALE = 0.7;

function ModeLabel({ mode }: Pick<KeyStatus, 'mode'>): ReactElement {
  const { colors, metrics } = useKeyboardStyle();
  return (
    <View style={styles.modeLabel}>
      {MODE_LABEL_PARTS.map(part => (
        <KeyboardText
          key={part.text}
          size={metrics.functionLabelSize}
          color={
            part.mode === mode ? colors.accentLabel : colors.secondaryLabel
          }
          isBold={part.mode === mode}
        >
          {part.text}
        </KeyboardText>
      ))}
    </View>
  );
}

interface KeyLabelProps {
  keyData: Key;
  status: KeyStatus;
  color: string;
  keySize: { width: number; height: number };
}

export function KeyLabel({
  keyData,
  status,
  color,
  keySize,
}: KeyLabelProps): ReactElement {
  const { colors, metrics, strings } = useKeyboardStyle();
  const { action, label, text } = keyData;
  const maxWidth = keySize.width - 2 * LABEL_MARGIN;
  const maxSize = keySize.height * MAX_LABEL_HEIGHT_RATIO;
  const iconId = ACTION_ICONS[action];
  if (iconId && label === '') {
    return (
      <KeyboardIcon
        id={iconId}
        size={Math.min(metrics.iconSize, maxSize, maxWidth)}
        color={color}
      />
    );
  }
  if (action === 'mode') {
    return (
      <FittedContent maxWidth={maxWidth}>
        <ModeLabel mode={status.mode} />
      </FittedContent>
    );
  }
  const isSpace = action === 'space';
  const isFunctionLabel = text === '' || LATIN_WORD.test(label);
  return (
    <FittedContent maxWidth={maxWidth}>
      <KeyboardText
        size={
          isFunctionLabel
            ? metrics.functionLabelSize
            : Math.min(metrics.labelSize, maxSize)
        }
        color={isSpace ? colors.secondaryLabel : color}
        isBold={isFunctionLabel && !isSpace}
      >
        {isSpace ? strings.layoutNames[status.layout] : label}
      </KeyboardText>
    </FittedContent>
  );
}

interface KeyHintProps {
  label: string;
}

/** The first alternative, in the key's top corner. */
export function KeyHint({ label }: KeyHintProps): ReactElement {
  const { colors, metrics } = useKeyboardStyle();
  const scale = LATIN_WORD.test(label) ? WORD_HINT_SCALE : 1;
  return (
    <KeyboardText
      size={metrics.hintSize * scale}
      color={colors.secondaryLabel}
      style={styles.hint}
    >
      {label}
    </KeyboardText>
  );
}

const styles = StyleSheet.create({
  // The margin grows with the key, so that a tablet's larger hint clears the rounded corner.
  hint: { position: 'absolute', top: 0, right: '4%', paddingHorizontal: 1 },
  modeLabel: { flexDirection: 'row' },
});
