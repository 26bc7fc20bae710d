const COST_SCALE = 100;

/**
 * A cost is a negative log probability. It is an integer, so that TypeScript
 * and Kotlin rank words identically.
 */
export function convertToCost(probability: number): number {
  return Math.round(-Math.log(probability) * COST_SCALE);
}
