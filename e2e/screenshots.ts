import { test } from './preview';
import { openScreenState } from './screenState';
import { SCREEN_STATES } from './screenStates';

const MAIN_STATES = SCREEN_STATES.filter(state => state.isMainState);

const DEVICES = [
  { name: 'phone', width: 390, height: 844, safeArea: 'phone', states: SCREEN_STATES },
  { name: 'dark', width: 390, height: 844, safeArea: 'phone', states: MAIN_STATES, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 568, safeArea: 'smallPhone', states: MAIN_STATES },
  { name: 'tablet-portrait', width: 820, height: 1180, safeArea: 'tablet', states: MAIN_STATES },
  { name: 'tablet-landscape', width: 1180, height: 820, safeArea: 'tablet', states: MAIN_STATES },
];

for (const { name, width, height, safeArea, states, colorScheme = 'light' } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme });

    for (const state of states) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state, { safeArea });
        await page.screenshot({ path: `screenshots/${name}/${state.name}.png` });
      });
    }
  });
}
