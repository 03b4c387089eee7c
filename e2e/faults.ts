import type { Page } from '@playwright/test';

type QueryFault = { sqlPattern: string; mode: 'suspend' | 'reject' };

export function suspendReads(page: Page): Promise<void> {
  return page.evaluate(() => void previewServices.faults.suspendReads());
}

export function rejectReads(page: Page): Promise<void> {
  return page.evaluate(() => previewServices.faults.rejectReads());
}

/** Runs in the page. Suspends or rejects only the queries that match the regular expression `sqlPattern`. */
export function injectQueryFault({ sqlPattern, mode }: QueryFault): void {
  const { database } = previewServices;
  const { selectRows } = database;
  database.selectRows = (sql, parameters) => {
    if (!new RegExp(sqlPattern).test(sql)) return selectRows(sql, parameters);
    return mode === 'suspend' ? new Promise(() => {}) : Promise.reject(new Error('Injected read failure'));
  };
}

/** Reloads the page, and runs `injectFault(argument)` in it after the services exist and before the app starts. */
export async function reloadWithFault<Argument>(
  page: Page,
  injectFault: (argument: Argument) => void,
  argument?: Argument,
): Promise<void> {
  await page.addInitScript(`
    Object.defineProperty(window, 'previewServices', {
      configurable: true,
      set(value) {
        Object.defineProperty(window, 'previewServices', { value });
        (${injectFault})(${JSON.stringify(argument)});
      },
    });
  `);
  await page.reload();
}
