import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { setPlatform } from '../../../dev/testing/setPlatform';
import { createNativeBilling } from './nativeBilling';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const YEARLY_ID = 'com.artpourlogbook.app.yearly';
const MONTHLY_ID = 'com.artpourlogbook.app.monthly';
const TIMESTAMP = Date.parse('2027-01-09T12:00:00Z');
const YEARLY_ENTITLEMENT = { active: true, checkedAt: TIMESTAMP, planId: 'yearly' };
const YEARLY_SUBSCRIPTION = { productId: YEARLY_ID, isActive: true };
const PAID_PURCHASE = { id: '1', productId: YEARLY_ID, purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 'pending', isAcknowledgedAndroid: false };
const NETWORK_ERROR = Object.assign(new Error('Network unavailable'), { code: 'network-error' });

const reportError = jest.fn();
let billing;

function buildProduct(id, price) {
  const product = { id, type: 'subs', platform: Platform.OS };
  if (Platform.OS === 'ios') return { ...product, displayPrice: `$${price}`, price };

  const trialPhase = { formattedPrice: 'Free', priceAmountMicros: '0' };
  const recurringPhase = { formattedPrice: `$${price}`, priceAmountMicros: String(Math.round(price * 1e6)) };
  const subscriptionOffers = [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [trialPhase, recurringPhase] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [recurringPhase] } },
  ];
  return { ...product, displayPrice: 'Free', price: 0, subscriptionOffers };
}

const emitPurchase = purchase => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitPurchaseError = code => iap.purchaseErrorListener.mock.lastCall[0]({ code });
const mockPurchase = purchase => iap.requestPurchase.mockImplementation(async () => emitPurchase(purchase));
const mockPurchaseError = code => iap.requestPurchase.mockImplementation(async () => emitPurchaseError(code));

beforeEach(() => {
  jest.useFakeTimers();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockImplementation(async () => [
    buildProduct(MONTHLY_ID, 3.99),
    buildProduct(YEARLY_ID, 29.99),
  ]);
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue(null);
  iap.finishTransaction.mockResolvedValue();
  iap.restorePurchases.mockResolvedValue();
  billing = createNativeBilling({ getTimestamp: () => TIMESTAMP }, { reportError });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('connection', () => {
  it('does not contact the store before the first query', () => {
    expect(iap.initConnection).not.toHaveBeenCalled();
    expect(iap.purchaseUpdatedListener).not.toHaveBeenCalled();
  });

  it('registers one purchase listener across queries', async () => {
    await Promise.all([billing.getPlans(), billing.getEntitlement()]);
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });

  it('connects again after the store was unreachable', async () => {
    iap.initConnection.mockRejectedValueOnce(NETWORK_ERROR);
    await expect(billing.getPlans()).rejects.toBe(NETWORK_ERROR);
    expect(await billing.getPlans()).toHaveLength(2);
  });

  it.each(['getPlans', 'getEntitlement', 'restore', 'purchase'])(
    'rejects %s when the store does not respond within 15 seconds',
    async methodName => {
      iap.initConnection.mockReturnValue(new Promise(() => {}));
      const result = billing[methodName]('yearly').catch(error => error);
      await jest.advanceTimersByTimeAsync(15_000);
      expect(await result).toMatchObject({ name: 'TimeoutError' });
    },
  );
});

describe('getPlans', () => {
  it('returns the recurring price of each plan', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '$29.99', price: 29.99 },
      { id: 'monthly', displayPrice: '$3.99', price: 3.99 },
    ]);
  });

  it('omits a plan that the store does not sell', async () => {
    iap.fetchProducts.mockResolvedValue([buildProduct(MONTHLY_ID, 3.99)]);
    expect(await billing.getPlans()).toMatchObject([{ id: 'monthly' }]);
  });

  it('rejects when the store returns no product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow('productCount=0');
  });
});

describe('purchase', () => {
  it('returns the entitlement of a paid transaction', async () => {
    mockPurchase(PAID_PURCHASE);
    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: YEARLY_ENTITLEMENT,
    });
  });

  it('finishes a paid transaction once, as non-consumable', async () => {
    mockPurchase(PAID_PURCHASE);
    await billing.purchase('yearly');
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PAID_PURCHASE, isConsumable: false }]]);
  });

  it.each([
    ['ios', { apple: { sku: YEARLY_ID } }],
    [
      'android',
      { google: { skus: [YEARLY_ID], subscriptionOffers: [{ sku: YEARLY_ID, offerToken: 'base' }] } },
    ],
  ])('requests the displayed offer on %s', async (platform, request) => {
    setPlatform(platform);
    mockPurchase(PAID_PURCHASE);
    await billing.purchase('yearly');
    expect(iap.requestPurchase.mock.lastCall[0]).toMatchObject({ type: 'subs', request });
  });

  it('grants access when finishTransaction fails', async () => {
    iap.finishTransaction.mockRejectedValue(NETWORK_ERROR);
    mockPurchase(PAID_PURCHASE);
    expect(await billing.purchase('yearly')).toMatchObject({ status: 'purchased' });
    expect(reportError).toHaveBeenCalledWith(NETWORK_ERROR);
  });

  it('does not time out while the purchase sheet is open', async () => {
    const result = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(30 * 60_000);
    emitPurchase(PAID_PURCHASE);
    expect(await result).toMatchObject({ status: 'purchased' });
  });

  it('returns canceled when the user closes the sheet', async () => {
    mockPurchaseError('user-cancelled');
    expect(await billing.purchase('yearly')).toEqual({ status: 'canceled' });
  });

  it('accepts another purchase after a cancellation', async () => {
    mockPurchaseError('user-cancelled');
    await billing.purchase('yearly');
    mockPurchase(PAID_PURCHASE);
    expect(await billing.purchase('yearly')).toMatchObject({ status: 'purchased' });
  });

  it('rejects a second purchase while the sheet is open', async () => {
    billing.purchase('yearly');
    await expect(billing.purchase('monthly')).rejects.toThrow('Another purchase is in progress');
  });

  it('returns pending for a deferred App Store payment', async () => {
    mockPurchaseError('deferred-payment');
    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('returns pending for a pending Play purchase, without finishing it', async () => {
    mockPurchase(PENDING_PURCHASE);
    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('returns the existing entitlement when the plan is already owned', async () => {
    iap.getActiveSubscriptions.mockResolvedValue([YEARLY_SUBSCRIPTION]);
    mockPurchaseError('already-owned');
    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: YEARLY_ENTITLEMENT,
    });
  });

  it('rejects when StoreKit returns an expired transaction', async () => {
    mockPurchase({ ...PAID_PURCHASE, expirationDateIOS: TIMESTAMP - 1 });
    await expect(billing.purchase('yearly')).rejects.toThrow('entitlement.active=false');
  });

  it('rejects with the code of a store error', async () => {
    mockPurchaseError('billing-unavailable');
    await expect(billing.purchase('yearly')).rejects.toThrow('code=billing-unavailable');
  });

  it('rejects when the request cannot be dispatched', async () => {
    iap.requestPurchase.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.purchase('yearly')).rejects.toThrow('code=network-error');
  });
});

describe('getEntitlement', () => {
  it('returns active during a billing grace period', async () => {
    iap.getActiveSubscriptions.mockResolvedValue([{ ...YEARLY_SUBSCRIPTION, isActive: false }]);
    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('returns inactive when a reachable store lists no subscription', async () => {
    expect(await billing.getEntitlement()).toEqual({ active: false, checkedAt: TIMESTAMP, planId: null });
  });

  it('rejects when an unreachable store lists no subscription', async () => {
    iap.fetchProducts.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.getEntitlement()).rejects.toBe(NETWORK_ERROR);
  });

  it('returns active when a purchase completes during the check', async () => {
    iap.getActiveSubscriptions.mockResolvedValueOnce([]).mockResolvedValue([YEARLY_SUBSCRIPTION]);
    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('acknowledges only paid, unacknowledged Play purchases at launch', async () => {
    setPlatform('android');
    const purchase = { ...PAID_PURCHASE, isAcknowledgedAndroid: false };
    const acknowledgedPurchase = { ...PAID_PURCHASE, isAcknowledgedAndroid: true };
    iap.getAvailablePurchases.mockResolvedValue([purchase, acknowledgedPurchase, PENDING_PURCHASE]);

    await billing.getEntitlement();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });
});

describe('restore', () => {
  beforeEach(() => {
    setPlatform('ios');
  });

  it('returns the subscription found after a slow App Store sign-in', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, 120_000));
      iap.getActiveSubscriptions.mockResolvedValue([YEARLY_SUBSCRIPTION]);
    });
    const result = billing.restore();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await result).toEqual(YEARLY_ENTITLEMENT);
  });

  it('returns the current entitlement when the user cancels sign-in', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
    expect(await billing.restore()).toMatchObject({ active: false });
  });

  it('rejects when the App Store sync fails', async () => {
    iap.restorePurchases.mockRejectedValue(NETWORK_ERROR);
    await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
  });
});

describe('addEntitlementListener', () => {
  const listener = jest.fn();
  let removeListener;

  beforeEach(async () => {
    removeListener = billing.addEntitlementListener(listener);
    await billing.getEntitlement();
  });

  it('reports a purchase that completes outside the sheet', () => {
    emitPurchase(PAID_PURCHASE);
    expect(listener).toHaveBeenCalledWith(YEARLY_ENTITLEMENT);
  });

  it.each([
    ['a pending', PENDING_PURCHASE],
    ['an expired', { ...PAID_PURCHASE, expirationDateIOS: TIMESTAMP - 1 }],
    ['a refunded', { ...PAID_PURCHASE, revocationDateIOS: TIMESTAMP - 1 }],
  ])('ignores %s transaction', (_description, purchase) => {
    emitPurchase(purchase);
    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', () => {
    removeListener();
    emitPurchase(PAID_PURCHASE);
    expect(listener).not.toHaveBeenCalled();
  });
});
