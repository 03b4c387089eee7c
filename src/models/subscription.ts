export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** `displayPrice` is the store-localized recurring price, and `price` its value in major units. */
export type Plan = { id: PlanId; displayPrice: string; price: number };

/** The result of a store check at the timestamp `checkedAt`. `planId` is null when inactive. */
export type Entitlement = { active: boolean; checkedAt: number; planId: PlanId | null };
