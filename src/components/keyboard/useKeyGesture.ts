import { useEffect, useRef, useState } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import type { Key } from '../../keyboard/types';
import { clampValue, isInRightHalf, type PositionedKey } from './geometry';
import { useKeyboardStyle } from './keyboardStyle';

interface KeyTouch {
  startX: number;
  /** The selected alternative, or null before the long press. */
  alternativeIndex: number | null;
}

interface KeyGesture {
  /** Null while the key is not pressed. */
  touch: KeyTouch | null;
  handlers: GestureResponderHandlers;
}

/** Tap to type; hold and slide to choose an alternative; hold backspace to repeat. */
export function useKeyGesture(
  { key, bounds }: PositionedKey,
  onPressKey: (key: Key) => void,
): KeyGesture {
  const style = useKeyboardStyle();
  const { timings } = style.theme;
  const [touch, setTouch] = useState<KeyTouch | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function repeatKey(delayMs: number, nextDelayMs: number): void {
    onPressKey(key);
    const laterDelayMs = Math.max(
      nextDelayMs - timings.repeatIntervalStepMillis,
      timings.minRepeatIntervalMillis,
    );
    timer.current = setTimeout(
      () => repeatKey(nextDelayMs, laterDelayMs),
      delayMs,
    );
  }

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const startX = nativeEvent.pageX;
    setTouch({ startX, alternativeIndex: null });
    if (key.action === 'backspace') {
      repeatKey(timings.repeatDelayMillis, timings.firstRepeatIntervalMillis);
    } else if (key.alternatives.length > 0) {
      timer.current = setTimeout(
        () => setTouch({ startX, alternativeIndex: 0 }),
        timings.longPressMillis,
      );
    }
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    if (touch === null || touch.alternativeIndex === null) {
      return;
    }
    const direction = isInRightHalf(bounds, style) ? -1 : 1;
    const distance = (nativeEvent.pageX - touch.startX) * direction;
    const cellIndex = Math.round(distance / style.metrics.popupCellWidth);
    const alternativeIndex = clampValue(
      cellIndex,
      0,
      key.alternatives.length - 1,
    );
    if (alternativeIndex !== touch.alternativeIndex) {
      setTouch({ ...touch, alternativeIndex });
    }
  }

  function cancelTouch(): void {
    clearTimeout(timer.current);
    setTouch(null);
  }

  function finishTouch(): void {
    const alternativeIndex = touch?.alternativeIndex ?? null;
    cancelTouch();
    if (key.action !== 'backspace') {
      onPressKey(
        alternativeIndex === null ? key : key.alternatives[alternativeIndex],
      );
    }
  }

  return {
    touch,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: startTouch,
      onResponderMove: moveTouch,
      onResponderRelease: finishTouch,
      onResponderTerminate: cancelTouch,
    },
  };
}
