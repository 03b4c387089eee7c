import { WIZARD_STEPS, type WizardStep } from '../../src/models/draft';
import { enterText, pressButton, pressControl } from './renderApp';

/** From the Gallery, starts a new pour and completes the steps before `step`: "Blue Bloom", 4 stars, Dutch pour. */
export async function openWizardAtStep(step: WizardStep): Promise<void> {
  await pressButton('Log a pour');
  for (const completedStep of WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step))) {
    if (completedStep === 'basics') {
      await enterText('Title', 'Blue Bloom');
      await pressButton('4 stars');
    }
    if (completedStep === 'technique') await pressControl('radio', /^Dutch pour/);
    await pressButton('Next');
  }
}
