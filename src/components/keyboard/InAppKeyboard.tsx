import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Key } from '../../keyboard/types';
import { findKeyAt, positionKeys, type Point } from './geometry';
import { HoldMenu } from './HoldMenu';
import {
  KeyboardStyleContext,
  useResolvedKeyboardStyle,
} from './keyboardStyle';
import { KeyGrid } from './KeyGrid';
import { SuggestionStrip } from './SuggestionStrip';
import type { KeyboardBinding } from './useKeyboardController';
import type { KeyCallbacks } from './useKeyGesture';

interface InAppKeyboardProps {
  keyboard: KeyboardBinding;
  /** Keep its identity stable: a new function renders every key again. */
  onGlobePress(): void;
}

/** Draws the system keyboard's layouts and types through the TypeScript engine. */
export function InAppKeyboard({
  keyboard,
  onGlobePress,
}: InAppKeyboardProps): ReactElement {
  const { assets, controller, state } = keyboard;
  const [width, setWidth] = useState<number | null>(null);
  const style = useResolvedKeyboardStyle(assets, state.layout, width);
  const { stripHeight, padding } = style.metrics;
  const callbacks = useMemo<KeyCallbacks>(() => {
    function pressKey(key: Key): void {
      controller.pressKey(key);
      if (key.action === 'globe') {
        onGlobePress();
      }
    }

    /** Reads the controller, because the previous key may have changed the page since the last render. */
    function pressKeyAt(point: Point): void {
      const keys = positionKeys(assets.layouts, controller.getState(), style);
      const key = findKeyAt(keys, point);
      if (key) {
        pressKey(key);
      }
    }

    return { pressKey, pressKeyAt };
  }, [assets, controller, style, onGlobePress]);

  return (
    <KeyboardStyleContext value={style}>
      <View
        testID="keyboard"
        onLayout={event => setWidth(event.nativeEvent.layout.width || null)}
        style={[
          styles.keyboard,
          {
            height: stripHeight + style.keyAreaHeight + padding,
            backgroundColor: style.colors.background,
          },
        ]}
      >
        <View style={{ height: stripHeight }}>
          <SuggestionStrip keyboard={keyboard} />
        </View>
        <KeyGrid
          layouts={assets.layouts}
          layout={state.layout}
          mode={state.mode}
          shift={state.shift}
          page={state.page}
          callbacks={callbacks}
        />
        {state.menu && <HoldMenu keyboard={keyboard} menu={state.menu} />}
      </View>
    </KeyboardStyleContext>
  );
}

const styles = StyleSheet.create({
  keyboard: { overflow: 'hidden' },
});
