import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EditorText } from '../../components/keyboard/EditorText';
import { InAppKeyboard } from '../../components/keyboard/InAppKeyboard';
import type { TypingAssets } from '../../components/keyboard/TypingAssetsLoader';
import { usePracticeKeyboard } from '../../components/keyboard/usePracticeKeyboard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { tryItStrings } from '../../localization/strings/tryIt';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { EditorCard } from './EditorCard';
import { KeyboardStatusRow } from './KeyboardStatusRow';
import { OtherKeyboardNotice } from './OtherKeyboardNotice';

interface PracticeViewProps {
  assets: TypingAssets;
}

export function PracticeView({ assets }: PracticeViewProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(tryItStrings);
  const { layoutNames } = useStrings(commonStrings);
  const isSideBySide = useFormFactor() === 'phoneLandscape';
  const { keyboard, selectLayout, selectNextLayout } = usePracticeKeyboard(
    assets,
    'phonetic',
    'onMount',
  );
  const { editor, layout, mode } = keyboard.state;
  const layoutChoice = (
    <SegmentedControl
      label={strings.layoutChoice}
      optionLabels={layoutNames}
      value={layout}
      onChange={selectLayout}
    />
  );

  return (
    <View style={[styles.container, isSideBySide && styles.sideBySide]}>
      {/* Its own provider, because the keyboard takes the insets of the edges that it covers. */}
      <SafeAreaProvider>
        <Screen>
          <OtherKeyboardNotice />
          <EditorCard layout={layout} onClear={keyboard.controller.clearText}>
            <EditorText
              editor={editor}
              variant="editor"
              placeholder={strings.placeholder}
            />
          </EditorCard>
          {!isSideBySide && layoutChoice}
          <KeyboardStatusRow layout={layout} mode={mode} />
        </Screen>
      </SafeAreaProvider>
      <SafeAreaView
        edges={['right', 'bottom']}
        style={[styles.keyboardPanel, isSideBySide && styles.sidePanel]}
      >
        {isSideBySide && <View style={styles.sideChoice}>{layoutChoice}</View>}
        <InAppKeyboard keyboard={keyboard} onGlobePress={selectNextLayout} />
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  keyboardPanel: { backgroundColor: colors.keyboard },
  sidePanel: { flex: 1.2, justifyContent: 'flex-end' },
  sideChoice: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
}));
