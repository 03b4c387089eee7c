import * as z from 'zod';
import type { Surface } from './surface';
import { getSurfaceArea } from './surfaceArea';

export const MILLILITERS_PER_FLUID_OUNCE = 29.5735295625;

/** The unrounded volume of mixed paint that covers a surface. */
export const paintEstimateSchema = z.object({ amount: z.number().positive(), unit: z.enum(['flOz', 'ml']) });

export type PaintEstimate = z.infer<typeof paintEstimateSchema>;

/** `coverageRate` is in ml/cm². Returns fl oz for inches, ml for centimeters, and null if the area is unknown. */
export function estimatePaint(surface: Surface, coverageRate: number): PaintEstimate | null {
  const area = getSurfaceArea(surface);
  if (area === null) return null;
  const milliliters = area * coverageRate;
  return surface.unit === 'in'
    ? { amount: milliliters / MILLILITERS_PER_FLUID_OUNCE, unit: 'flOz' }
    : { amount: milliliters, unit: 'ml' };
}
