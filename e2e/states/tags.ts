import type { Page } from '@playwright/test';
import { openSettingsRow } from '../navigationSteps';
import { enterText, pressButton } from '../preview';
import { createReadStates } from '../readStates';
import type { ScreenState } from '../screenState';

async function selectTagAction(page: Page, actionName: string): Promise<void> {
  await openSettingsRow(page, 'Tags');
  await pressButton(page, /^ocean/);
  await pressButton(page, actionName);
}

export const TAG_STATES: ScreenState[] = [
  {
    name: 'tags',
    isMainState: true,
    runSteps: page => openSettingsRow(page, 'Tags'),
    expectedText: 'To merge two tags',
  },
  ...createReadStates({
    name: 'tags',
    errorText: 'We couldn’t load your tags',
    openScreen: page => openSettingsRow(page, 'Tags'),
  }),
  {
    name: 'tags-empty',
    parameters: { pourCount: 0 },
    runSteps: page => openSettingsRow(page, 'Tags'),
    expectedText: 'No tags yet',
  },
  {
    name: 'tags-delete',
    runSteps: page => selectTagAction(page, 'Delete'),
    expectedText: 'Delete this tag?',
  },
  {
    name: 'tags-merge',
    async runSteps(page) {
      await selectTagAction(page, 'Rename');
      await enterText(page, 'Name', 'Cells');
      await pressButton(page, 'Save');
    },
    expectedText: 'Merge these tags?',
  },
  {
    name: 'tags-write-failed',
    parameters: { writeFailureMode: 'full' },
    async runSteps(page) {
      await selectTagAction(page, 'Rename');
      await enterText(page, 'Name', 'seaside');
      await pressButton(page, 'Save');
    },
    expectedText: 'storage is full',
  },
];
