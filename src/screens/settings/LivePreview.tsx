import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EditorText } from '../../components/keyboard/EditorText';
import { InAppKeyboard } from '../../components/keyboard/InAppKeyboard';
import type { TypingAssets } from '../../components/keyboard/TypingAssetsLoader';
import { usePracticeKeyboard } from '../../components/keyboard/usePracticeKeyboard';
import { useKeyboardStatus } from '../../context/KeyboardStatusContext';
import { useStrings } from '../../hooks/useStrings';
import { settingsStrings } from '../../localization/strings/settings';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADII, SPACING } from '../../styles/tokens';

const EDITOR_LINE_HEIGHT = 27;

interface LivePreviewProps {
  assets: TypingAssets;
}

export function LivePreview({ assets }: LivePreviewProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(settingsStrings);
  const { defaultLayout } = useKeyboardStatus();
  const { keyboard, selectNextLayout } = usePracticeKeyboard(
    assets,
    defaultLayout ?? 'phonetic',
    'onFirstKey',
  );
  const { clearText } = keyboard.controller;
  // The cleanup discards the typed text when the user leaves Settings.
  useFocusEffect(useCallback(() => clearText, [clearText]));
  const height = EDITOR_LINE_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View style={styles.preview}>
      <View style={[styles.editor, { height }]}>
        <EditorText
          editor={keyboard.state.editor}
          variant="input"
          placeholder={strings.previewPlaceholder}
        />
      </View>
      <InAppKeyboard keyboard={keyboard} onGlobePress={selectNextLayout} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  editor: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
}));
