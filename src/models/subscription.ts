import { millisecondsInDay, monthsInYear } from 'date-fns/constants';
import * as z from 'zod';
import { roundDecimal } from '../utils/rounding';
import { timestampSchema } from './fields';

export const PLAN_IDS = ['yearly', 'monthly'] as const;

const OFFLINE_ACCESS_MS = 7 * millisecondsInDay;
const MAX_CLOCK_ROLLBACK_MS = millisecondsInDay;

export type PlanId = (typeof PLAN_IDS)[number];

/** `displayPrice` is the store-localized recurring price, and `price` its value in major units. */
export type Plan = { id: PlanId; displayPrice: string; price: number };

/** The result of an app store check at the timestamp `checkedAt`. `planId` is null when inactive. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  checkedAt: timestampSchema,
  planId: z.enum(PLAN_IDS).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function getOfflineExpiryTimestamp(entitlement: Entitlement): number {
  return entitlement.checkedAt + OFFLINE_ACCESS_MS;
}

/** Returns true if `entitlement` grants access at `timestamp` without another app store check. */
export function isEntitlementValid(entitlement: Entitlement | null, timestamp: number): boolean {
  if (!entitlement?.active) return false;
  const isClockRolledBack = timestamp < entitlement.checkedAt - MAX_CLOCK_ROLLBACK_MS;
  return !isClockRolledBack && timestamp <= getOfflineExpiryTimestamp(entitlement);
}

/** Rounds down, so the saving is never overstated. Returns null without both plans or without a saving. */
export function getYearlySavingPercent(plans: Plan[]): number | null {
  const yearlyPlan = plans.find(plan => plan.id === 'yearly');
  const monthlyPlan = plans.find(plan => plan.id === 'monthly');
  if (!yearlyPlan || !monthlyPlan) return null;
  const savingFraction = 1 - yearlyPlan.price / (monthlyPlan.price * monthsInYear);
  const savingPercent = Math.floor(roundDecimal(100 * savingFraction, 6));
  return savingPercent > 0 ? savingPercent : null;
}
