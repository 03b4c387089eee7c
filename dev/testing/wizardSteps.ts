import { fireEvent, screen } from '@testing-library/react-native';
import { WIZARD_STEPS, type DraftSession, type WizardStep } from '../../src/models/draft';
import type { Logbook } from '../../src/models/logbook';
import { IS_WIZARD_PAGE_SHEET } from '../../src/navigation/routes';
import type { MemoryServices } from '../createMemoryServices';
import { createTestServices } from './createTestServices';
import { enterText, flushUpdates, launchApp, pressButton, pressControl, swipeDown } from './renderApp';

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
  // Only a draft that differs from its initial values is recovered.
  const initialDraft = { ...session.initialDraft, title: 'Initial title' };
  await services.keyValueStorage.setItem('draft', JSON.stringify({ ...session, initialDraft }));
  await launchApp(services);
  await pressButton('Continue');
  return services;
}

/** A page sheet reports the system's swipe only if the wizard has asked to prevent its dismissal. */
export async function swipeWizardDown(): Promise<void> {
  if (!IS_WIZARD_PAGE_SHEET) return swipeDown('wizard-swipe');
  const nativeScreen = screen.UNSAFE_getAllByType('RNSModalScreen').at(-1);
  const eventName = nativeScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(nativeScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}
