import type { Page } from '@playwright/test';
import { executeSqlAndReload } from '../database';
import { openTab } from '../navigationSteps';
import { scrollToHeading } from '../preview';
import { createReadStates } from '../readStates';
import type { ScreenState } from '../screenState';

function openInsights(page: Page): Promise<void> {
  return openTab(page, 'Insights');
}

async function scrollToSales(page: Page): Promise<void> {
  await openInsights(page);
  await scrollToHeading(page, 'Sales');
}

export const INSIGHTS_STATES: ScreenState[] = [
  { name: 'insights-overview', isMainState: true, runSteps: openInsights, expectedText: 'Top techniques' },
  { name: 'insights-months-and-sales', runSteps: scrollToSales, expectedText: 'Average price' },
  {
    name: 'insights-large-logbook',
    parameters: { pourCount: 1000 },
    runSteps: scrollToSales,
    expectedText: 'Average price',
  },
  {
    name: 'insights-one-technique-no-paints-no-sales',
    parameters: { pourCount: 3 },
    async runSteps(page) {
      await executeSqlAndReload(page, [
        `UPDATE pour SET technique_id = 'dutch-pour'`,
        'DELETE FROM recipe_line',
        'DELETE FROM sale',
      ]);
      await scrollToSales(page);
    },
    expectedText: /Nothing sold yet/,
  },
  ...[0, 1, 2].map(pourCount => ({
    name: `insights-locked-${pourCount}`,
    parameters: { pourCount },
    runSteps: openInsights,
    expectedText: `Log ${3 - pourCount} more`,
  })),
  ...createReadStates({
    name: 'insights',
    errorText: 'We couldn’t load your insights',
    openScreen: openInsights,
  }),
];
