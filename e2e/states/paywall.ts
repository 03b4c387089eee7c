import { pressButton } from '../preview';
import type { ScreenState } from '../screenState';

const NEW_USER = { entitlementStatus: null, pourCount: 0 };

export const PAYWALL_STATES: ScreenState[] = [
  { name: 'paywall', isMainState: true, parameters: NEW_USER, expectedText: 'Save 37%' },
  {
    name: 'paywall-plans-loading',
    parameters: { ...NEW_USER, billingMode: 'slow' },
    expectedText: 'Subscribe',
  },
  {
    name: 'paywall-store-unreachable',
    parameters: { ...NEW_USER, billingMode: 'unreachable' },
    expectedText: 'couldn’t reach the store',
  },
  {
    name: 'paywall-purchasing',
    parameters: NEW_USER,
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
    parameters: { ...NEW_USER, billingMode: 'pending' },
    runSteps: page => pressButton(page, 'Subscribe'),
    expectedText: 'waiting for approval',
  },
  {
    name: 'paywall-purchase-failed',
    parameters: { ...NEW_USER, billingMode: 'fail' },
    runSteps: page => pressButton(page, 'Subscribe'),
    expectedText: 'didn’t go through',
  },
  {
    name: 'paywall-nothing-to-restore',
    parameters: NEW_USER,
    runSteps: page => pressButton(page, 'Restore purchases'),
    expectedText: 'no active subscription',
  },
  { name: 'paywall-lapsed', parameters: { entitlementStatus: null }, expectedText: 'Your 16 pours are safe' },
  {
    name: 'paywall-terms',
    isMainState: true,
    parameters: NEW_USER,
    runSteps: page => pressButton(page, 'Terms'),
    expectedText: 'Renewing and canceling',
  },
  {
    name: 'paywall-privacy',
    parameters: NEW_USER,
    runSteps: page => pressButton(page, 'Privacy'),
    expectedText: 'Your logbook stays with you',
  },
];
