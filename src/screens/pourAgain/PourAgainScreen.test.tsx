import { screen } from '@testing-library/react-native';
import {
  buildNonPaintLine,
  buildPaint,
  buildPaintLine,
  buildPhoto,
  buildPour,
  buildSale,
  buildSurface,
  buildTag,
  TEST_DATE,
} from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  enterText,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  queryTab,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { setFontScale } from '../../../dev/testing/setFontScale';
import { listStoredPours } from '../../../dev/testing/storedData';

const BLUE = buildPaintLine({ paint: buildPaint({ colorName: 'Blue' }), amount: 200, amountUnit: 'g' });
const GOLD = buildPaintLine({ paint: buildPaint({ colorName: 'Gold' }), amount: 10, amountUnit: 'g' });
const FLOETROL = buildNonPaintLine({ amount: 2, amountUnit: 'parts', isPerCup: true });

async function openPourAgain(overrides) {
  const pour = buildPour({
    id: 'original',
    title: 'Reef',
    pourDate: '2026-03-01',
    surface: buildSurface({ width: 10, height: 20 }),
    recipe: { lines: [BLUE, GOLD, FLOETROL], mixes: [] },
    ...overrides,
  });
  const services = await renderApp({ pours: [pour] });
  await pressButton(/^Reef/);
  await pressButton('Pour again');
  return services;
}

async function checkFirstPaint() {
  await pressButton('Start mixing');
  await pressControl('checkbox', /^Blue/);
}

async function saveRepeat(services) {
  await pressButton('Next');
  await pressButton('3 stars');
  await pressButton('Save');
  const pours = await listStoredPours(services);
  return pours.find(pour => pour.id !== 'original');
}

describe('Pour again', () => {
  it('saves a scaled repeat without the photos, notes and sale of the original', async () => {
    const tags = [buildTag()];
    const services = await openPourAgain({ tags, photos: [buildPhoto()], notes: 'Thin', sale: buildSale() });
    await pressButton('16 × 20');
    await pressButton('Log it now');

    expect(await saveRepeat(services)).toMatchObject({
      attemptGroupId: 'original',
      title: 'Reef 2',
      pourDate: TEST_DATE,
      techniqueId: 'dutch-pour',
      surface: { width: 16, height: 20 },
      recipe: { lines: [{ amount: 320 }, { amount: 16 }, { amount: 2 }] },
      tags,
      photos: [],
      notes: '',
      sale: null,
    });
  });

  it('scales by a multiplier when the pour has no size', async () => {
    await openPourAgain({ surface: buildSurface({ width: null, height: null }) });
    await enterText('Multiply the recipe by', '1,5');

    expect(screen.getByText('300 g')).toBeOnTheScreen();
  });

  it('displays an amount below its name with large text', async () => {
    await openPourAgain();
    await setFontScale(2);

    expect(screen.UNSAFE_getAllByProps({ title: 'Blue' }).at(-1).props.details).toBeTruthy();
  });

  it('rejects an invalid length', async () => {
    await openPourAgain();
    await pressButton('Other size');
    await enterText('Width', '501');

    expect(screen.getByText('Width: Enter 500 or less.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start mixing' })).toBeDisabled();
  });

  it('rejects a size at which an amount could not be saved', async () => {
    await openPourAgain({ surface: buildSurface({ shape: 'square', width: 10, height: 10 }) });
    await pressButton('Other size');
    await enterText('Width', '300');

    expect(screen.getByText(/^Blue would be 180,000 g/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log it now' })).toBeDisabled();
  });

  it('repeats a pour that has no recipe', async () => {
    const services = await openPourAgain({ recipe: { lines: [], mixes: [] } });
    await pressButton('Log it now');

    expect(await saveRepeat(services)).toMatchObject({ title: 'Reef 2' });
  });
});

describe('a recipe in parts without a size', () => {
  const SILICONE = buildNonPaintLine({ kind: 'additive', amount: 2, amountUnit: 'drops', isPerCup: true });

  function openPartsRecipe(...otherLines) {
    const lines = [{ ...BLUE, amount: 1, amountUnit: 'parts' }, ...otherLines];
    return openPourAgain({
      surface: buildSurface({ width: null, height: null }),
      recipe: { lines, mixes: [] },
    });
  }

  it('asks for a size instead of a multiplier', async () => {
    await openPartsRecipe(FLOETROL);

    expect(screen.getByText(/Choose a size/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Multiply/)).toBeNull();
  });

  it('presents a multiplier as applying only to measured amounts', async () => {
    await openPartsRecipe(SILICONE);
    await pressButton('16 × 20');
    await enterText('Multiply measured amounts by', '4');

    expect(screen.getByText('12.8 fl oz')).toBeOnTheScreen();
    expect(screen.getByText('8 drops')).toBeOnTheScreen();
    expect(screen.queryByText('× 4')).toBeNull();
  });
});

describe('the mixing guide', () => {
  it('saves parts after displaying them as an estimate', async () => {
    const lines = [{ ...BLUE, amount: 1, amountUnit: 'parts' }];
    const services = await openPourAgain({ recipe: { lines, mixes: [] } });
    await checkFirstPaint();
    expect(screen.getByText(/^These amounts are an estimate.* 8 fl oz/)).toBeOnTheScreen();
    await pressButton('Log this pour');

    expect((await saveRepeat(services)).recipe.lines).toMatchObject([{ amount: 1, amountUnit: 'parts' }]);
  });

  it('holds the wake lock only while it is open', async () => {
    const services = await openPourAgain();
    const releaseLock = jest.fn();
    services.wakeLock.acquireLock = () => releaseLock;

    await pressButton('Start mixing');
    expect(releaseLock).not.toHaveBeenCalled();
    await pressButton('Close');
    expect(releaseLock).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['closing without progress', ['Close']],
    ['confirming to stop', ['Next cup', 'Close', 'Stop mixing']],
    ['finishing', ['Next cup', 'Log this pour']],
  ])('ends the session after %s', async (_action, buttonNames) => {
    const services = await openPourAgain();
    await pressButton('Start mixing');
    await pressButtons(buttonNames);

    expect(screen.queryByText(/^Cup \d of 2$/, { includeHiddenElements: true })).toBeNull();
    expect(await services.keyValueStorage.getItem('mixingSession')).toBeNull();
  });

  it('restores checkmarks after a restart', async () => {
    const services = await openPourAgain();
    await checkFirstPaint();
    await restartApp(services);
    await pressButton('Continue mixing');

    expect(screen.getByRole('checkbox', { name: /^Blue/ })).toBeChecked();
  });

  it('offers to continue only after a recovered draft is closed', async () => {
    const services = await openPourAgain({ recipe: { lines: [BLUE], mixes: [] } });
    await pressButton('Start mixing');
    const storedSession = await services.keyValueStorage.getItem('mixingSession');
    await pressButton('Log this pour');
    await services.keyValueStorage.setItem('mixingSession', storedSession);
    await restartApp(services);

    expect(screen.queryByText('Continue mixing?', { includeHiddenElements: true })).toBeNull();
    await pressButton('Discard');
    expect(screen.getByText('Continue mixing?')).toBeOnTheScreen();
  });

  it('does not prevent startup when the stored session is unreadable', async () => {
    const services = await createTestServices();
    await services.keyValueStorage.setItem('mixingSession', '{');
    await launchApp(services);

    expect(queryTab('Gallery')).toBeOnTheScreen();
  });
});
