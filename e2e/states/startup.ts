import { executeSqlAndReload } from '../database';
import { openTab } from '../navigationSteps';
import type { ScreenState } from '../screenState';

export const STARTUP_STATES: ScreenState[] = [
  {
    name: 'startup-database-failed',
    parameters: { readFailureMode: 'fail' },
    expectedText: 'We couldn’t open your logbook',
  },
  {
    name: 'startup-newer-version',
    runSteps: page => executeSqlAndReload(page, ['PRAGMA user_version = 999']),
    expectedText: 'Update to open your logbook',
  },
  {
    name: 'startup-render-error',
    async runSteps(page) {
      await page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        previewServices.clock.getTimestamp = () => {
          throw new Error('Injected render failure');
        };
      });
      await openTab(page, 'Insights');
    },
    expectedText: 'Something went wrong',
  },
];
