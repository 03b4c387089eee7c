import { reloadWithFault } from '../faults';
import { pressButton } from '../preview';
import type { ScreenState } from '../screenState';

const NEW_USER_PARAMETERS = { entitlementStatus: null, pourCount: 0 };

export const PAYWALL_STATES: ScreenState[] = [
  { name: 'paywall', isMainState: true, parameters: NEW_USER_PARAMETERS, expectedText: 'Save 37%' },
  {
    name: 'paywall-plans-loading',
    parameters: NEW_USER_PARAMETERS,
    runSteps: page =>
      reloadWithFault(page, () => {
        previewServices.billing.getPlans = () => new Promise(() => {});
      }),
    hasSkeleton: true,
  },
  {
    name: 'paywall-checking-subscription',
    parameters: { entitlementStatus: null },
    async runSteps(page) {
      const staleEntitlement = JSON.stringify({ active: true, checkedAt: 0, planId: 'yearly' });
      await page.evaluate(
        json => previewServices.keyValueStorage.setItem('entitlement', json),
        staleEntitlement,
      );
      await reloadWithFault(page, () => {
        previewServices.billing.getEntitlement = () => new Promise(() => {});
      });
    },
    expectedText: 'Checking your subscription',
  },
  {
    name: 'paywall-store-unreachable',
    parameters: { ...NEW_USER_PARAMETERS, billingMode: 'unreachable' },
    expectedText: 'couldn’t reach the store',
  },
  {
    name: 'paywall-purchasing',
    parameters: NEW_USER_PARAMETERS,
    async runSteps(page) {
      await page.evaluate(() => {
        previewServices.billing.purchase = () => new Promise(() => {});
      });
      await pressButton(page, 'Subscribe');
    },
    expectedText: 'Subscribe',
  },
  {
    name: 'paywall-pending',
    parameters: { ...NEW_USER_PARAMETERS, billingMode: 'pending' },
    runSteps: page => pressButton(page, 'Subscribe'),
    expectedText: 'waiting for approval',
  },
  {
    name: 'paywall-purchase-failed',
    parameters: { ...NEW_USER_PARAMETERS, billingMode: 'fail' },
    runSteps: page => pressButton(page, 'Subscribe'),
    expectedText: 'didn’t go through',
  },
  {
    name: 'paywall-nothing-to-restore',
    parameters: NEW_USER_PARAMETERS,
    runSteps: page => pressButton(page, 'Restore purchases'),
    expectedText: 'no active subscription',
  },
  { name: 'paywall-lapsed', parameters: { entitlementStatus: null }, expectedText: 'Your 16 pours are safe' },
  {
    name: 'paywall-terms',
    isMainState: true,
    parameters: NEW_USER_PARAMETERS,
    runSteps: page => pressButton(page, 'Terms'),
    expectedText: 'Renewing and canceling',
  },
  {
    name: 'paywall-privacy',
    parameters: NEW_USER_PARAMETERS,
    runSteps: page => pressButton(page, 'Privacy'),
    expectedText: 'Your logbook stays with you',
  },
];
