import type { Pour } from '../../src/models/pour';
import type { MemoryServices } from '../createMemoryServices';
import { buildPaint, buildPour, buildPourWithPaints } from './builders';
import { pressButton, renderApp } from './renderApp';

/** Launches the app with the pours "Reef" and "Peony", and opens Reef, to which `overrides` apply. */
export async function openDetail(overrides: Partial<Pour> = {}): Promise<MemoryServices> {
  const pour = buildPourWithPaints([buildPaint({ colorName: 'Cobalt Teal' })], {
    id: 'reef',
    title: 'Reef',
    rating: 4,
    ...overrides,
  });
  const services = await renderApp({ pours: [pour, buildPour({ title: 'Peony', techniqueId: 'bloom' })] });
  await pressButton(/^Reef/);
  return services;
}
