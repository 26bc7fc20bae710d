import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useKeyboardStatus } from '../../context/KeyboardStatusContext';
import { useSettings } from '../../context/SettingsContext';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useStrings } from '../../hooks/useStrings';
import { tryItStrings } from '../../localization/strings/tryIt';
import { SPACING, TEXT_VARIANTS } from '../../styles/tokens';
import { EditorCard } from './EditorCard';
import { KeyboardStatusRow } from './KeyboardStatusRow';
import { OtherKeyboardNotice } from './OtherKeyboardNotice';

interface SystemKeyboardViewProps {
  onEdit(): void;
  onStartPractice(): void;
}

export function SystemKeyboardView({
  onEdit,
  onStartPractice,
}: SystemKeyboardViewProps): ReactElement {
  const strings = useStrings(tryItStrings);
  const { defaultLayout, activeKeyboard } = useKeyboardStatus();
  const { defaultMode } = useSettings();
  const isCompact = useFormFactor() === 'phoneLandscape';
  const input = useRef<TextInput>(null);
  const [isInputFocused, setIsInputFocused] = useState(false);
  const [isEmpty, setIsEmpty] = useState(true);
  // Without the focus, the last reported mode belongs to some other field.
  const mode =
    isInputFocused && activeKeyboard ? activeKeyboard.mode : defaultMode;

  function handleTextChange(text: string): void {
    setIsEmpty(text === '');
    onEdit();
  }

  function clearText(): void {
    input.current?.clear();
    setIsEmpty(true);
  }

  return (
    <Screen>
      {!defaultLayout && <OtherKeyboardNotice />}
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <EditorCard
          isCompact={isCompact}
          layout={defaultLayout ?? 'phonetic'}
          onClear={clearText}
        >
          {/* A controlled value would reset the composing text, and autoCorrect={false} would empty the strip. */}
          <AppTextInput
            ref={input}
            multiline
            autoFocus
            aria-label={strings.placeholder}
            placeholder={strings.placeholder}
            autoComplete="off"
            isEmpty={isEmpty}
            onChangeText={handleTextChange}
            onFocus={() => setIsInputFocused(true)}
            onBlur={() => setIsInputFocused(false)}
            style={styles.input}
          />
        </EditorCard>
        <View style={isCompact && styles.compactStatus}>
          {defaultLayout ? (
            <KeyboardStatusRow layout={defaultLayout} mode={mode} />
          ) : (
            <Button label={strings.practise} onPress={onStartPractice} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  compactContent: { flexDirection: 'row' },
  compactStatus: { maxWidth: '32%' },
  input: {
    flex: 1,
    fontSize: TEXT_VARIANTS.editor.fontSize,
    verticalAlign: 'top',
  },
});
