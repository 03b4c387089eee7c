import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import { AppError } from '../../models/errors';
import type { Entitlement, PlanId } from '../../models/subscription';
import type { Billing, PurchaseResult } from '../billing';
import type { CrashReporter } from '../crashReporter';
import type { Clock } from '../device';
import { getNativeErrorCode } from './nativeErrorCode';
import { createStoreConnection } from './storeConnection';
import { fetchPlanOffers, findPlanId, PRODUCT_IDS } from './storeProducts';

const ANDROID_PACKAGE_NAME = 'com.artpourlogbook.app';

/** Returns null for an unpaid transaction, and for the expired or refunded ones that StoreKit replays. */
function getGrantedPlanId(purchase: Purchase, timestamp: number): PlanId | null {
  const isExpired = 'expirationDateIOS' in purchase && (purchase.expirationDateIOS ?? Infinity) <= timestamp;
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  if (purchase.purchaseState !== 'purchased' || isExpired || isRevoked) return null;
  return findPlanId([purchase.productId]);
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** Has no timeout, because the App Store may ask the user to sign in. */
async function syncAppStorePurchases(): Promise<void> {
  try {
    await restorePurchases();
  } catch (error) {
    if (getNativeErrorCode(error) !== ErrorCode.UserCancelled) throw error;
  }
}

export function createNativeBilling(clock: Clock, crashReporter: CrashReporter): Billing {
  const entitlementListeners = new Set<(entitlement: Entitlement) => void>();
  const connection = createStoreConnection(handlePurchaseUpdate);

  function createEntitlement(planId: PlanId | null): Entitlement {
    return { active: planId !== null, checkedAt: clock.getTimestamp(), planId };
  }

  /** A failure does not affect access: StoreKit replays the transaction, and queryEntitlement retries on Play. */
  function finishPaidPurchase(purchase: Purchase): void {
    if (purchase.purchaseState !== 'purchased') return;
    finishTransaction({ purchase, isConsumable: false }).catch(crashReporter.reportError);
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    finishPaidPurchase(purchase);
    const planId = getGrantedPlanId(purchase, clock.getTimestamp());
    if (planId) entitlementListeners.forEach(listener => listener(createEntitlement(planId)));
  }

  async function queryActivePlanId(): Promise<PlanId | null> {
    const subscriptions = await getActiveSubscriptions(Object.values(PRODUCT_IDS));
    // isActive is false during an App Store billing grace period, so presence in the list decides.
    return findPlanId(subscriptions.map(subscription => subscription.productId));
  }

  async function queryEntitlement(): Promise<Entitlement> {
    // Play refunds a purchase that is not acknowledged within three days.
    if (Platform.OS === 'android') {
      (await getAvailablePurchases()).filter(isUnacknowledged).forEach(finishPaidPurchase);
    }
    const planId = await queryActivePlanId();
    if (planId) return createEntitlement(planId);

    // An empty list may come from an offline cache, so it counts only after a product query succeeds.
    await fetchPlanOffers();
    return createEntitlement(await queryActivePlanId());
  }

  async function confirmOwnership(): Promise<PurchaseResult> {
    const entitlement = await connection.runQuery(queryEntitlement);
    if (!entitlement.active) throw new AppError('unexpected', 'Purchase failed: entitlement.active=false');
    return { status: 'purchased', entitlement };
  }

  async function mapPurchase(purchase: Purchase): Promise<PurchaseResult> {
    if (purchase.purchaseState === 'pending') return { status: 'pending' };
    const planId = getGrantedPlanId(purchase, clock.getTimestamp());
    return planId ? { status: 'purchased', entitlement: createEntitlement(planId) } : confirmOwnership();
  }

  async function mapPurchaseError(error: unknown): Promise<PurchaseResult> {
    const code = getNativeErrorCode(error);
    if (code === ErrorCode.UserCancelled) return { status: 'canceled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return { status: 'pending' };
    if (code === ErrorCode.AlreadyOwned) return confirmOwnership();
    throw error instanceof AppError ? error : new AppError('unexpected', `Purchase failed: code=${code}`);
  }

  return {
    getEntitlement: () => connection.runQuery(queryEntitlement),

    async getPlans() {
      const offers = await connection.runQuery(fetchPlanOffers);
      return offers.map(offer => offer.plan);
    },

    async purchase(planId) {
      const offers = await connection.runQuery(fetchPlanOffers);
      const offer = offers.find(({ plan }) => plan.id === planId);
      if (!offer) throw new AppError('unexpected', `The store has no offer: planId=${planId}`);
      return connection.purchaseOffer(offer).then(mapPurchase, mapPurchaseError);
    },

    async restore() {
      // Play has no sync step: its purchase query already covers the signed-in account.
      if (Platform.OS === 'ios') await syncAppStorePurchases();
      return connection.runQuery(queryEntitlement);
    },

    addEntitlementListener(listener) {
      entitlementListeners.add(listener);
      return () => {
        entitlementListeners.delete(listener);
      };
    },

    openSubscriptionManagement: planId =>
      deepLinkToSubscriptions({ skuAndroid: PRODUCT_IDS[planId], packageNameAndroid: ANDROID_PACKAGE_NAME }),
  };
}
