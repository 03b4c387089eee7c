import { CURATED_TECHNIQUES } from '../../src/models/curatedTechniques';
import type { Technique } from '../../src/models/technique';

export const CUSTOM_TECHNIQUE: Technique = {
  id: 'wandering-ring',
  name: 'Wandering ring',
  isCurated: false,
  goToOrder: null,
};

export function createCuratedTechniques(goToIds: string[]): Technique[] {
  return CURATED_TECHNIQUES.map(({ id, name }) => ({
    id,
    name,
    isCurated: true,
    goToOrder: goToIds.includes(id) ? goToIds.indexOf(id) : null,
  }));
}

export function createSampleTechniques(): Technique[] {
  return [...createCuratedTechniques(['bloom', 'dutch-pour', 'swipe']), CUSTOM_TECHNIQUE];
}
