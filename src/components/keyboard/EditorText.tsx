import { useRef, type ReactElement } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import type { EditorSnapshot } from '../../engine/session/InMemoryEditor';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { TEXT_VARIANTS, type TextVariant } from '../../styles/tokens';
import { getTextStyle } from '../../styles/typography';
import { AppText } from '../AppText';

/** An inline view stands on the baseline; a caret reaches below it. */
const CARET_DESCENT_RATIO = 0.2;

interface EditorTextProps {
  editor: EditorSnapshot;
  variant: TextVariant;
  placeholder: string;
}

/**
 * Shows what `InAppKeyboard` has typed, with the composing text underlined. It
 * is not a text input, so it never opens the system keyboard.
 */
export function EditorText({
  editor,
  variant,
  placeholder,
}: EditorTextProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const { text, composingRange } = editor;
  const textStyle = getTextStyle(variant, true);
  const caretHeight =
    TEXT_VARIANTS[variant].fontSize * useWindowDimensions().fontScale;
  const caretStyle = {
    height: caretHeight,
    transform: [{ translateY: caretHeight * CARET_DESCENT_RATIO }],
  };
  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      onContentSizeChange={() =>
        scrollView.current?.scrollToEnd({ animated: false })
      }
      style={styles.scrollView}
    >
      <Text style={[textStyle, styles.text]}>
        <Text testID="editor-text">
          {text.slice(0, composingRange?.start)}
          {composingRange && (
            <Text testID="composing-text" style={styles.composingText}>
              {text.slice(composingRange.start)}
            </Text>
          )}
        </Text>
        <View style={[styles.caret, caretStyle]} />
        {text === '' && (
          <AppText
            variant={variant}
            color="secondaryText"
            style={{ lineHeight: textStyle.lineHeight }}
          >
            {placeholder}
          </AppText>
        )}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: { flexBasis: 0 },
  text: { color: colors.text },
  composingText: { textDecorationLine: 'underline' },
  caret: { width: 2, backgroundColor: colors.outline },
}));
