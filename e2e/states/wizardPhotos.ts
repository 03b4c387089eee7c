import { pressButton, selectFiles } from '../preview';
import type { ScreenState } from '../screenState';
import { openWizardAtStep, openWizardWithPhotos, selectSamplePhotos } from '../wizardSteps';

export const WIZARD_PHOTO_STATES: ScreenState[] = [
  {
    name: 'wizard-photos',
    isMainState: true,
    runSteps: page => openWizardWithPhotos(page, 3),
    expectedText: 'Hold and drag',
  },
  { name: 'wizard-photos-empty', runSteps: page => openWizardAtStep(page, 'photos'), expectedText: '0/5' },
  {
    name: 'wizard-photos-limit',
    async runSteps(page) {
      await openWizardWithPhotos(page, 5);
      await pressButton(page, 'Photo 4');
    },
    expectedText: 'Make cover',
  },
  {
    name: 'wizard-photos-importing',
    async runSteps(page) {
      await openWizardWithPhotos(page, 1);
      await page.evaluate(() => void previewServices.faults.suspendWrites('file'));
      await selectSamplePhotos(page, ['glacier', 'reef']);
    },
    expectedText: 'Adding 2 photos…',
  },
  {
    name: 'wizard-photos-import-failed',
    async runSteps(page) {
      await openWizardWithPhotos(page, 2);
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
      await openWizardWithPhotos(page, 2);
      await pressButton(page, 'Remove photo 2');
    },
    expectedText: 'Remove this photo?',
  },
];
