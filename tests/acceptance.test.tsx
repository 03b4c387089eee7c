import { screen, within } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { createMemoryServices } from '../dev/createMemoryServices';
import { buildPaint, buildPour, buildPourWithPaints } from '../dev/testing/builders';
import {
  enterText,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
  selectDate,
} from '../dev/testing/renderApp';
import { openWizardAtStep, swipeWizardDown } from '../dev/testing/wizardSteps';

const WHITE = buildPaint({ brand: 'Amsterdam', colorName: 'Titanium White' });
const BLUE = buildPaint({ brand: 'Golden', colorName: 'Phthalo Blue' });

const getLabel = element => element.props.accessibilityLabel;
const getCardLabels = () => within(screen.getByTestId('pour-grid')).getAllByRole('button').map(getLabel);

describe('a fresh install with an active subscription', () => {
  beforeEach(async () => launchApp(createMemoryServices(await initSqlJs())));

  it('displays the empty gallery', () => {
    expect(screen.getByText('Log your first pour')).toBeOnTheScreen();
  });

  it('requires 3 pours for Insights', async () => {
    await pressTab('Insights');

    expect(screen.getByText('Log 3 more pours to unlock')).toBeOnTheScreen();
  });
});

it('removes the add controls at 5 photos', async () => {
  await renderApp();
  await openWizardAtStep('photos');

  await pressButtons(['Camera', 'Library', 'Library', 'Library', 'Camera']);

  expect(screen.getByText('5/5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Camera|Library/ })).toBeNull();
});

describe('saving a pour after all six steps', () => {
  async function addNewPaint({ brand, colorName }) {
    await pressButton('New paint');
    await enterText('Color name', colorName);
    await enterText('Brand', brand);
    await pressButton('Add to recipe');
  }

  async function logPour() {
    const services = await renderApp();
    await openWizardAtStep('recipe');
    await pressButton('Add paint');
    await addNewPaint(WHITE);
    await addNewPaint(BLUE);
    await pressButton('Done');
    await pressButton('Next');
    await enterText('Width', '8');
    await enterText('Height', '10');
    await pressButton('Next');
    await enterText('Notes', 'Fine lacing');
    await enterText('Tags', 'ocean');
    await pressButton('Save pour');
    return services;
  }

  it('displays every value on Detail', async () => {
    await logPour();

    const expectedTexts = [
      'Blue Bloom',
      'Poured Jan 9, 2027',
      'Dutch pour',
      'Titanium White',
      'Phthalo Blue',
      '8 × 10 in',
      'Fine lacing',
      'ocean',
    ];
    expectedTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
    expect(screen.getByRole('button', { name: '4 stars' })).toBeSelected();
  });

  it('displays one gallery card after a restart', async () => {
    await restartApp(await logPour());

    expect(getCardLabels()).toEqual(['Blue Bloom, 4 stars']);
  });
});

describe('a paint that is already in the recipe', () => {
  beforeEach(async () => {
    await renderApp({ pours: [buildPourWithPaints([WHITE, BLUE], { title: 'Reef' })] });
    await pressButton(/^Reef/);
    await pressButton('Edit recipe');
    await pressButton('Add paint');
  });

  it('is marked Added in the picker', () => {
    const pickerRow = screen.getAllByRole('button', { name: /^Titanium White/ }).at(-1);
    expect(within(pickerRow).getByText('Added')).toBeOnTheScreen();
  });

  it('is not added again when pressed', async () => {
    await pressButton(/^Titanium White/);
    await pressButton('Done');

    expect(screen.getAllByRole('button', { name: /^Move / }).map(getLabel)).toEqual([
      'Move Titanium White',
      'Move Phthalo Blue',
    ]);
  });
});

describe('swiping down on a draft with a title', () => {
  beforeEach(async () => {
    await renderApp();
    await openWizardAtStep('basics');
    await enterText('Title', 'Blue Bloom');
    await swipeWizardDown();
  });

  it('opens the discard dialog', () => {
    expect(screen.getByText('Discard this pour?')).toBeOnTheScreen();
  });

  it('retains the title after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blue Bloom');
  });
});

it('finds a pour by its notes, ignoring case', async () => {
  await renderApp({
    pours: [buildPour({ title: 'Reef', notes: 'Fine lacing' }), buildPour({ title: 'Agate' })],
  });

  await enterText('Search pours', 'LACING');

  expect(getCardLabels()).toEqual([expect.stringMatching(/^Reef/)]);
});

it('disables Apply with a message for a range of 400 days', async () => {
  await renderApp({ pours: [buildPour()] });
  await pressButton('Filter');

  await selectDate('From', '2025-12-01');
  await selectDate('To', '2027-01-05');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByText('Choose a range of one year or less.')).toBeOnTheScreen();
});

describe('marking a pour sold', () => {
  beforeEach(async () => {
    await renderApp({ pours: [buildPour({ title: 'Reef' }), buildPour({ title: 'Agate' })] });
    await pressButton(/^Reef/);
    await pressButton('Mark sold');
    await enterText('Buyer’s name', 'J. Doe');
    await enterText('Price', '120.00');
    await pressButton('Save sale');
    await pressButton('Back');
  });

  it('adds the Sold badge to its card', () => {
    expect(within(screen.getByRole('button', { name: /^Reef/ })).getByText('Sold')).toBeOnTheScreen();
  });

  it('makes it the only result of the Sold filter', async () => {
    await pressButton('Filter');
    await pressControl('radio', 'Sold');
    await pressButton('Apply');

    expect(getCardLabels()).toEqual([expect.stringMatching(/^Reef/)]);
  });
});

describe('Insights for pours rated 5, 3 and 4 with two techniques', () => {
  beforeEach(async () => {
    await renderApp({
      pours: [
        buildPour({ rating: 5, techniqueId: 'swipe' }),
        buildPour({ rating: 3, techniqueId: 'bloom' }),
        buildPour({ rating: 4, techniqueId: 'bloom' }),
      ],
    });
    await pressTab('Insights');
  });

  it('displays the three totals', () => {
    const expectedLabels = ['Total pours: 3', 'Average rating: 4.0', 'Techniques tried: 2'];
    expectedLabels.forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  it('sorts the two bars by mean rating', () => {
    expect(screen.getAllByRole('button', { name: /stars from/ }).map(getLabel)).toEqual([
      'Swipe, 5.0 stars from 1 pour',
      'Bloom, 3.5 stars from 2 pours',
    ]);
  });
});

it('decrements the usage count of a paint when one of its pours is deleted', async () => {
  await renderApp({ pours: [buildPourWithPaints([BLUE], { title: 'Reef' }), buildPourWithPaints([BLUE])] });
  await pressTab('Paints');
  expect(screen.getByText('Golden · 2 pours')).toBeOnTheScreen();

  await pressTab('Gallery');
  await pressButton(/^Reef/);
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete');
  await pressTab('Paints');

  expect(screen.getByText('Golden · 1 pour')).toBeOnTheScreen();
});

it('reverts the unit control with a toast when the write fails', async () => {
  const services = await renderApp();
  await pressTab('Settings');
  services.faults.rejectWrites('fail');

  await pressControl('radio', 'cm');

  expect(screen.getByText('Couldn’t save your units. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'in' })).toBeChecked();
});

it('converts a 12 × 12 in surface to 30.5 × 30.5 cm', async () => {
  await renderApp();
  await openWizardAtStep('surface');
  await enterText('Width', '12');
  await enterText('Height', '12');

  await pressControl('radio', 'cm');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('30.5');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('30.5');
});
