import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  enterText,
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../../../dev/testing/renderApp';

const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',', lengthUnit: 'cm', currencyCode: 'EUR' };

async function openSettings(serviceOverrides = {}) {
  const services = { ...(await createTestServices()), ...serviceOverrides };
  await launchApp(services);
  await pressTab('Settings');
  return services;
}

async function selectCurrency(currencyCode) {
  await pressButton(/^Currency/);
  fireEvent(screen.getByTestId('ios_picker'), 'valueChange', currencyCode, 0);
  await flushUpdates();
}

describe('defaults', () => {
  it('takes the initial currency from the device locale', async () => {
    await openSettings({ locale: GERMAN_LOCALE });

    expect(screen.getByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
  });

  it('takes the initial unit from the device locale', async () => {
    await openSettings({ locale: GERMAN_LOCALE });

    expect(screen.getByRole('radio', { name: 'cm' })).toBeChecked();
  });

  it('retains a changed currency after a restart', async () => {
    const services = await openSettings();
    await selectCurrency('JPY');

    await restartApp(services);
    await pressTab('Settings');

    expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
  });

  it('does not write again when a failed currency change is reverted', async () => {
    const services = await openSettings();
    const setItem = jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_IOERR'));

    await selectCurrency('JPY');

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('names full storage as the cause of a failed change', async () => {
    const services = await openSettings();
    services.faults.rejectWrites('full');

    await pressControl('radio', 'cm');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  it('uses a light status bar in the dark appearance', async () => {
    await openSettings();

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('converts a typed paint estimate to the other unit', async () => {
    await openSettings();
    await pressButton(/^Paint estimate/);
    await enterText('1 fl oz covers', '12,5');
    await pressButton('Save');

    await pressControl('radio', 'cm');

    expect(screen.getByText('36.67 ml per 100 cm²')).toBeOnTheScreen();
  });
});

describe('subscription with an unreachable store', () => {
  beforeEach(() => openSettings({ billing: createFakeBilling({ mode: 'unreachable' }) }));

  it('displays the last day of offline access', () => {
    expect(screen.getByText('Connect by Jan 16, 2027 to confirm it')).toBeOnTheScreen();
  });

  it('reports a failed restore', async () => {
    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t restore your purchases/);
  });

  it('reports that subscription management failed to open', async () => {
    await pressButton('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t open the store/);
  });
});
