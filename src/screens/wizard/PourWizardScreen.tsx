export function PourWizardScreen() {
  return null;
}
