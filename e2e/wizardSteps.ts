import type { Page } from '@playwright/test';
import { WIZARD_STEPS, type WizardStep } from '../src/models/draft';
import { enterText, expectText, pressButton, pressControl, selectFiles } from './preview';

const PHOTO_NAMES = ['blue-bloom', 'blue-bloom-center', 'blue-bloom-edge', 'glacier', 'reef'];

/** From the Photos step, completes the steps before `step`: "Blue Bloom", 4 stars, Dutch pour. */
export async function advanceToStep(page: Page, step: WizardStep): Promise<void> {
  for (const completedStep of WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step))) {
    if (completedStep === 'basics') {
      await enterText(page, 'Title', 'Blue Bloom');
      await pressButton(page, '4 stars');
    }
    if (completedStep === 'technique') await pressControl(page, 'radio', /^Dutch pour/);
    await pressButton(page, 'Next');
  }
}

/** From the Gallery, starts a new pour and advances to `step`. */
export async function openWizardAtStep(page: Page, step: WizardStep): Promise<void> {
  await pressButton(page, 'Log a pour');
  await advanceToStep(page, step);
}

/** On the Photos step, selects sample photos by their base names. */
export function selectSamplePhotos(page: Page, names: string[]): Promise<void> {
  return selectFiles(
    page,
    'Library',
    names.map(name => `dev/sampleData/photos/${name}.jpg`),
  );
}

/** From the Gallery, starts a new pour and imports `photoCount` sample photos. */
export async function openWizardWithPhotos(page: Page, photoCount: number): Promise<void> {
  await openWizardAtStep(page, 'photos');
  await selectSamplePhotos(page, PHOTO_NAMES.slice(0, photoCount));
  await expectText(page, `${photoCount}/5`);
}
