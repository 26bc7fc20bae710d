import type { KeyboardLayouts } from '../../keyboard/KeyboardLayouts';
import type { Key, PageQuery } from '../../keyboard/types';
import type { KeyboardStyle } from './keyboardStyle';

export const POPUP_MARGIN = 2;

/** A position in dp, relative to the whole keyboard. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle in dp, relative to the whole keyboard. */
export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PositionedKey {
  key: Key;
  /** The touch area, which includes the gap around the key. */
  bounds: Bounds;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function positionKeys(
  layouts: KeyboardLayouts,
  { layout, mode, page }: Pick<PageQuery, 'layout' | 'mode' | 'page'>,
  style: KeyboardStyle,
): PositionedKey[] {
  const { digitScript, isTablet } = style;
  const rows = layouts.getPage({
    layout,
    mode,
    page,
    variant: 'inApp',
    digitScript,
    isTablet,
  });
  const { padding, stripHeight } = style.metrics;
  const height = style.keyAreaHeight / rows.length;
  return rows.flatMap(({ indent, keys }, rowIndex) => {
    const totalWeight = keys.reduce((sum, key) => sum + key.width, 2 * indent);
    const unitWidth = (style.width - 2 * padding) / totalWeight;
    const top = stripHeight + rowIndex * height;
    let left = padding + indent * unitWidth;
    return keys.map(key => {
      const bounds = { left, top, width: key.width * unitWidth, height };
      left += bounds.width;
      return { key, bounds };
    });
  });
}

export function findKeyAt(
  keys: PositionedKey[],
  { x, y }: Point,
): Key | undefined {
  return keys.find(
    ({ bounds: { left, top, width, height } }) =>
      x >= left && x < left + width && y >= top && y < top + height,
  )?.key;
}

/** A popup's first cell is above its key, and the others extend towards the middle. */
export function isInRightHalf(bounds: Bounds, style: KeyboardStyle): boolean {
  return bounds.left + bounds.width / 2 > style.width / 2;
}

/** Returns the nearest `left` at which a popup of `width` stays inside the keyboard. */
export function constrainLeft(
  left: number,
  width: number,
  style: KeyboardStyle,
): number {
  return clampValue(left, POPUP_MARGIN, style.width - width - POPUP_MARGIN);
}

export function positionPopup(
  keyBounds: Bounds,
  cellCount: number,
  style: KeyboardStyle,
): Bounds {
  const { popupCellWidth, popupCellHeight } = style.metrics;
  const width = Math.min(
    cellCount * popupCellWidth,
    style.width - 2 * POPUP_MARGIN,
  );
  const firstCellLeft = keyBounds.left + (keyBounds.width - popupCellWidth) / 2;
  const left = isInRightHalf(keyBounds, style)
    ? firstCellLeft + popupCellWidth - width
    : firstCellLeft;
  return {
    left: constrainLeft(left, width, style),
    top: Math.max(keyBounds.top - popupCellHeight, POPUP_MARGIN),
    width,
    height: popupCellHeight,
  };
}
