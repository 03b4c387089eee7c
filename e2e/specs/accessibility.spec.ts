import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../preview';
import { expectScreenState, openScreenState } from '../screenState';
import { SCREEN_STATES } from '../screenStates';

// react-native-web removes the dialog role from a modal while another modal covers it.
const COVERED_MODAL = '[aria-modal]:not([role])';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious or critical axe violation`, async ({ page }) => {
    await openScreenState(page, state);

    const { violations } = await new AxeBuilder({ page }).exclude(COVERED_MODAL).analyze();
    // Fails if the state ended during the analysis.
    await expectScreenState(page, state);

    const severeViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
    expect(severeViolations).toEqual([]);
  });
}
