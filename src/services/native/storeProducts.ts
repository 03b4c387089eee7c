import { fetchProducts, type ProductOrSubscription, type SubscriptionOffer } from 'react-native-iap';
import { AppError } from '../../models/errors';
import { PLAN_IDS, type Plan, type PlanId } from '../../models/subscription';

const MICROS_PER_MAJOR_UNIT = 1_000_000;

export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'com.artpourlogbook.app.yearly',
  monthly: 'com.artpourlogbook.app.monthly',
};

/** `offerToken` identifies the Play offer that `plan` describes. The App Store has no equivalent. */
export type PlanOffer = { plan: Plan; offerToken: string | null };

export function findPlanId(productIds: string[]): PlanId | null {
  return PLAN_IDS.find(planId => productIds.includes(PRODUCT_IDS[planId])) ?? null;
}

function getPricingPhases(offer: SubscriptionOffer | undefined) {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function selectPlayOffer(planId: PlanId, offers: SubscriptionOffer[]): PlanOffer | null {
  // The base plan has one phase. Other offers start with a trial or discount and end with the recurring price.
  const offer = offers.find(candidate => getPricingPhases(candidate).length === 1) ?? offers[0];
  const recurringPhase = getPricingPhases(offer).at(-1);
  if (!offer?.offerTokenAndroid || !recurringPhase) return null;

  const price = Number(recurringPhase.priceAmountMicros) / MICROS_PER_MAJOR_UNIT;
  return {
    plan: { id: planId, displayPrice: recurringPhase.formattedPrice, price },
    offerToken: offer.offerTokenAndroid,
  };
}

function findPlanOffer(planId: PlanId, products: ProductOrSubscription[]): PlanOffer | null {
  const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
  if (product?.type !== 'subs') return null;
  if (product.platform === 'android') return selectPlayOffer(planId, product.subscriptionOffers);

  const { displayPrice, price } = product;
  return typeof price === 'number' ? { plan: { id: planId, displayPrice, price }, offerToken: null } : null;
}

/** Returns the plans on sale, in PLAN_IDS order. Rejects if the store returns none. */
export async function fetchPlanOffers(): Promise<PlanOffer[]> {
  const products = (await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })) ?? [];
  const offers = PLAN_IDS.flatMap(planId => findPlanOffer(planId, products) ?? []);
  if (offers.length === 0) {
    throw new AppError('unexpected', `fetchProducts returned no plan: productCount=${products.length}`);
  }
  return offers;
}
