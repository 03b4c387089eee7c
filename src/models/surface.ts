import * as z from 'zod';
import { roundAboveZero } from '../utils/rounding';

export const SURFACE_TYPES = ['canvas', 'panel', 'tile', 'vinylRecord', 'other'] as const;
export const SURFACE_SHAPES = ['rectangle', 'square', 'circle', 'oval', 'other'] as const;
export const LENGTH_UNITS = ['in', 'cm'] as const;

export type SurfaceShape = (typeof SURFACE_SHAPES)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const CENTIMETERS_PER_INCH = 2.54;
export const MAX_LENGTH: Record<LengthUnit, number> = { in: 500, cm: 1270 };

const lengthSchema = z.number().positive().nullable();

/** Every length is optional and in `unit`. A circle uses `diameter`; other shapes use `width` and `height`. */
export const surfaceSchema = z
  .object({
    type: z.enum(SURFACE_TYPES),
    shape: z.enum(SURFACE_SHAPES),
    unit: z.enum(LENGTH_UNITS),
    width: lengthSchema,
    height: lengthSchema,
    diameter: lengthSchema,
    depth: lengthSchema,
  })
  .refine(({ width, height, diameter, depth, unit }) =>
    [width, height, diameter, depth].every(length => length === null || length <= MAX_LENGTH[unit]),
  );

export type Surface = z.infer<typeof surfaceSchema>;

export function createEmptySurface(unit: LengthUnit): Surface {
  return { type: 'canvas', shape: 'rectangle', unit, width: null, height: null, diameter: null, depth: null };
}

/** A converted length is rounded to 0.1, and never to 0. */
export function convertLength(length: number, sourceUnit: LengthUnit, targetUnit: LengthUnit): number {
  if (sourceUnit === targetUnit) return length;
  return roundAboveZero(
    sourceUnit === 'in' ? length * CENTIMETERS_PER_INCH : length / CENTIMETERS_PER_INCH,
    1,
  );
}
