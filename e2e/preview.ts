import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { MemoryServices } from '../dev/createMemoryServices';

declare global {
  const previewServices: MemoryServices;
}

/** URL parameters of the preview. A null value omits a parameter that openPreview would otherwise set. */
export type PreviewParameters = Record<string, string | number | null>;

// Equals the date of the backup fixture, whose pours are compared with the sample pours.
export const CURRENT_DATE = '2027-01-09';
const START_TIMESTAMP = Date.parse(`${CURRENT_DATE}T12:00:00-05:00`);

/** Offsets Date.now, which is the preview's clock. `page.clock` would also replace timers and `performance`. */
async function setPageClock(page: Page): Promise<void> {
  await page.addInitScript(offsetMs => {
    const getSystemTimestamp = Date.now;
    Date.now = () => getSystemTimestamp() + offsetMs;
  }, START_TIMESTAMP - Date.now());
}

/** A Playwright test that starts at noon on CURRENT_DATE, and fails if the page throws or logs an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
    // Prevents a development server from reloading the page when a source file changes.
    await page.routeWebSocket(/.*/, () => {});
    await setPageClock(page);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Opens the preview as a subscriber, and waits for the first screen. */
export async function openPreview(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  const entries = Object.entries({ entitlementStatus: 'active', ...parameters }).filter(
    ([, value]) => value !== null,
  );
  await page.goto(`/?${new URLSearchParams(entries)}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return pressControl(page, 'button', name);
}

/** Presses the button whose name starts with `title`. */
export function pressRow(page: Page, title: string): Promise<void> {
  return pressButton(page, new RegExp(`^${title}`));
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text);
}

export async function selectDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}(,|$)`));
  const dateInput = page.locator('input[type=date]');
  await dateInput.fill(date);
  await pressButton(page, 'Use this date');
  await dateInput.waitFor({ state: 'detached' });
}

/** Presses `buttonName`, and passes `files` to the file chooser that it opens. */
export async function selectFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** Presses `buttonName`, and returns the contents of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFileSync(await download.path());
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate(element => element.scrollIntoView());
}

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}
