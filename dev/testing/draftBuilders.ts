import { createDraft, type DraftSession, type PourDraft } from '../../src/models/draft';
import { buildPour } from './builders';

/** Builds the session of a valid draft to which `changes` have been applied. */
export function buildDraftSession(
  changes: Partial<PourDraft> = {},
  overrides: Partial<DraftSession> = {},
): DraftSession {
  const initialDraft = createDraft(buildPour(), '.');
  const draft = { ...initialDraft, ...changes };
  return { mode: 'create', step: 'photos', draft, initialDraft, soldOn: null, ...overrides };
}
