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

export const PAINT_SORT_ORDERS = ['usage', 'name'] as const;

export type PaintSortOrder = (typeof PAINT_SORT_ORDERS)[number];
export type PaintQuery = { searchText: string; sortOrder: PaintSortOrder };

export const DEFAULT_PAINT_QUERY: PaintQuery = { searchText: '', sortOrder: 'usage' };

/** Two paints with equal keys are the same library paint. */
export function getPaintKey(paint: Pick<Paint, 'brand' | 'colorName'>): string {
  // normalizeText never returns a line feed, so the separator is unambiguous.
  return `${normalizeText(paint.colorName)}\n${normalizeText(paint.brand)}`;
}

export function countBrands(paints: Paint[]): number {
  return new Set(paints.map(paint => normalizeText(paint.brand))).size;
}
