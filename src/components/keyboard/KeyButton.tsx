import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { KeyboardColors } from '../../keyboard/keyboardAssets';
import type { PositionedKey } from './geometry';
import { useKeyboardStyle } from './keyboardStyle';
import { KeyHint, KeyLabel } from './KeyLabel';
import { KeyPopup } from './KeyPopup';
import { getKeyName, type KeyStatus } from './spokenNames';
import { useKeyGesture, type KeyCallbacks } from './useKeyGesture';

/** Lowers a character, so that the signs above it clear the corner hint. */
const HINT_CLEARANCE_RATIO = 0.13;

const KEY_COLORS = {
  letter: { idle: 'key', pressed: 'keyPressed', label: 'label' },
  function: {
    idle: 'functionKey',
    pressed: 'functionKeyPressed',
    label: 'label',
  },
  accent: {
    idle: 'accentKey',
    pressed: 'accentKeyPressed',
    label: 'accentKeyLabel',
  },
  activeShift: { idle: 'key', pressed: 'keyPressed', label: 'accentLabel' },
} satisfies Record<string, Record<string, keyof KeyboardColors>>;

interface KeyButtonProps {
  positionedKey: PositionedKey;
  status: KeyStatus;
  callbacks: KeyCallbacks;
}

interface KeyCapProps extends Omit<KeyButtonProps, 'callbacks'> {
  isPressed: boolean;
}

function KeyCap({
  positionedKey,
  status,
  isPressed,
}: KeyCapProps): ReactElement {
  const { key, bounds } = positionedKey;
  const { colors, metrics } = useKeyboardStyle();
  const shift = key.action === 'shift' ? status.shift : 'off';
  const keyColors =
    KEY_COLORS[shift === 'off' ? key.appearance : 'activeShift'];
  const capStyle = {
    width: bounds.width - metrics.horizontalGap,
    height: bounds.height - metrics.verticalGap,
    paddingTop: key.text === '' ? 0 : bounds.height * HINT_CLEARANCE_RATIO,
    borderRadius: metrics.keyRadius,
    backgroundColor: colors[isPressed ? keyColors.pressed : keyColors.idle],
    boxShadow: `0 ${metrics.keyShadowHeight}px 0 ${colors.keyShadow}`,
  };
  return (
    <View style={[styles.cap, capStyle]}>
      <KeyLabel
        keyData={key}
        status={status}
        color={colors[keyColors.label]}
        keySize={capStyle}
      />
      {key.alternatives.length > 0 && (
        <KeyHint label={key.alternatives[0].label} />
      )}
      {shift === 'lock' && (
        <View
          style={[styles.lockBar, { backgroundColor: colors.accentLabel }]}
        />
      )}
    </View>
  );
}

export function KeyButton({
  positionedKey,
  status,
  callbacks,
}: KeyButtonProps): ReactElement {
  const { key, bounds } = positionedKey;
  const { strings } = useKeyboardStyle();
  const { touch, handlers } = useKeyGesture(positionedKey, callbacks);
  // A screen reader offers the alternatives as actions, named by their labels.
  const alternativeActions = key.alternatives.map(alternative => ({
    name: alternative.label,
    label: getKeyName(alternative, status, strings),
  }));

  function performAccessibilityAction(event: AccessibilityActionEvent): void {
    const { actionName } = event.nativeEvent;
    callbacks.pressKey(
      key.alternatives.find(({ label }) => label === actionName) ?? key,
    );
  }

  return (
    <>
      <View
        accessible
        role="button"
        testID={`key-${key.text || key.action}`}
        aria-label={getKeyName(key, status, strings)}
        accessibilityActions={[{ name: 'activate' }, ...alternativeActions]}
        onAccessibilityAction={performAccessibilityAction}
        style={[styles.touchArea, bounds]}
        {...handlers}
      >
        <KeyCap
          positionedKey={positionedKey}
          status={status}
          isPressed={touch !== null}
        />
      </View>
      {touch && key.text !== '' && (
        <KeyPopup
          positionedKey={positionedKey}
          status={status}
          alternativeIndex={touch.alternativeIndex}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  lockBar: { width: 14, height: 2, borderRadius: 1 },
});
