import type { Page } from '@playwright/test';
import { openSettingsRow, openTab } from '../navigationSteps';
import { pressControl } from '../preview';
import type { ScreenState } from '../screenState';

function openSettings(page: Page): Promise<void> {
  return openTab(page, 'Settings');
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', isMainState: true, runSteps: openSettings, expectedText: '3 Go-To' },
  {
    name: 'settings-offline-subscription',
    parameters: { billingMode: 'unreachable' },
    runSteps: openSettings,
    expectedText: 'Connect by',
  },
  {
    name: 'settings-write-failed',
    parameters: { writeFailureMode: 'fail' },
    async runSteps(page) {
      await openSettings(page);
      await pressControl(page, 'radio', 'cm');
    },
    expectedText: 'Couldn’t save your units',
  },
  {
    name: 'settings-appearance',
    runSteps: page => openSettingsRow(page, 'Appearance'),
    expectedText: /^Dark$/,
  },
  {
    name: 'settings-paint-estimate',
    runSteps: page => openSettingsRow(page, 'Paint estimate'),
    expectedText: '1 fl oz covers',
  },
];
