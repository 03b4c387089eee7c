import * as z from 'zod';
import { createTextSchema, idSchema, TEXT_RULES } from './fields';

export const MAX_GO_TO_COUNT = 8;

export const techniqueSchema = z.object({
  id: idSchema,
  name: createTextSchema(TEXT_RULES.techniqueName),
  isCurated: z.boolean(),
  /** Sort key in the Go-To row, or null if the technique is not a Go-To. */
  goToOrder: z.int().nonnegative().nullable(),
});

export type Technique = z.infer<typeof techniqueSchema>;

export type TechniqueSummary = Technique & {
  pourCount: number;
  /** The cover photo of the highest-rated pour with this technique. */
  coverFileName: string | null;
};

export function getGoToTechniques<Item extends Technique>(techniques: Item[]): Item[] {
  return techniques
    .filter(technique => technique.goToOrder !== null)
    .sort((first, second) => (first.goToOrder ?? 0) - (second.goToOrder ?? 0));
}
