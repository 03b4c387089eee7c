import { buildDraftSession } from '../../dev/testing/draftBuilders';
import { clearMissingTechnique, hasUnsavedChanges } from './draft';

describe('hasUnsavedChanges', () => {
  it('returns false for values that equal the initial ones', () => {
    expect(hasUnsavedChanges(buildDraftSession({ photos: [] }, { step: 'notes' }))).toBe(false);
  });

  it('returns true for unconfirmed tag text', () => {
    expect(hasUnsavedChanges(buildDraftSession({ tagText: 'ocean' }))).toBe(true);
  });

  it('returns true for an untouched repeat', () => {
    expect(hasUnsavedChanges(buildDraftSession({}, { mode: 'repeat' }))).toBe(true);
  });
});

describe('clearMissingTechnique', () => {
  it('retains a technique that exists', () => {
    const session = buildDraftSession({ techniqueId: 'bloom' }, { step: 'notes' });
    expect(clearMissingTechnique(session, ['bloom'])).toEqual(session);
  });

  it.each([
    ['notes', 'technique'],
    ['basics', 'basics'],
  ])('clears a missing technique on step %s and continues at %s', (step, expectedStep) => {
    const session = buildDraftSession({ techniqueId: 'deleted' }, { step });
    expect(clearMissingTechnique(session, ['bloom'])).toMatchObject({
      step: expectedStep,
      draft: { techniqueId: null },
    });
  });
});
