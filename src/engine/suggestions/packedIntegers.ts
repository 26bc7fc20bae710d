/**
 * Small non-negative integers, one per UTF-16 unit. JSON parses such a string
 * several times faster than an array of numbers, and it needs no decoding pass.
 */
export type PackedIntegers = string;

/** The code of "0", which lies above the control characters that JSON escapes. */
const ZERO_CODE = 0x30;
const FIRST_SURROGATE_CODE = 0xd800;
export const MAX_PACKED_INTEGER = FIRST_SURROGATE_CODE - ZERO_CODE - 1;

function packInteger(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value > MAX_PACKED_INTEGER) {
    throw new RangeError(
      `value ${value} is not an integer from 0 to ${MAX_PACKED_INTEGER}`,
    );
  }
  return String.fromCharCode(ZERO_CODE + value);
}

export function packIntegers(values: readonly number[]): PackedIntegers {
  return values.map(packInteger).join('');
}

export function getInteger(integers: PackedIntegers, index: number): number {
  return integers.charCodeAt(index) - ZERO_CODE;
}
