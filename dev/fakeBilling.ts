import type { Entitlement, Plan, PlanId } from '../src/models/subscription';
import type { Billing } from '../src/services/billing';
import type { Clock } from '../src/services/device';

export const BILLING_MODES = ['succeed', 'fail', 'slow', 'unreachable', 'pending'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_DELAY_MS = 2000;

const PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { id: 'monthly', displayPrice: '$3.99', price: 3.99 },
];

type FakeBillingOptions = { clock: Clock; mode: BillingMode; activePlanId: PlanId | null };

/** In `fail` mode, purchases and restores reject. In `unreachable` mode, every request does. */
export function createFakeBilling({ clock, mode, activePlanId }: FakeBillingOptions): Billing {
  let planId = activePlanId;

  function createEntitlement(): Entitlement {
    return { active: planId !== null, checkedAt: clock.getTimestamp(), planId };
  }

  async function simulateRequest() {
    if (mode === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    if (mode === 'unreachable') throw new Error('Simulated store error: mode=unreachable');
  }

  async function simulateTransaction() {
    await simulateRequest();
    if (mode === 'fail') throw new Error('Simulated store error: mode=fail');
  }

  return {
    async getPlans() {
      await simulateRequest();
      return PLANS;
    },
    async purchase(purchasedPlanId) {
      await simulateTransaction();
      if (mode === 'pending') return { status: 'pending' };
      planId = purchasedPlanId;
      return { status: 'purchased', entitlement: createEntitlement() };
    },
    async restore() {
      await simulateTransaction();
      return createEntitlement();
    },
    async getEntitlement() {
      await simulateRequest();
      return createEntitlement();
    },
    addEntitlementListener: () => () => {},
    openSubscriptionManagement: simulateRequest,
  };
}
