import type { Page } from '@playwright/test';

/** Executes `statements` on the preview's database. Queries that the app has cached are not refetched. */
export async function executeSql(page: Page, statements: string[]): Promise<void> {
  await page.evaluate(
    texts => previewServices.database.executeTransaction(texts.map(sql => ({ sql, parameters: [] }))),
    statements,
  );
}

export async function executeSqlAndReload(page: Page, statements: string[]): Promise<void> {
  await executeSql(page, statements);
  await page.reload();
}
