import type { PlanId } from '../../src/models/subscription';
import type { Services } from '../../src/services/services';
import { createFakeBilling, type BillingMode } from '../fakeBilling';

/** Changes the store's responses, also while the app is running. By default it has no subscription. */
export function setBillingMode(
  { billing, clock }: Services,
  mode: BillingMode,
  activePlanId: PlanId | null = null,
): void {
  Object.assign(billing, createFakeBilling({ clock, mode, activePlanId }));
}
