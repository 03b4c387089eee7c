import * as z from 'zod';
import { isWebUrl } from '../utils/links';
import { normalizeText } from '../utils/textNormalization';
import { createTextSchema, idSchema, TEXT_RULES } from './fields';

export const paintSchema = z.object({
  id: idSchema,
  brand: createTextSchema(TEXT_RULES.brand),
  colorName: createTextSchema(TEXT_RULES.colorName),
  swatchHex: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .nullable(),
  purchaseUrl: createTextSchema(TEXT_RULES.purchaseUrl).refine(isWebUrl).nullable(),
});

export type Paint = z.infer<typeof paintSchema>;

/** `usageCount` is the number of distinct pours that use the paint. */
export type PaintSummary = Paint & { usageCount: number };

export type PaintSortOrder = 'usage' | 'name';

/** Two paints with equal keys are the same library paint. */
export function getPaintKey(paint: Pick<Paint, 'brand' | 'colorName'>): string {
  // normalizeText never returns a line feed, so the separator is unambiguous.
  return `${normalizeText(paint.colorName)}\n${normalizeText(paint.brand)}`;
}
