import { act, screen } from '@testing-library/react-native';
import { buildPour } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  advanceTime,
  enterForeground,
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  queryTab,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { setBillingMode } from '../../../dev/testing/setBillingMode';

const DAY_MS = 86_400_000;

const queryPaywall = () => screen.queryByText('Make your best pour again');

function advanceClock(services, dayCount) {
  const timestamp = services.clock.getTimestamp() + dayCount * DAY_MS;
  services.clock.getTimestamp = () => timestamp;
}

async function launchWithoutSubscription(mode, billingOverrides = {}) {
  const services = await createTestServices();
  await services.keyValueStorage.removeItem('entitlement');
  setBillingMode(services, mode);
  Object.assign(services.billing, billingOverrides);
  await launchApp(services);
  return services;
}

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const services = await launchWithoutSubscription('succeed');

    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe');

    expect(await services.billing.getEntitlement()).toMatchObject({ planId: 'monthly' });
  });

  it('opens the gallery even if caching the entitlement fails', async () => {
    const services = await launchWithoutSubscription('succeed');
    services.faults.rejectWrites('full');

    await pressButton('Subscribe');

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('disables Subscribe during the purchase', async () => {
    await launchWithoutSubscription('slow');
    await advanceTime(2000);

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('displays an inline error when it fails', async () => {
    await launchWithoutSubscription('fail');

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/purchase didn’t go through/);
  });

  it('displays no error when it is canceled', async () => {
    await launchWithoutSubscription('succeed', { purchase: async () => ({ status: 'canceled' }) });

    await pressButton('Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('displays a waiting state while it is pending', async () => {
    await launchWithoutSubscription('pending');

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
  });

  it('opens the gallery when a pending purchase completes', async () => {
    const addEntitlementListener = jest.fn();
    const services = await launchWithoutSubscription('pending', { addEntitlementListener });
    const [listener] = addEntitlementListener.mock.lastCall;

    await act(async () =>
      listener({ active: true, checkedAt: services.clock.getTimestamp(), planId: 'yearly' }),
    );
    await flushUpdates();

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('ignores an inactive result from a check that started before the purchase', async () => {
    const getEntitlement = () =>
      new Promise(resolve => setTimeout(resolve, 5000, { active: false, checkedAt: 0, planId: null }));
    await launchWithoutSubscription('succeed', { getEntitlement });

    await pressButton('Subscribe');
    await advanceTime(5000);

    expect(queryTab('Gallery')).toBeSelected();
  });
});

describe('restore', () => {
  it('opens the gallery when the store has a subscription', async () => {
    const services = await launchWithoutSubscription('succeed');
    setBillingMode(services, 'succeed', 'yearly');

    await pressButton('Restore purchases');

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('reports that there is nothing to restore', async () => {
    await launchWithoutSubscription('succeed');

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/no active subscription/);
  });
});

it('loads the plans on Retry after the store was unreachable', async () => {
  const services = await launchWithoutSubscription('unreachable');
  setBillingMode(services, 'succeed');

  await pressButton('Retry');

  expect(screen.getByText('Save 37%')).toBeOnTheScreen();
});

describe('cached entitlement', () => {
  async function launchAfterDays(dayCount, billingMode, activePlanId) {
    const services = await createTestServices({ pours: [buildPour(), buildPour()] });
    advanceClock(services, dayCount);
    setBillingMode(services, billingMode, activePlanId);
    await launchApp(services);
    return services;
  }

  it('opens the gallery before the store responds', async () => {
    await launchAfterDays(1, 'slow', null);

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('opens the gallery offline on day 7', async () => {
    await launchAfterDays(7, 'unreachable', 'yearly');

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('expires on day 8 although a check failed on day 6', async () => {
    const services = await launchAfterDays(6, 'unreachable', 'yearly');
    advanceClock(services, 2);

    await enterForeground();

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('waits for the store instead of offering plans when it has expired', async () => {
    await launchAfterDays(8, 'slow', 'yearly');

    expect(screen.getByText('Checking your subscription…')).toBeOnTheScreen();
  });

  it('grants no offline access after an inactive result', async () => {
    const services = await launchAfterDays(1, 'succeed', null);
    setBillingMode(services, 'unreachable');

    await restartApp(services);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('retains the pours when the subscription lapses', async () => {
    await launchAfterDays(1, 'succeed', null);

    expect(screen.getByText('Your 2 pours are safe')).toBeOnTheScreen();
  });
});

it('does not replace an open draft when the subscription lapses', async () => {
  const services = await renderApp();
  await pressButton('Log a pour');
  setBillingMode(services, 'succeed', null);

  await enterForeground();

  expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
});
