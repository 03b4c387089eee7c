import * as z from 'zod';
import { repeatValuesSchema } from './draft';
import type { Ingredient } from './ingredients';
import { paintEstimateSchema } from './paintEstimate';

export const mixingSessionSchema = z.object({
  /** The repeat to log, with its recipe already scaled. */
  values: repeatValuesSchema,
  estimate: paintEstimateSchema.nullable(),
  stepIndex: z.int().nonnegative(),
  checkedKeys: z.array(z.string()),
});

export type MixingSession = z.infer<typeof mixingSessionSchema>;

/** Includes `stepIndex`, because a per-cup line is in several steps. */
export function getCheckKey(stepIndex: number, ingredient: Ingredient): string {
  return `${stepIndex}:${ingredient.line.id}`;
}

export function hasMixingProgress(session: MixingSession): boolean {
  return session.stepIndex > 0 || session.checkedKeys.length > 0;
}
