import { pressControl } from '../preview';
import type { ScreenState } from '../screenState';

export const STARTUP_STATES: ScreenState[] = [
  {
    name: 'startup-database-failed',
    parameters: { readFailureMode: 'fail' },
    expectedText: 'We couldn’t open your logbook',
  },
  {
    name: 'startup-newer-version',
    async runSteps(page) {
      await page.evaluate(() =>
        previewServices.database.executeTransaction([{ sql: 'PRAGMA user_version = 999', parameters: [] }]),
      );
      await page.reload();
    },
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
      await pressControl(page, 'tab', 'Insights');
    },
    expectedText: 'Something went wrong',
  },
];
