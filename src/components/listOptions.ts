import type { SegmentOption } from './SegmentedControl';

/** Converts labels by value to segments, in the order of `labels`. */
export function listOptions<T extends string>(
  labels: Record<T, string>,
): SegmentOption<T>[] {
  const values = Object.keys(labels) as T[];
  return values.map(value => ({ value, label: labels[value] }));
}
