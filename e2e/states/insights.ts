import type { Page } from '@playwright/test';
import { expectText, pressControl } from '../preview';
import type { ScreenState } from '../screenState';
import { modifyDatabase } from './gallery';

function openInsights(page: Page): Promise<void> {
  return pressControl(page, 'tab', 'Insights');
}

async function scrollToSales(page: Page): Promise<void> {
  await openInsights(page);
  await page.getByRole('heading', { name: 'Sales' }).evaluate(heading => heading.scrollIntoView());
}

async function openInsightsWithFault(page: Page, faultName: 'suspendReads' | 'rejectReads'): Promise<void> {
  await expectText(page, '16 pours');
  await page.evaluate(name => void previewServices.faults[name](), faultName);
  await openInsights(page);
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
      await modifyDatabase(page, [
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
  {
    name: 'insights-loading',
    runSteps: page => openInsightsWithFault(page, 'suspendReads'),
    expectedText: 'Insights',
  },
  {
    name: 'insights-error',
    runSteps: page => openInsightsWithFault(page, 'rejectReads'),
    expectedText: 'We couldn’t load your insights',
  },
];
