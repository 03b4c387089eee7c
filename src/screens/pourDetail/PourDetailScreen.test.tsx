import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { View } from 'react-native';
import {
  buildPaint,
  buildPaintLine,
  buildPhoto,
  buildPour,
  buildPourWithPaints,
  buildSale,
  buildSurface,
  buildTag,
} from '../../../dev/testing/builders';
import {
  enterText,
  flushUpdates,
  PHONE_SIZE,
  pressAndroidBack,
  pressButton,
  queryTab,
  renderApp,
  resizeWindow,
  selectDate,
  TABLET_SIZE,
} from '../../../dev/testing/renderApp';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { deletePourRows, getPour } from '../../database/pourRepository';

async function openDetail(overrides = {}) {
  const pour = buildPourWithPaints([buildPaint({ colorName: 'Cobalt Teal' })], {
    id: 'reef',
    title: 'Reef',
    rating: 4,
    ...overrides,
  });
  const services = await renderApp({ pours: [pour, buildPour({ title: 'Peony', techniqueId: 'bloom' })] });
  await pressButton(/^Reef/);
  return services;
}

async function enterSale(priceText = '120') {
  await pressButton('Mark sold');
  await enterText('Buyer’s name', 'J. Doe');
  await enterText('Price', priceText);
}

async function confirmMenuAction(name) {
  await pressButton('More');
  await pressButton(name);
  await pressButton(name);
}

describe('pour detail', () => {
  it('stores a new rating', async () => {
    const { database } = await openDetail();

    await pressButton('2 stars');

    expect(await getPour(database, 'reef')).toMatchObject({ rating: 2 });
  });

  it('displays a toast when the rating write fails', async () => {
    const { faults } = await openDetail();
    faults.rejectWrites('fail');

    await pressButton('2 stars');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it.each(['ocean', /^Technique/])('filters the gallery by %s', async buttonName => {
    await openDetail({ tags: [buildTag({ name: 'ocean' })] });

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: /^(Reef|Peony)/ })).toHaveTextContent(/Reef/);
  });

  it('opens the wizard at the step of the edited section', async () => {
    await openDetail();

    await pressButton('Edit recipe');

    expect(screen.getByRole('button', { name: 'Add paint' })).toBeOnTheScreen();
  });

  it('opens the paint of a recipe line', async () => {
    await openDetail();

    await pressButton(/^Cobalt Teal/);

    expect(screen.getByRole('heading', { name: 'Cobalt Teal' })).toBeOnTheScreen();
  });

  it('closes the full-screen photo on Android Back', async () => {
    await openDetail({ photos: [buildPhoto()] });
    await pressButton('Photo 1 of 1');
    const photo = screen.getByRole('img', { name: 'Photo 1 of 1' });

    await pressAndroidBack();

    expect(photo).not.toBeOnTheScreen();
  });

  it('opens once after a double tap on a gallery card', async () => {
    await renderApp({ pours: [buildPour({ title: 'Reef' })] });
    const card = screen.getByRole('button', { name: /^Reef/ });
    fireEvent.press(card);
    fireEvent.press(card);
    await flushUpdates();

    await pressButton('Back');

    expect(queryTab('Gallery')).toBeSelected();
  });

  it('clears the selection on Back', async () => {
    await openDetail();

    await pressButton('Back');
    await resizeWindow(TABLET_SIZE);

    expect(screen.getByRole('heading', { name: 'Peony' })).toBeOnTheScreen();
  });

  it('leads from a missing pour to the gallery', async () => {
    const { database } = await renderApp({ pours: [buildPour({ id: 'reef', title: 'Reef' })] });
    await deletePourRows(database, 'reef');
    await pressButton(/^Reef/);

    await pressButton('Go to gallery');

    expect(queryTab('Gallery')).toBeSelected();
  });
});

describe('deleting a pour', () => {
  it('returns to a gallery without the pour', async () => {
    await openDetail();

    await confirmMenuAction('Delete');

    expect(screen.getByRole('button', { name: /^(Reef|Peony)/ })).toHaveTextContent(/Peony/);
  });

  it('clears the selection when the pane displayed the last pour', async () => {
    await renderApp({ pours: [buildPour()] });
    await resizeWindow(TABLET_SIZE);

    await confirmMenuAction('Delete');
    await resizeWindow(PHONE_SIZE);

    expect(screen.getByText('Log your first pour')).toBeOnTheScreen();
  });
});

describe('sales', () => {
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

    expect(screen.getAllByText(/Enter the buyer’s name|doesn’t look like USD|before the pour/)).toHaveLength(
      3,
    );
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

    await confirmMenuAction('Mark available');

    expect(await getPour(database, 'reef')).toMatchObject({ sale: null });
  });
});

describe('attempts', () => {
  async function openLaterAttempt(earlierValues, laterValues) {
    const pours = [earlierValues, laterValues].map((values, index) =>
      buildPour({ title: `Reef ${index + 1}`, attemptGroupId: 'reef', ...values }),
    );
    await renderApp({ pours });
    await pressButton(/^Reef 2/);
  }

  it('omits the text of the Compare button with large text', async () => {
    await openLaterAttempt();

    await setFontScale(2);

    expect(screen.getByRole('button', { name: 'Compare with Reef 1' })).not.toHaveTextContent(/Compare/);
  });

  it('displays both values of a changed ratio', async () => {
    const line = buildPaintLine();
    await openLaterAttempt(
      ...[null, 3].map(ratioParts => ({ recipe: { lines: [{ ...line, ratioParts }], mixes: [] } })),
    );

    await pressButton('Compare with Reef 1');

    expect(screen.getByLabelText(/Ratio, from none to 3\sparts$/)).toBeOnTheScreen();
  });

  it('states that an attempt has no size', async () => {
    await openLaterAttempt({ surface: buildSurface({ shape: 'square', width: null, height: null }) });

    await pressButton('Compare with Reef 1');

    expect(screen.getByText('Square, no size')).toBeOnTheScreen();
  });

  it('compares a replacement attempt in date order', async () => {
    const pours = ['swipe', 'bloom', 'flip-cup'].map((techniqueId, index) =>
      buildPour({ title: `Reef ${index + 1}`, techniqueId, attemptGroupId: 'reef' }),
    );
    await renderApp({ pours });
    await pressButton(/^Reef 2/);
    await pressButton('Compare with Reef 1');

    await pressButton('Swap Reef 1 for another attempt');
    await pressButton(/^Reef 3/);

    expect(screen.getByLabelText('Technique, from Bloom to Flip cup')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('omits the sale, notes and line notes from the image', async () => {
    const recipe = { lines: [buildPaintLine({ notes: 'Private' })], mixes: [] };
    const sale = buildSale({ buyerName: 'Private', buyerContact: 'Private', priceMinor: 98700 });
    await openDetail({ recipe, sale, notes: 'Private' });

    await pressButton('Share');

    expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Private|987|Sold/);
  });

  it('omits the recipe when its switch is off', async () => {
    await openDetail();
    await pressButton('Share');
    expect(screen.getByTestId('share-card')).toHaveTextContent(/Cobalt Teal/);

    fireEvent(screen.getByRole('switch', { name: 'Include the recipe' }), 'valueChange', false);

    expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Cobalt Teal/);
  });

  it('enables sharing only after the photo is displayed', async () => {
    await openDetail({ photos: [buildPhoto()] });
    await pressButton('Share');
    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();

    fireEvent(screen.getByTestId('share-card').findByType(Image), 'display');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
  });

  it('anchors the share sheet at the button', async () => {
    const shareFile = jest.spyOn((await openDetail()).sharing, 'shareFile');
    await pressButton('Share');
    View.prototype.measureInWindow.mockImplementationOnce(onMeasure => onMeasure(20, 700, 350, 52));

    await pressButton('Share image');

    const anchor = { x: 20, y: 700, width: 350, height: 52 };
    expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/), 'image/jpeg', anchor);
  });

  it('reports a share failure once', async () => {
    const { sharing, crashReporter } = await openDetail();
    const error = new Error('Injected share failure');
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(error);
    const reportError = jest.spyOn(crashReporter, 'reportError');
    await pressButton('Share');

    await pressButton('Share image');

    expect(reportError.mock.calls).toEqual([[error]]);
  });

  it('displays a message when the share sheet fails', async () => {
    const { sharing } = await openDetail();
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('Injected share failure'));
    await pressButton('Share');

    await pressButton('Share image');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t share the image/);
  });
});
