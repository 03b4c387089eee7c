import * as z from 'zod';
import { isEquivalentText, normalizeText } from '../utils/textNormalization';
import { createTextSchema, idSchema, TEXT_RULES } from './fields';
import { paintSchema } from './paint';

export const MAX_LINE_COUNT = 100;
export const MAX_AMOUNT = 100_000;
export const MIN_MIX_LINE_COUNT = 2;

export const AMOUNT_UNITS = ['g', 'ml', 'oz', 'parts', 'drops', 'tsp', 'tbsp', 'cup'] as const;
export const NON_PAINT_KINDS = ['medium', 'additive', 'water'] as const;

const amountSchema = z.number().positive().max(MAX_AMOUNT);

const baseLineSchema = z.object({
  id: idSchema,
  amountUnit: z.enum(AMOUNT_UNITS),
  /** Display only. No calculation reads it. */
  ratioParts: amountSchema.nullable(),
  notes: createTextSchema(TEXT_RULES.lineNotes),
  mixId: idSchema.nullable(),
});

const paintLineSchema = baseLineSchema.extend({
  kind: z.literal('paint'),
  paint: paintSchema,
  amount: amountSchema,
});

const nonPaintLineSchema = baseLineSchema.extend({
  kind: z.enum(NON_PAINT_KINDS),
  /** An empty label is displayed as the name of `kind`. */
  label: createTextSchema(TEXT_RULES.lineLabel),
  /** Null means "As needed". */
  amount: amountSchema.nullable(),
  /** True if the line applies to each cup. Always false when `mixId` is set. */
  isPerCup: z.boolean(),
});

const mixSchema = z.object({ id: idSchema, name: createTextSchema(TEXT_RULES.mixName) });

export const recipeSchema = z.object({
  /** In pouring order. The lines of one mix are adjacent. */
  lines: z.array(z.discriminatedUnion('kind', [paintLineSchema, nonPaintLineSchema])).max(MAX_LINE_COUNT),
  /** In the order of their first lines. */
  mixes: z.array(mixSchema),
});

export type AmountUnit = (typeof AMOUNT_UNITS)[number];
export type NonPaintKind = (typeof NON_PAINT_KINDS)[number];
export type PaintLine = z.infer<typeof paintLineSchema>;
export type NonPaintLine = z.infer<typeof nonPaintLineSchema>;
export type RecipeLine = PaintLine | NonPaintLine;
export type Mix = z.infer<typeof mixSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

/** The ids are those of the pour that contains the mix. */
export type SavedMix = { mix: Mix; lines: RecipeLine[] };

export function isPerCupLine(line: RecipeLine): boolean {
  return line.kind !== 'paint' && line.isPerCup;
}

/** An amount in parts is already a ratio, so it hides `ratioParts`. */
export function getVisibleRatio(line: RecipeLine): number | null {
  return line.amountUnit === 'parts' ? null : line.ratioParts;
}

/** Two lines with equal keys use the same paint, medium, additive or water. */
export function getProductKey(line: RecipeLine): string {
  return `${line.kind}\n${line.kind === 'paint' ? line.paint.id : normalizeText(line.label)}`;
}

export function getPaintLines(lines: RecipeLine[]): PaintLine[] {
  return lines.filter(line => line.kind === 'paint');
}

export function getMixLines(recipe: Recipe, mixId: string): RecipeLine[] {
  return recipe.lines.filter(line => line.mixId === mixId);
}

/** A house medium is a mix without paint. */
export function getHouseMediums(recipe: Recipe): Mix[] {
  return recipe.mixes.filter(mix => getPaintLines(getMixLines(recipe, mix.id)).length === 0);
}

/** A medium line refers to a house medium by using its name as the label. */
export function usesHouseMedium(line: RecipeLine, houseMedium: Mix): boolean {
  return (
    line.kind === 'medium' && line.mixId !== houseMedium.id && isEquivalentText(line.label, houseMedium.name)
  );
}

/** Returns the distinct paint swatches of `lines`, in order. */
export function getSwatchHexes(lines: RecipeLine[]): string[] {
  return [...new Set(getPaintLines(lines).flatMap(line => line.paint.swatchHex ?? []))];
}
