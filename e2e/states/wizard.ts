import type { Page } from '@playwright/test';
import { enterText, expectText, pressButton, pressControl, selectDate, selectFiles } from '../preview';
import type { ScreenState } from '../screenState';
import { advanceToStep, openWizardAtStep, selectSamplePhotos } from '../wizardSteps';

const PHOTO_NAMES = ['blue-bloom', 'blue-bloom-center', 'blue-bloom-edge', 'glacier', 'reef'];
const UNSTARRED_TECHNIQUES = [
  'Flip cup',
  'Dirty pour',
  'Cloud pour',
  'Bottle bottom pour',
  'Balloon dip',
  'Funnel pour',
];
const LONGEST_TITLE = 'Midnight over the northern glacier lagoon, with copper lacing and a golden heart';

async function openWithPhotos(page: Page, photoCount: number) {
  await openWizardAtStep(page, 'photos');
  await selectSamplePhotos(page, PHOTO_NAMES.slice(0, photoCount));
  await expectText(page, `${photoCount}/5`);
}

async function saveWithFailure(page: Page, step: 'recipe' | 'notes', failureMode: 'fail' | 'full') {
  await openWizardAtStep(page, step);
  await page.evaluate(mode => previewServices.faults.rejectWrites(mode), failureMode);
  await pressButton(page, /^Save/);
}

const PHOTO_STATES: ScreenState[] = [
  {
    name: 'wizard-photos',
    isMainState: true,
    runSteps: page => openWithPhotos(page, 3),
    expectedText: 'Hold and drag',
  },
  { name: 'wizard-photos-empty', runSteps: page => openWizardAtStep(page, 'photos'), expectedText: '0/5' },
  {
    name: 'wizard-photos-limit',
    async runSteps(page) {
      await openWithPhotos(page, 5);
      await pressButton(page, 'Photo 4');
    },
    expectedText: 'Make cover',
  },
  {
    name: 'wizard-photos-importing',
    async runSteps(page) {
      await openWithPhotos(page, 1);
      await page.evaluate(() => void previewServices.faults.suspendWrites('file'));
      await selectSamplePhotos(page, ['glacier', 'reef']);
    },
    expectedText: 'Adding 2 photos…',
  },
  {
    name: 'wizard-photos-import-failed',
    async runSteps(page) {
      await openWithPhotos(page, 2);
      await selectFiles(page, 'Library', {
        name: 'invalid.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('text'),
      });
    },
    expectedText: '1 photo couldn’t be added',
  },
  {
    name: 'wizard-photos-permission-denied',
    parameters: { photoPermission: 'denied' },
    async runSteps(page) {
      await openWizardAtStep(page, 'photos');
      await pressButton(page, 'Camera');
    },
    expectedText: 'Open settings',
  },
  {
    name: 'wizard-photos-remove',
    async runSteps(page) {
      await openWithPhotos(page, 2);
      await pressButton(page, 'Remove photo 2');
    },
    expectedText: 'Remove this photo?',
  },
];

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
    name: 'wizard-basics-invalid',
    async runSteps(page) {
      await pressButton(page, /^Reef,.*Sold$/);
      await pressButton(page, 'Edit');
      await pressButton(page, 'Next');
      await enterText(page, 'Title', `${LONGEST_TITLE} II`);
      // The en-CA locale formats dates as YYYY-MM-DD.
      await selectDate(page, 'Pour date', await page.evaluate(() => new Date().toLocaleDateString('en-CA')));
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
      await page.evaluate(() => previewServices.faults.rejectReads());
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
      await openWithPhotos(page, 1);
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

export const WIZARD_STATES = [
  ...PHOTO_STATES,
  ...BASICS_STATES,
  ...TECHNIQUE_STATES,
  ...NOTES_STATES,
  ...EXIT_STATES,
];
