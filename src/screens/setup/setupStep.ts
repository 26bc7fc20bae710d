import type { LayoutStatus } from '../../native/services';

export type SetupStep = 'enable' | 'setDefault' | 'done';

/** One layout is enough, so the furthest layout decides the step. */
export function getSetupStep(statuses: LayoutStatus[]): SetupStep {
  if (statuses.some(status => status.isDefault)) {
    return 'done';
  }
  return statuses.some(status => status.enabled) ? 'setDefault' : 'enable';
}
