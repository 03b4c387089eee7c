import {
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'react-native-iap';
import { AppError } from '../../models/errors';
import { runWithTimeout } from '../../utils/timeout';
import { PRODUCT_IDS, type PlanOffer } from './storeProducts';

const QUERY_TIMEOUT_MS = 15_000;

type PurchaseRequest = { resolve: (purchase: Purchase) => void; reject: (error: unknown) => void };

interface StoreConnection {
  /** Connects, then calls `queryStore`. Rejects if both together exceed QUERY_TIMEOUT_MS. */
  runQuery<Value>(queryStore: () => Promise<Value>): Promise<Value>;
  /** Opens the purchase sheet and waits for the user, without a timeout. Requires an earlier runQuery. */
  purchaseOffer(offer: PlanOffer): Promise<Purchase>;
}

function openPurchaseSheet({ plan, offerToken }: PlanOffer): Promise<unknown> {
  const sku = PRODUCT_IDS[plan.id];
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
}

/** Does not contact the store until the first query. `onPurchaseUpdate` receives every transaction. */
export function createStoreConnection(onPurchaseUpdate: (purchase: Purchase) => void): StoreConnection {
  let hasListeners = false;
  let activeRequest: PurchaseRequest | null = null;

  function handlePurchaseUpdate(purchase: Purchase): void {
    activeRequest?.resolve(purchase);
    onPurchaseUpdate(purchase);
  }

  async function openConnection(): Promise<void> {
    if (!hasListeners) {
      // StoreKit can respond to a request with an earlier transaction, which deduplication would discard.
      purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false });
      purchaseErrorListener(error => activeRequest?.reject(error));
      hasListeners = true;
    }
    // Play Billing disconnects without notifying JavaScript, so every query initializes the connection.
    const isConnected = await initConnection();
    if (!isConnected) throw new AppError('unexpected', 'initConnection returned false');
  }

  return {
    runQuery: queryStore => runWithTimeout(QUERY_TIMEOUT_MS, () => openConnection().then(queryStore)),

    async purchaseOffer(offer) {
      if (activeRequest) {
        throw new AppError('unexpected', `Another purchase is in progress: planId=${offer.plan.id}`);
      }
      try {
        return await new Promise<Purchase>((resolve, reject) => {
          activeRequest = { resolve, reject };
          // The outcome arrives through the listeners. This promise reports only a failure to dispatch.
          openPurchaseSheet(offer).catch(reject);
        });
      } finally {
        activeRequest = null;
      }
    },
  };
}
