import { WIZARD_STEPS, type DraftSession, type WizardStep } from '../../src/models/draft';
import type { Logbook } from '../../src/models/logbook';
import type { MemoryServices } from '../createMemoryServices';
import { createTestServices } from './createTestServices';
import { enterText, launchApp, pressButton, pressControl } from './renderApp';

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

/** Launches the app with `session` as its recovery copy, and continues that draft. */
export async function resumeWizard(
  session: DraftSession,
  records?: Partial<Logbook>,
): Promise<MemoryServices> {
  const services = await createTestServices(records);
  await services.keyValueStorage.setItem('draft', JSON.stringify(session));
  await launchApp(services);
  await pressButton('Continue');
  return services;
}
