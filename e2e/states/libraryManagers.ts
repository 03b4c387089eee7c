import type { Page } from '@playwright/test';
import { enterText, expectText, pressButton, pressControl } from '../preview';
import type { ScreenState } from '../screenState';
import { createReadStates } from './libraryReadStates';

async function openManager(page: Page, name: 'Techniques' | 'Tags'): Promise<void> {
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

async function selectTagAction(page: Page, actionName: string): Promise<void> {
  await openManager(page, 'Tags');
  await pressButton(page, /^ocean/);
  await pressButton(page, actionName);
}

export const TECHNIQUE_STATES: ScreenState[] = [
  {
    name: 'library-techniques',
    isMainState: true,
    runSteps: page => openManager(page, 'Techniques'),
    expectedText: '3 of 8',
  },
  ...createReadStates('Techniques', page => openManager(page, 'Techniques')),
  {
    name: 'library-techniques-no-go-to',
    parameters: { pourCount: 0 },
    runSteps: page => openManager(page, 'Techniques'),
    expectedText: '0 of 8',
  },
  {
    name: 'library-techniques-menu',
    async runSteps(page) {
      await openManager(page, 'Techniques');
      await pressButton(page, /^Dutch pour/);
    },
    expectedText: 'Move down',
  },
  {
    name: 'library-techniques-ninth-go-to',
    async runSteps(page) {
      await openManager(page, 'Techniques');
      for (let goToCount = 3; goToCount <= 8; goToCount += 1) {
        await expectText(page, `${goToCount} of 8`);
        await page.getByRole('checkbox', { checked: false }).first().click();
      }
    },
    expectedText: 'Unstar one first',
  },
  {
    name: 'library-techniques-reassign',
    async runSteps(page) {
      await openManager(page, 'Techniques');
      await pressButton(page, /^Wandering ring/);
      await pressButton(page, 'Delete');
      await pressControl(page, 'radio', /^Bloom/);
    },
    expectedText: 'Move 1 pour to…',
  },
];

export const TAG_STATES: ScreenState[] = [
  {
    name: 'library-tags',
    isMainState: true,
    runSteps: page => openManager(page, 'Tags'),
    expectedText: 'To merge two tags',
  },
  ...createReadStates('Tags', page => openManager(page, 'Tags')),
  {
    name: 'library-tags-empty',
    parameters: { pourCount: 0 },
    runSteps: page => openManager(page, 'Tags'),
    expectedText: 'No tags yet',
  },
  {
    name: 'library-tags-delete',
    runSteps: page => selectTagAction(page, 'Delete'),
    expectedText: 'Delete this tag?',
  },
  {
    name: 'library-tags-merge',
    async runSteps(page) {
      await selectTagAction(page, 'Rename');
      await enterText(page, 'Name', 'Cells');
      await pressButton(page, 'Save');
    },
    expectedText: 'Merge these tags?',
  },
  {
    name: 'library-tags-write-failed',
    parameters: { writeFailureMode: 'full' },
    async runSteps(page) {
      await selectTagAction(page, 'Rename');
      await enterText(page, 'Name', 'seaside');
      await pressButton(page, 'Save');
    },
    expectedText: 'storage is full',
  },
];
