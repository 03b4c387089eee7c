import { screen } from '@testing-library/react-native';
import { buildPaint, buildPhoto, buildPourWithPaints } from '../dev/testing/builders';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  queryTab,
  renderApp,
  restartApp,
} from '../dev/testing/renderApp';
import { openWizardAtStep } from '../dev/testing/wizardSteps';

const PAINTS = [buildPaint({ colorName: 'Gold' }), buildPaint({ colorName: 'Copper' })];

const queryHeading = name => screen.queryByRole('heading', { name });

let services;

beforeEach(async () => {
  services = await renderApp({
    pours: [buildPourWithPaints(PAINTS, { title: 'Reef', photos: [buildPhoto()] })],
  });
});

describe('in the wizard', () => {
  it('returns one step at a time', async () => {
    await openWizardAtStep('notes');

    for (const expectedStepNumber of [5, 4, 3, 2, 1]) {
      await pressAndroidBack();
      expect(screen.getByText(`Step ${expectedStepNumber} of 6`)).toBeOnTheScreen();
    }
  });

  it('closes an unchanged draft from step 1', async () => {
    await openWizardAtStep('photos');

    await pressAndroidBack();

    expect(queryHeading('Gallery')).toBeOnTheScreen();
  });

  it('asks before discarding a changed draft', async () => {
    await openWizardAtStep('photos');
    await pressButton('Library');

    await pressAndroidBack();

    expect(queryHeading('Discard this pour?')).toBeOnTheScreen();
  });

  it('closes only the topmost of two sheets', async () => {
    await openWizardAtStep('recipe');
    await pressButton('Add paint');
    await pressButton('New paint');

    await pressAndroidBack();

    expect(queryHeading('New paint')).toBeNull();
    expect(queryHeading('Add paint')).toBeOnTheScreen();
  });
});

it.each([
  ['Filter', ['Filter']],
  ['Sort by', ['Sort']],
  ['Mark sold', [/^Reef/, 'Mark sold']],
  ['Delete this pour?', [/^Reef/, 'More', 'Delete']],
  ['Copper', [/^Reef/, 'Edit recipe', /^Copper/]],
  ['Link mix', [/^Reef/, 'Edit recipe', 'Link mix']],
])('closes the modal titled %j', async (title, buttonNames) => {
  await pressButtons(buttonNames);
  expect(queryHeading(title)).toBeOnTheScreen();

  await pressAndroidBack();

  expect(queryHeading(title)).toBeNull();
});

it('asks before discarding an edited sale', async () => {
  await pressButton(/^Reef/);
  await pressButton('Mark sold');
  await enterText('Price', '120');

  await pressAndroidBack();

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

it('returns one cup in the mixing guide', async () => {
  await pressButtons([/^Reef/, 'Pour again', 'Start mixing', 'Next cup']);

  await pressAndroidBack();

  expect(screen.getByText(/^Cup 1 of 2/)).toBeOnTheScreen();
});

it('does not dismiss the recovery dialog of the mixing guide', async () => {
  await pressButtons([/^Reef/, 'Pour again', 'Start mixing']);
  await pressControl('checkbox', /^Gold/);
  await restartApp(services);

  await pressAndroidBack();

  expect(queryHeading('Continue mixing?')).toBeOnTheScreen();
});

it('closes the full-screen photo', async () => {
  await pressButtons([/^Reef/, 'Photo 1 of 1']);
  const photo = screen.getByRole('img', { name: 'Photo 1 of 1' });

  await pressAndroidBack();

  expect(photo).not.toBeOnTheScreen();
  expect(queryHeading('Reef')).toBeOnTheScreen();
});

it('returns to the gallery from another tab', async () => {
  await pressTab('Settings');

  await pressAndroidBack();

  expect(queryTab('Gallery')).toBeSelected();
});
