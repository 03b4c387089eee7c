import { openSettingsRow } from '../navigationSteps';
import { expectText, pressButton, pressControl } from '../preview';
import { createReadStates } from '../readStates';
import type { ScreenState } from '../screenState';

export const TECHNIQUE_STATES: ScreenState[] = [
  {
    name: 'techniques',
    isMainState: true,
    runSteps: page => openSettingsRow(page, 'Techniques'),
    expectedText: '3 of 8',
  },
  ...createReadStates({
    name: 'techniques',
    errorText: 'We couldn’t load your techniques',
    openScreen: page => openSettingsRow(page, 'Techniques'),
  }),
  {
    name: 'techniques-no-go-to',
    parameters: { pourCount: 0 },
    runSteps: page => openSettingsRow(page, 'Techniques'),
    expectedText: '0 of 8',
  },
  {
    name: 'techniques-menu',
    async runSteps(page) {
      await openSettingsRow(page, 'Techniques');
      await pressButton(page, /^Dutch pour/);
    },
    expectedText: 'Move down',
  },
  {
    name: 'techniques-ninth-go-to',
    async runSteps(page) {
      await openSettingsRow(page, 'Techniques');
      for (let goToCount = 3; goToCount <= 8; goToCount += 1) {
        await expectText(page, `${goToCount} of 8`);
        await page.getByRole('checkbox', { checked: false }).first().click();
      }
    },
    expectedText: 'Unstar one first',
  },
  {
    name: 'techniques-reassign',
    async runSteps(page) {
      await openSettingsRow(page, 'Techniques');
      await pressButton(page, /^Wandering ring/);
      await pressButton(page, 'Delete');
      await pressControl(page, 'radio', /^Bloom/);
    },
    expectedText: 'Move 1 pour to…',
  },
];
