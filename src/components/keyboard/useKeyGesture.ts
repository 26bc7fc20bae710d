import { useEffect, useRef, useState } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from 'react-native';
import type { Key } from '../../keyboard/types';
import {
  clampValue,
  isInRightHalf,
  type Point,
  type PositionedKey,
} from './geometry';
import { useKeyboardStyle } from './keyboardStyle';

export interface KeyCallbacks {
  pressKey(key: Key): void;
  pressKeyAt(point: Point): void;
}

interface KeyTouch {
  identifier: NativeTouchEvent['identifier'];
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
  { pressKey, pressKeyAt }: KeyCallbacks,
): KeyGesture {
  const style = useKeyboardStyle();
  const { timings } = style.theme;
  const [touch, setTouch] = useState<KeyTouch | null>(null);
  // Handlers read this copy, because several events can arrive before a render.
  const touchRef = useRef(touch);
  const keyboardOrigin = useRef({ pageX: 0, pageY: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function repeatKey(delayMs: number, nextDelayMs: number): void {
    pressKey(key);
    const laterDelayMs = Math.max(
      nextDelayMs - timings.repeatIntervalStepMillis,
      timings.minRepeatIntervalMillis,
    );
    timer.current = setTimeout(
      () => repeatKey(nextDelayMs, laterDelayMs),
      delayMs,
    );
  }

  function updateTouch(newTouch: KeyTouch | null): void {
    touchRef.current = newTouch;
    setTouch(newTouch);
  }

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;
    keyboardOrigin.current = {
      pageX: pageX - locationX - bounds.left,
      pageY: pageY - locationY - bounds.top,
    };
    const newTouch = { identifier, startX: pageX, alternativeIndex: null };
    updateTouch(newTouch);
    if (key.action === 'backspace') {
      repeatKey(timings.repeatDelayMillis, timings.firstRepeatIntervalMillis);
    } else if (key.alternatives.length > 0) {
      timer.current = setTimeout(
        () => updateTouch({ ...newTouch, alternativeIndex: 0 }),
        timings.longPressMillis,
      );
    }
  }

  /**
   * Android sends every further pointer to the view under the first one. It
   * finishes this key, then types the key under it at once.
   */
  function addPointer({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.identifier !== touchRef.current?.identifier) {
      finishTouch();
      pressKeyAt({
        x: nativeEvent.pageX - keyboardOrigin.current.pageX,
        y: nativeEvent.pageY - keyboardOrigin.current.pageY,
      });
    }
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    const activeTouch = touchRef.current;
    if (activeTouch === null || activeTouch.alternativeIndex === null) {
      return;
    }
    const direction = isInRightHalf(bounds, style) ? -1 : 1;
    const distance = (nativeEvent.pageX - activeTouch.startX) * direction;
    const cellIndex = Math.round(distance / style.metrics.popupCellWidth);
    const alternativeIndex = clampValue(
      cellIndex,
      0,
      key.alternatives.length - 1,
    );
    if (alternativeIndex !== activeTouch.alternativeIndex) {
      updateTouch({ ...activeTouch, alternativeIndex });
    }
  }

  function cancelTouch(): void {
    clearTimeout(timer.current);
    updateTouch(null);
  }

  function finishTouch(): void {
    const activeTouch = touchRef.current;
    cancelTouch();
    if (activeTouch && key.action !== 'backspace') {
      const index = activeTouch.alternativeIndex;
      pressKey(index === null ? key : key.alternatives[index]);
    }
  }

  return {
    touch,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: startTouch,
      onResponderStart: addPointer,
      onResponderMove: moveTouch,
      onResponderRelease: finishTouch,
      onResponderTerminate: cancelTouch,
    },
  };
}
