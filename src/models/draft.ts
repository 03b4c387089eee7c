import { dequal } from 'dequal';
import * as z from 'zod';
import type { DecimalSeparator } from '../utils/numberParsing';
import { dateSchema } from './fields';
import { pourContentSchema, type PourContent } from './pour';
import { createSurfaceInput, surfaceInputSchema } from './surfaceInput';

export const WIZARD_STEPS = ['photos', 'basics', 'technique', 'recipe', 'surface', 'notes'] as const;

/** PourContent while it is being edited: text is as typed, and required values may be missing. */
const pourDraftSchema = pourContentSchema.extend({
  title: z.string(),
  rating: pourContentSchema.shape.rating.nullable(),
  techniqueId: pourContentSchema.shape.techniqueId.nullable(),
  surface: surfaceInputSchema,
  notes: z.string(),
  /** The text in the tag field that has not been confirmed. */
  tagText: z.string(),
});

export const draftSessionSchema = z.object({
  mode: z.enum(['create', 'edit', 'repeat']),
  step: z.enum(WIZARD_STEPS),
  draft: pourDraftSchema,
  initialDraft: pourDraftSchema,
  /** The sale date of the edited pour, which its pour date may not exceed. */
  soldOn: dateSchema.nullable(),
});

/** The values that a repeat takes from an earlier pour. */
export const repeatValuesSchema = pourContentSchema.pick({
  attemptGroupId: true,
  title: true,
  techniqueId: true,
  recipe: true,
  surface: true,
  tags: true,
});

export type WizardStep = (typeof WIZARD_STEPS)[number];
export type PourDraft = z.infer<typeof pourDraftSchema>;
export type DraftSession = z.infer<typeof draftSessionSchema>;
export type RepeatValues = z.infer<typeof repeatValuesSchema>;

type DraftValues = Partial<PourContent> & Pick<PourContent, 'id' | 'pourDate' | 'surface'>;

export function createDraft(values: DraftValues, decimalSeparator: DecimalSeparator): PourDraft {
  return {
    id: values.id,
    attemptGroupId: values.attemptGroupId ?? values.id,
    title: values.title ?? '',
    pourDate: values.pourDate,
    rating: values.rating ?? null,
    techniqueId: values.techniqueId ?? null,
    photos: values.photos ?? [],
    recipe: values.recipe ?? { lines: [], mixes: [] },
    surface: createSurfaceInput(values.surface, decimalSeparator),
    notes: values.notes ?? '',
    tags: values.tags ?? [],
    tagText: '',
  };
}

export function getDraftFileNames(session: DraftSession | null): string[] {
  return session?.draft.photos.map(photo => photo.fileName) ?? [];
}

/** Returns null before the first step and after the last. */
export function getAdjacentStep(step: WizardStep, offset: -1 | 1): WizardStep | null {
  return WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + offset] ?? null;
}

export function isStepAfter(step: WizardStep, otherStep: WizardStep): boolean {
  return WIZARD_STEPS.indexOf(step) > WIZARD_STEPS.indexOf(otherStep);
}

/** A repeat always has unsaved changes, because its scaled recipe is not stored. */
export function hasUnsavedChanges({ mode, draft, initialDraft }: DraftSession): boolean {
  return mode === 'repeat' || !dequal(draft, initialDraft);
}

/** Clears a technique that is not in `techniqueIds`, and returns from a later step to the Technique step. */
export function clearMissingTechnique(session: DraftSession, techniqueIds: string[]): DraftSession {
  const { draft, step } = session;
  if (draft.techniqueId === null || techniqueIds.includes(draft.techniqueId)) return session;
  return {
    ...session,
    step: isStepAfter(step, 'technique') ? 'technique' : step,
    draft: { ...draft, techniqueId: null },
  };
}
