import type { Page } from '@playwright/test';
import { enterText, expectText, pressButton, pressControl, selectDate } from '../preview';
import type { ScreenState } from '../screenState';

/** Executes `statements` on the preview's database, and reloads the page to read the result. */
export async function modifyDatabase(page: Page, statements: string[]): Promise<void> {
  await page.evaluate(
    texts => previewServices.database.executeTransaction(texts.map(sql => ({ sql, parameters: [] }))),
    statements,
  );
  await page.reload();
}

export async function scrollGridToEnd(page: Page): Promise<void> {
  await page.getByTestId('pour-grid').evaluate(grid => {
    grid.scrollTop = grid.scrollHeight;
  });
}

async function requestNextPage(page: Page, faultName: 'suspendReads' | 'rejectReads'): Promise<void> {
  await page
    .getByRole('button', { name: /\d stars?/ })
    .first()
    .waitFor();
  await page.evaluate(name => void previewServices.faults[name](), faultName);
  await scrollGridToEnd(page);
  await page.getByRole(faultName === 'suspendReads' ? 'progressbar' : 'alert').waitFor();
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
    async runSteps(page) {
      // Startup also reads the database, so only the gallery queries are left pending.
      await page.addInitScript(() =>
        Object.defineProperty(globalThis, 'previewServices', {
          set({ database }) {
            const { selectRows } = database;
            database.selectRows = (sql, parameters) =>
              /cursorJson|AS pourCount/.test(sql) ? new Promise(() => {}) : selectRows(sql, parameters);
          },
        }),
      );
      await page.reload();
    },
    expectedText: 'Filter',
  },
  {
    name: 'gallery-error',
    async runSteps(page) {
      await expectText(page, '16 pours');
      await page.evaluate(() => previewServices.faults.rejectReads());
      await enterText(page, 'Search pours', 'teal');
    },
    expectedText: 'We couldn’t load your pours',
  },
  {
    name: 'gallery-missing-photos-long-titles',
    runSteps: page =>
      modifyDatabase(page, [
        `UPDATE photo SET file_name = 'missing-' || pour_row_id || '-' || position || '.jpg'`,
        `UPDATE pour SET title = 'Blue Bloom for the hallway, second try with a much thinner pillow and slow spins'
          WHERE title = 'Blue Bloom'`,
      ]),
    expectedText: /for the hallway/,
  },
  {
    name: 'gallery-next-page-loading',
    parameters: { pourCount: 100 },
    runSteps: page => requestNextPage(page, 'suspendReads'),
    expectedText: '100 pours',
  },
  {
    name: 'gallery-next-page-error',
    parameters: { pourCount: 100 },
    runSteps: page => requestNextPage(page, 'rejectReads'),
    expectedText: 'We couldn’t load more pours.',
  },
  {
    name: 'gallery-no-matches',
    runSteps: page => enterText(page, 'Search pours', 'chartreuse'),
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
      await modifyDatabase(page, [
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
