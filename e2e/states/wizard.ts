import type { Page } from '@playwright/test';
import { rejectReads } from '../faults';
import { openPour } from '../gallerySteps';
import { CURRENT_DATE, enterText, pressButton, pressControl, pressRow, selectDate } from '../preview';
import type { ScreenState } from '../screenState';
import { advanceToStep, openWizardAtStep, openWizardWithPhotos } from '../wizardSteps';

const UNSTARRED_TECHNIQUES = [
  'Flip cup',
  'Dirty pour',
  'Cloud pour',
  'Bottle bottom pour',
  'Balloon dip',
  'Funnel pour',
];
const LONGEST_TITLE = 'Midnight over the northern glacier lagoon, with copper lacing and a golden heart';

async function saveWithFailure(page: Page, step: 'recipe' | 'notes', failureMode: 'fail' | 'full') {
  await openWizardAtStep(page, step);
  await page.evaluate(mode => previewServices.faults.rejectWrites(mode), failureMode);
  await pressButton(page, /^Save/);
}

const BASICS_STATES: ScreenState[] = [
  {
    name: 'wizard-basics',
    isMainState: true,
    async runSteps(page) {
      await openWizardAtStep(page, 'technique');
      await pressButton(page, 'Back');
    },
    expectedText: 'Really good',
  },
  {
    name: 'wizard-basics-untouched',
    runSteps: page => openWizardAtStep(page, 'basics'),
    expectedText: 'Add a title and a rating',
  },
  {
    name: 'wizard-basics-date-picker',
    async runSteps(page) {
      await openWizardAtStep(page, 'basics');
      await pressRow(page, 'Pour date');
    },
    expectedText: 'Use this date',
  },
  {
    name: 'wizard-basics-invalid',
    async runSteps(page) {
      await openPour(page, 'Reef');
      await pressButton(page, 'Edit');
      await pressButton(page, 'Next');
      await enterText(page, 'Title', `${LONGEST_TITLE} II`);
      await selectDate(page, 'Pour date', CURRENT_DATE);
    },
    expectedText: 'This pour was sold on',
  },
];

const TECHNIQUE_STATES: ScreenState[] = [
  {
    name: 'wizard-technique',
    isMainState: true,
    async runSteps(page) {
      await openWizardAtStep(page, 'technique');
      await pressControl(page, 'radio', 'Bloom, Go-To');
      await page.getByRole('heading', { name: 'Technique' }).scrollIntoViewIfNeeded();
    },
    expectedText: 'All techniques',
  },
  {
    name: 'wizard-technique-first-pour',
    parameters: { pourCount: 0 },
    runSteps: page => openWizardAtStep(page, 'technique'),
    expectedText: 'Star your favorites',
  },
  {
    name: 'wizard-technique-load-failed',
    parameters: { pourCount: 0 },
    async runSteps(page) {
      await openWizardAtStep(page, 'photos');
      await rejectReads(page);
      await advanceToStep(page, 'technique');
    },
    expectedText: 'We couldn’t load your techniques',
  },
  {
    name: 'wizard-technique-new',
    async runSteps(page) {
      await openWizardAtStep(page, 'technique');
      await pressButton(page, 'New technique');
    },
    expectedText: 'Add technique',
  },
  {
    name: 'wizard-technique-ninth-go-to',
    async runSteps(page) {
      await openWizardAtStep(page, 'technique');
      for (const name of UNSTARRED_TECHNIQUES) await page.getByLabel(`Go-To: ${name}`).click();
    },
    expectedText: 'up to 8 Go-To',
  },
];

const NOTES_STATES: ScreenState[] = [
  {
    name: 'wizard-notes',
    isMainState: true,
    async runSteps(page) {
      await openWizardWithPhotos(page, 1);
      await advanceToStep(page, 'notes');
      await enterText(page, 'Notes', 'Thin pillow, two slow spins. The lacing opened up after a minute.');
      await enterText(page, 'Tags', 'ocean, met');
    },
    expectedText: 'metallic',
  },
  {
    name: 'wizard-notes-long-text',
    async runSteps(page) {
      await openWizardAtStep(page, 'notes');
      await pressButton(page, /^Edit Basics/);
      await enterText(page, 'Title', LONGEST_TITLE);
      for (let stepNumber = 2; stepNumber < 6; stepNumber += 1) await pressButton(page, 'Next');
      await enterText(page, 'Tags', 'ocean, gift, commission for the west lounge,');
      await enterText(page, 'Tags', LONGEST_TITLE.replace(',', ''));
    },
    expectedText: 'for each tag',
  },
];

const EXIT_STATES: ScreenState[] = [
  {
    name: 'wizard-save-failed',
    runSteps: page => saveWithFailure(page, 'recipe', 'fail'),
    expectedText: 'couldn’t be saved',
  },
  {
    name: 'wizard-storage-full',
    runSteps: page => saveWithFailure(page, 'notes', 'full'),
    expectedText: 'storage is full',
  },
  {
    name: 'wizard-discard',
    async runSteps(page) {
      await openWizardAtStep(page, 'basics');
      await enterText(page, 'Title', 'Blue Bloom');
      await pressButton(page, 'Close');
    },
    expectedText: 'Discard this pour?',
  },
  {
    name: 'wizard-recovery',
    async runSteps(page) {
      await openWizardAtStep(page, 'technique');
      await page.reload();
    },
    expectedText: 'Continue your pour?',
  },
];

export const WIZARD_STATES = [...BASICS_STATES, ...TECHNIQUE_STATES, ...NOTES_STATES, ...EXIT_STATES];
