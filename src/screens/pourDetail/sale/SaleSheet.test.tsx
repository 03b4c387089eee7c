import { screen } from '@testing-library/react-native';
import { buildPour, buildSale } from '../../../../dev/testing/builders';
import { openDetail } from '../../../../dev/testing/openDetail';
import {
  enterText,
  PHONE_SIZE,
  pressButton,
  pressButtons,
  renderApp,
  resizeWindow,
  selectDate,
  TABLET_SIZE,
} from '../../../../dev/testing/renderApp';
import { getPour } from '../../../database/pourRepository';

async function enterSale(priceText = '120') {
  await pressButton('Mark sold');
  await enterText('Buyer’s name', 'J. Doe');
  await enterText('Price', priceText);
}

it('displays the parsed price on blur', async () => {
  await openDetail();

  await enterSale('$1,200');

  expect(screen.getByDisplayValue('1200.00')).toBeOnTheScreen();
});

it('names the cause for each invalid field', async () => {
  await openDetail();
  await pressButton('Mark sold');
  await enterText('Price', '€120');
  await selectDate('Sale date', '2027-01-08');

  await pressButton('Save sale');

  expect(screen.getByText(/Enter the buyer’s name/)).toBeOnTheScreen();
  expect(screen.getByText(/doesn’t look like USD/)).toBeOnTheScreen();
  expect(screen.getByText(/before the pour/)).toBeOnTheScreen();
});

it('retains the form for a retry when storage is full', async () => {
  const { faults } = await openDetail();
  await enterSale();
  faults.rejectWrites('full');
  await pressButton('Save sale');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  faults.clearFaults();

  await pressButton('Save sale');

  expect(screen.getByText('$120.00')).toBeOnTheScreen();
});

it('asks before discarding an edited sale', async () => {
  await openDetail({ sale: buildSale() });
  await pressButton('Edit sale');
  await enterText('Price', '95');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('retains typed text when the window becomes too narrow for the pane', async () => {
  await renderApp({ pours: [buildPour()] });
  await resizeWindow(TABLET_SIZE);
  await enterSale();

  await resizeWindow(PHONE_SIZE);

  expect(screen.getByDisplayValue('J. Doe')).toBeOnTheScreen();
});

it('deletes the sale from the Edit sale sheet', async () => {
  await openDetail({ sale: buildSale() });
  await pressButton('Edit sale');

  await pressButton('Mark available');
  await pressButton('Mark available');

  expect(screen.getByRole('button', { name: /^(Mark sold|Save sale)$/ })).toHaveTextContent(/Mark sold/);
});

it('retains an edited sale when Mark available is canceled', async () => {
  await openDetail({ sale: buildSale() });
  await pressButton('Edit sale');
  await enterText('Price', '95');

  await pressButton('Mark available');
  await pressButton('Keep sale');

  expect(screen.getByDisplayValue('95.00')).toBeOnTheScreen();
});

it('deletes the sale on Mark available', async () => {
  const { database } = await openDetail({ sale: buildSale() });

  await pressButtons(['More', 'Mark available', 'Mark available']);

  expect(await getPour(database, 'reef')).toMatchObject({ sale: null });
});
