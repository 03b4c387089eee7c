import type { Entitlement, Plan, PlanId } from '../models/subscription';

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'canceled' };

/** Each asynchronous method rejects if the store fails, is unreachable or times out. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** An inactive result is confirmed by the store. A rejection means that the state is unknown. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a pending purchase or a renewal completes. Returns the unsubscribe function. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionManagement(planId: PlanId): Promise<void>;
}
