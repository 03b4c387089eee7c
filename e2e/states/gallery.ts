import type { Page } from '@playwright/test';
import { waitForAnimations } from '../animations';
import { executeSqlAndReload } from '../database';
import { injectQueryFault, rejectReads, reloadWithFault, suspendReads } from '../faults';
import { getPourCards, scrollGridToEnd, searchPours } from '../gallerySteps';
import { expectText, pressButton, pressControl, selectDate } from '../preview';
import type { ScreenState } from '../screenState';

/** Requests the next page after `injectFault`, and scrolls to the footer, whose role is `footerRole`. */
async function requestNextPage(
  page: Page,
  injectFault: (page: Page) => Promise<void>,
  footerRole: 'progressbar' | 'alert',
): Promise<void> {
  await getPourCards(page).first().waitFor();
  await waitForAnimations(page);
  await injectFault(page);
  await scrollGridToEnd(page);
  await page.getByRole(footerRole).waitFor();
  await scrollGridToEnd(page);
}

async function selectFilters(page: Page): Promise<void> {
  await pressButton(page, 'Filter');
  await pressControl(page, 'checkbox', 'Blue');
  await pressButton(page, '4 stars');
  await pressButton(page, '5 stars');
  await page.getByText('Rating', { exact: true }).scrollIntoViewIfNeeded();
}

export const GALLERY_STATES: ScreenState[] = [
  { name: 'gallery-grid', isMainState: true, expectedText: '16 pours' },
  {
    name: 'gallery-empty',
    isMainState: true,
    parameters: { pourCount: 0 },
    expectedText: 'Log your first pour',
  },
  {
    name: 'gallery-loading',
    // Startup also reads the database, so only the gallery queries are suspended.
    runSteps: page =>
      reloadWithFault(page, injectQueryFault, { sqlPattern: 'cursorJson|AS pourCount', mode: 'suspend' }),
    hasSkeleton: true,
  },
  {
    name: 'gallery-load-failed',
    async runSteps(page) {
      await expectText(page, '16 pours');
      await rejectReads(page);
      await searchPours(page, 'teal');
    },
    expectedText: 'We couldn’t load your pours',
  },
  {
    name: 'gallery-missing-photos-long-titles',
    runSteps: page =>
      executeSqlAndReload(page, [
        `UPDATE photo SET file_name = 'missing-' || pour_row_id || '-' || position || '.jpg'`,
        `UPDATE pour SET title = 'Blue Bloom for the hallway, second try with a much thinner pillow and slow spins'
          WHERE title = 'Blue Bloom'`,
      ]),
    expectedText: /for the hallway/,
  },
  {
    name: 'gallery-next-page-loading',
    parameters: { pourCount: 100 },
    runSteps: page => requestNextPage(page, suspendReads, 'progressbar'),
    expectedText: '100 pours',
  },
  {
    name: 'gallery-next-page-load-failed',
    parameters: { pourCount: 100 },
    runSteps: page => requestNextPage(page, rejectReads, 'alert'),
    expectedText: 'We couldn’t load more pours.',
  },
  {
    name: 'gallery-no-matches',
    runSteps: page => searchPours(page, 'chartreuse'),
    expectedText: 'No pours match',
  },
  { name: 'gallery-sort', runSteps: page => pressButton(page, 'Sort'), expectedText: 'Highest rated' },
  { name: 'gallery-filter-sheet', isMainState: true, runSteps: selectFilters, expectedText: 'Apply' },
  {
    name: 'gallery-filters-active',
    async runSteps(page) {
      await selectFilters(page);
      await pressButton(page, 'Apply');
    },
    expectedText: /\d of 16/,
  },
  {
    name: 'gallery-filter-range-too-long',
    async runSteps(page) {
      await pressButton(page, 'Filter');
      await selectDate(page, 'From', '2023-12-01');
      await selectDate(page, 'To', '2025-01-04');
    },
    expectedText: 'Choose a range of one year or less.',
  },
  {
    name: 'gallery-filter-200-tags',
    async runSteps(page) {
      await executeSqlAndReload(page, [
        `WITH RECURSIVE counter(number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counter LIMIT 200)
         INSERT INTO tag (id, name, name_key)
         SELECT 'series-' || number, 'series ' || number, 'series ' || number FROM counter`,
        `INSERT INTO pour_tag (pour_row_id, tag_row_id, position)
         SELECT 1 + row_id % 16, row_id, 10 + row_id / 16 FROM tag WHERE id LIKE 'series-%'`,
      ]);
      await pressButton(page, 'Filter');
    },
    expectedText: /\d+ more/,
  },
];
