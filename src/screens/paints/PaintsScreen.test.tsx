import { screen } from '@testing-library/react-native';
import { buildPaint, buildPourWithPaints } from '../../../dev/testing/builders';
import {
  enterText,
  performAccessibilityAction,
  PHONE_SIZE,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  resizeWindow,
  swipeDown,
  TABLET_SIZE,
} from '../../../dev/testing/renderApp';
import { getPaint } from '../../database/paintRepository';

const TEAL = buildPaint({ colorName: 'Teal', swatchHex: '#00FFFF', purchaseUrl: 'https://example.com/teal' });
const COPPER = buildPaint({ colorName: 'Copper' });
const UNUSED_ROSE = buildPaint({ colorName: 'Rose', brand: 'Pébéo' });
const RECORDS = {
  paints: [UNUSED_ROSE],
  pours: [
    buildPourWithPaints([TEAL], { title: 'Reef', rating: 5 }),
    buildPourWithPaints([TEAL, COPPER], { title: 'Patina', rating: 4 }),
  ],
};

async function openPaints() {
  const services = await renderApp(RECORDS);
  await pressTab('Paints');
  return services;
}

async function openPaint(paint) {
  const services = await openPaints();
  await pressButton(new RegExp(`^${paint.colorName}`));
  return services;
}

async function saveField(label, text) {
  await pressButton('Edit');
  await enterText(label, text);
  await pressButton('Save');
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('paint list', () => {
  it('lists only the paints that match the search', async () => {
    await openPaints();

    await enterText('Search paints', 'pebeo');

    expect(screen.getByText(/ · \d pours?$/)).toHaveTextContent('Pébéo · 0 pours');
  });

  it('opens the purchase link from the cart button', async () => {
    const openUrl = jest.spyOn((await openPaints()).linking, 'openUrl');

    await pressButton('Buy Teal again');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/teal');
  });

  it('reports a link that fails to open', async () => {
    jest.spyOn((await openPaints()).linking, 'openUrl').mockRejectedValue(new Error('No browser'));

    await pressButton('Buy Teal again');

    expect(screen.getByText(/That link wouldn’t open/)).toBeOnTheScreen();
  });

  it('does not open a stored link with another scheme', async () => {
    const { database, linking } = await renderApp(RECORDS);
    const openUrl = jest.spyOn(linking, 'openUrl');
    await database.executeTransaction([
      { sql: 'PRAGMA ignore_check_constraints = ON', parameters: [] },
      { sql: 'UPDATE paint SET purchase_url = ?', parameters: ['tel:5550100'] },
    ]);
    await pressTab('Paints');

    await pressButton('Buy Teal again');

    expect(openUrl).not.toHaveBeenCalled();
  });
});

describe('paint detail', () => {
  it('lists only the pours that use the paint', async () => {
    await openPaint(COPPER);

    expect(screen.getByText(/Patina|Reef/)).toHaveTextContent('Patina');
  });

  it('offers no deletion for a paint in use', async () => {
    await openPaint(COPPER);

    expect(screen.getByText('A paint can be deleted once no pour uses it.')).toBeOnTheScreen();
    expect(screen.queryByText('Delete paint')).not.toBeOnTheScreen();
  });

  it('returns to the updated list after deleting an unused paint', async () => {
    await openPaint(UNUSED_ROSE);

    await pressButton('Delete paint');
    await pressButton('Delete');

    expect(screen.getByText('2 colors · 1 brand')).toBeOnTheScreen();
  });
});

describe('paint editing', () => {
  it('stores a link without a scheme as https', async () => {
    const { database } = await openPaint(COPPER);

    await saveField('Purchase link', 'example.com/teal');

    expect((await getPaint(database, COPPER.id)).purchaseUrl).toBe('https://example.com/teal');
  });

  it('rejects a link with another scheme', async () => {
    await openPaint(COPPER);

    await saveField('Purchase link', 'ftp://example.com/teal');

    expect(screen.getByText(/Only web links work here/)).toBeOnTheScreen();
  });

  it('copies a color from the picker to the hex field', async () => {
    await openPaint(TEAL);
    await pressButton('Edit');
    await pressButton('Pick color');

    await performAccessibilityAction(screen.getByLabelText('Hue'), 'increment');

    expect(screen.getByDisplayValue('#00FBFF')).toBeOnTheScreen();
  });

  it('asks before a swipe discards changes', async () => {
    await openPaint(COPPER);
    await pressButton('Edit');
    await enterText('Brand', 'Arteza');

    await swipeDown('sheet-swipe');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('retains the input and names the cause when the write fails', async () => {
    (await openPaint(COPPER)).faults.rejectWrites('full');

    await saveField('Color name', 'Old Copper');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Old Copper')).toBeOnTheScreen();
  });

  it('displays the surviving paint after a merge', async () => {
    await openPaint(COPPER);

    await saveField('Color name', ' TEAL ');
    await pressButton('Merge paints');

    expect(getHeading('Teal')).toBeOnTheScreen();
  });

  it('retains a link entered in the same edit as a merge', async () => {
    const { database } = await openPaint(TEAL);
    await pressButton('Edit');
    await enterText('Color name', 'Copper');
    await enterText('Purchase link', 'https://example.com/copper');

    await pressButton('Save');
    await pressButton('Merge paints');

    expect((await getPaint(database, COPPER.id)).purchaseUrl).toBe('https://example.com/copper');
  });
});

describe('split view', () => {
  it('displays the first paint of the sort order by default', async () => {
    await openPaints();
    await resizeWindow(TABLET_SIZE);

    await pressControl('radio', 'Name');

    expect(getHeading('Copper')).toBeOnTheScreen();
  });

  it('retains the selected paint when the window narrows', async () => {
    await openPaints();
    await resizeWindow(TABLET_SIZE);
    await pressButton(/^Rose/);

    await resizeWindow(PHONE_SIZE);

    expect(getHeading('Rose')).toBeOnTheScreen();
  });

  it('retains unsaved input when the window narrows', async () => {
    await openPaints();
    await resizeWindow(TABLET_SIZE);
    await pressButton('Edit');
    await enterText('Color name', 'Lagoon');

    await resizeWindow(PHONE_SIZE);

    expect(screen.getByDisplayValue('Lagoon')).toBeOnTheScreen();
  });

  it('clears the selection when the detail route closes', async () => {
    await openPaint(COPPER);

    await pressButton('Back');
    await resizeWindow(TABLET_SIZE);

    expect(screen.getByRole('button', { name: /^Teal/ })).toBeSelected();
  });
});
