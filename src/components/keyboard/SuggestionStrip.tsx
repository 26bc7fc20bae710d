import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import {
  STRIP_SLOT_COUNT,
  type Suggestion,
} from '../../engine/suggestions/types';
import { useStrings } from '../../hooks/useStrings';
import { inAppKeyboardStrings } from '../../localization/strings/inAppKeyboard';
import { SPACING } from '../../styles/tokens';
import type { KeyboardController } from './KeyboardController';
import { SECONDARY_TEXT_SCALE, useKeyboardStyle } from './keyboardStyle';
import { KeyboardIcon, KeyboardText } from './KeyboardText';
import { getSuggestionName } from './spokenNames';
import type { KeyboardBinding } from './useKeyboardController';
import { isErrorNotice, type NoticeId } from './wordActions';

const MIN_SUGGESTION_FONT_SCALE = 0.7;

interface SuggestionSlotProps {
  controller: KeyboardController;
  suggestion: Suggestion;
  isBest: boolean;
  hasDivider: boolean;
}

function SuggestionSlot({
  controller,
  suggestion,
  isBest,
  hasDivider,
}: SuggestionSlotProps): ReactElement {
  const { colors, metrics, strings, theme } = useKeyboardStyle();
  const idleColor = suggestion.isAutoCorrection
    ? colors.key
    : colors.background;
  const textStyle =
    suggestion.kind === 'literal'
      ? {
          size: metrics.suggestionSize * SECONDARY_TEXT_SCALE,
          color: colors.secondaryLabel,
        }
      : {
          size: metrics.suggestionSize,
          color: isBest ? colors.accentLabel : colors.label,
          isBold: isBest,
        };
  const hasMenu = suggestion.kind !== 'conjunct';
  return (
    <Pressable
      role="button"
      testID="suggestion"
      aria-label={getSuggestionName(suggestion, strings)}
      delayLongPress={theme.timings.longPressMillis}
      onPress={() => controller.chooseSuggestion(suggestion)}
      onLongPress={hasMenu ? () => controller.openMenu(suggestion) : undefined}
      style={styles.slot}
    >
      {({ pressed }) => (
        <>
          {hasDivider && (
            <View
              style={[styles.divider, { backgroundColor: colors.divider }]}
            />
          )}
          <View
            style={[
              styles.highlight,
              {
                borderRadius: metrics.keyRadius,
                backgroundColor: pressed ? colors.functionKey : idleColor,
              },
            ]}
          >
            <KeyboardText
              adjustsFontSizeToFit
              minimumFontScale={MIN_SUGGESTION_FONT_SCALE}
              ellipsizeMode="head"
              style={styles.suggestionText}
              {...textStyle}
            >
              {suggestion.text}
            </KeyboardText>
          </View>
        </>
      )}
    </Pressable>
  );
}

interface StripMessageProps {
  text: string;
  isError: boolean;
}

function StripMessage({ text, isError }: StripMessageProps): ReactElement {
  const { colors, metrics } = useKeyboardStyle();
  const color = isError ? colors.danger : colors.success;
  return (
    <View style={styles.message}>
      <KeyboardIcon
        id={isError ? 'error' : 'success'}
        size={metrics.suggestionSize}
        color={color}
      />
      <KeyboardText
        size={metrics.suggestionSize * SECONDARY_TEXT_SCALE}
        color={color}
      >
        {text}
      </KeyboardText>
    </View>
  );
}

interface StripNoticeProps {
  notice: NoticeId;
  onTimeout(): void;
}

function StripNotice({ notice, onTimeout }: StripNoticeProps): ReactElement {
  const { strings, theme } = useKeyboardStyle();
  const text = strings.notices[notice];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onTimeout, theme.timings.noticeMillis);
    return () => clearTimeout(timer);
  }, [text, onTimeout, theme]);
  return <StripMessage text={text} isError={isErrorNotice(notice)} />;
}

interface SuggestionStripProps {
  keyboard: KeyboardBinding;
}

export function SuggestionStrip({
  keyboard,
}: SuggestionStripProps): ReactElement {
  const { controller, retryDictionary } = keyboard;
  const { suggestions, notice } = keyboard.state;
  const { dictionaryFailed } = useStrings(inAppKeyboardStrings);
  if (notice) {
    return (
      <StripNotice notice={notice} onTimeout={controller.dismissOverlays} />
    );
  }
  if (retryDictionary) {
    return (
      <Pressable
        role="button"
        aria-label={dictionaryFailed}
        onPress={retryDictionary}
        style={styles.slots}
      >
        <StripMessage text={dictionaryFailed} isError />
      </Pressable>
    );
  }
  const bestSuggestion =
    suggestions.find(suggestion => suggestion.isAutoCorrection) ??
    suggestions[0];
  return (
    <View style={styles.slots}>
      {suggestions.map((suggestion, index) => (
        <SuggestionSlot
          key={index}
          controller={controller}
          suggestion={suggestion}
          isBest={suggestion === bestSuggestion}
          hasDivider={index > 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flex: 1, flexDirection: 'row' },
  slot: { width: `${100 / STRIP_SLOT_COUNT}%`, padding: SPACING.xs },
  divider: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: 0,
    width: 1,
  },
  highlight: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  suggestionText: { textAlign: 'center' },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
