import type { DecimalSeparator } from '../utils/numberParsing';
import { collapseWhitespace } from '../utils/textNormalization';
import { WIZARD_STEPS, type DraftSession, type PourDraft, type WizardStep } from './draft';
import { confirmTagText, validateTagText, type TagErrorCode } from './draftTags';
import { TEXT_RULES, validateText, type TextErrorCode } from './fields';
import { pourContentSchema, type PourContent } from './pour';
import { parseSurfaceInput } from './surfaceInput';

/** The error code of each field, or null where the field is valid. */
export type DraftErrors = {
  title: TextErrorCode | null;
  pourDate: 'future' | 'afterSale' | null;
  rating: 'required' | null;
  techniqueId: 'required' | null;
  surface: 'invalid' | null;
  notes: TextErrorCode | null;
  tagText: TagErrorCode | null;
};

const STEP_FIELDS: Record<WizardStep, (keyof DraftErrors)[]> = {
  photos: [],
  basics: ['title', 'pourDate', 'rating'],
  technique: ['techniqueId'],
  recipe: [],
  surface: ['surface'],
  notes: ['notes', 'tagText'],
};

function validatePourDate({ draft, initialDraft, soldOn }: DraftSession, currentDate: string) {
  // After a time zone change, a date that was valid when it was entered can be later than currentDate.
  if (draft.pourDate === initialDraft.pourDate) return null;
  if (draft.pourDate > currentDate) return 'future';
  return soldOn !== null && draft.pourDate > soldOn ? 'afterSale' : null;
}

export function validateDraft(
  session: DraftSession,
  currentDate: string,
  decimalSeparator: DecimalSeparator,
): DraftErrors {
  const { draft } = session;
  return {
    title: validateText(draft.title, TEXT_RULES.title),
    pourDate: validatePourDate(session, currentDate),
    rating: draft.rating === null ? 'required' : null,
    techniqueId: draft.techniqueId === null ? 'required' : null,
    surface: parseSurfaceInput(draft.surface, decimalSeparator) ? null : 'invalid',
    notes: validateText(draft.notes, TEXT_RULES.notes),
    tagText: validateTagText(draft),
  };
}

/** Returns the steps that have an error, in wizard order. */
export function getInvalidSteps(errors: DraftErrors): WizardStep[] {
  return WIZARD_STEPS.filter(step => STEP_FIELDS[step].some(field => errors[field] !== null));
}

/** Returns the values to store, including unconfirmed tag text. `draft` must have passed validateDraft. */
export function parseDraft(
  draft: PourDraft,
  decimalSeparator: DecimalSeparator,
  createId: () => string,
): PourContent {
  return pourContentSchema.parse({
    ...draft,
    title: collapseWhitespace(draft.title),
    surface: parseSurfaceInput(draft.surface, decimalSeparator),
    notes: draft.notes.trim(),
    // The database resolves a name to an existing tag, so no stored tags are required here.
    tags: confirmTagText(draft, [], createId).tags,
  });
}
