import type { Page } from '@playwright/test';
import { pressControl, pressRow } from './preview';

export function openTab(page: Page, name: 'Gallery' | 'Insights' | 'Paints' | 'Settings'): Promise<void> {
  return pressControl(page, 'tab', name);
}

export async function openSettingsRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressRow(page, title);
}

export function openBackupScreen(page: Page): Promise<void> {
  return openSettingsRow(page, 'Back up and export');
}
