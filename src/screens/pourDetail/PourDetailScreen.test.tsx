import { fireEvent, screen } from '@testing-library/react-native';
import { buildPaintLine, buildPour, buildSurface, buildTag } from '../../../dev/testing/builders';
import { openDetail } from '../../../dev/testing/openDetail';
import {
  flushUpdates,
  PHONE_SIZE,
  pressButton,
  pressButtons,
  queryTab,
  renderApp,
  resizeWindow,
  TABLET_SIZE,
} from '../../../dev/testing/renderApp';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { deletePourRows, getPour } from '../../database/pourRepository';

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

  it('navigates from a missing pour to the gallery', async () => {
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

    await pressButtons(['More', 'Delete', 'Delete']);

    expect(screen.getByRole('button', { name: /^(Reef|Peony)/ })).toHaveTextContent(/Peony/);
  });

  it('clears the selection when the pane displayed the last pour', async () => {
    await renderApp({ pours: [buildPour()] });
    await resizeWindow(TABLET_SIZE);

    await pressButtons(['More', 'Delete', 'Delete']);
    await resizeWindow(PHONE_SIZE);

    expect(screen.getByText('Log your first pour')).toBeOnTheScreen();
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
    const line = buildPaintLine({ ratioParts: null });
    await openLaterAttempt(
      { recipe: { lines: [line], mixes: [] } },
      { recipe: { lines: [{ ...line, ratioParts: 3 }], mixes: [] } },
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
