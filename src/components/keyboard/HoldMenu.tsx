import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { HoldAction } from '../../engine/session/holdActions';
import { STRIP_SLOT_COUNT } from '../../engine/suggestions/types';
import { RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { TouchTarget } from '../TouchTarget';
import { constrainLeft, POPUP_MARGIN } from './geometry';
import type { HoldMenuState } from './KeyboardController';
import { SECONDARY_TEXT_SCALE, useKeyboardStyle } from './keyboardStyle';
import { KeyboardIcon, KeyboardText } from './KeyboardText';
import { formatWithWord } from './spokenNames';
import type { KeyboardBinding } from './useKeyboardController';

interface HoldMenuProps {
  keyboard: KeyboardBinding;
  menu: HoldMenuState;
}

/** Covers the keys, so that lifting the finger from the suggestion chooses nothing. */
export function HoldMenu({
  keyboard: { controller, state },
  menu,
}: HoldMenuProps): ReactElement {
  const style = useKeyboardStyle();
  const { colors, metrics, strings } = style;
  const slotIndex = state.suggestions.findIndex(
    ({ text }) => text === menu.suggestion.text,
  );
  const slotCenter = ((slotIndex + 0.5) * style.width) / STRIP_SLOT_COUNT;
  const menuStyle = {
    left: constrainLeft(
      slotCenter - metrics.menuWidth / 2,
      metrics.menuWidth,
      style,
    ),
    width: metrics.menuWidth,
    backgroundColor: colors.popup,
  };

  /** The literal can save its Assamese preview or its Latin text, so it names the word. */
  function getLabel({ kind, word }: HoldAction): string {
    return menu.suggestion.kind === 'literal'
      ? formatWithWord(strings.menu.saveNamed, word)
      : strings.menu[kind];
  }

  return (
    <View style={[StyleSheet.absoluteFill, { top: metrics.stripHeight }]}>
      <Pressable
        role="button"
        aria-label={strings.menu.close}
        onPress={controller.dismissOverlays}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View role="menu" style={[styles.menu, menuStyle]}>
        {menu.actions.map(action => (
          <TouchTarget
            key={getLabel(action)}
            role="menuitem"
            aria-label={getLabel(action)}
            onPress={() => controller.performHoldAction(action)}
            style={[styles.item, { height: metrics.menuItemHeight }]}
          >
            <KeyboardIcon
              id={action.kind}
              size={metrics.suggestionSize}
              color={colors.label}
            />
            <KeyboardText
              size={metrics.suggestionSize * SECONDARY_TEXT_SCALE}
              color={colors.label}
              style={styles.label}
            >
              {getLabel(action)}
            </KeyboardText>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: POPUP_MARGIN,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
