import { pressButton, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

const openSettings = page => pressControl(page, 'tab', 'Settings');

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
    async runSteps(page) {
      await openSettings(page);
      await pressButton(page, /^Appearance/);
    },
    expectedText: /^Dark$/,
  },
  {
    name: 'settings-paint-estimate',
    async runSteps(page) {
      await openSettings(page);
      await pressButton(page, /^Paint estimate/);
    },
    expectedText: '1 fl oz covers',
  },
];
