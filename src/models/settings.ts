import * as z from 'zod';
import { MILLILITERS_PER_FLUID_OUNCE } from './paintEstimate';
import { currencyCodeSchema } from './sale';
import { CENTIMETERS_PER_INCH, LENGTH_UNITS } from './surface';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** 1 US fl oz per 25 sq in, in ml/cm². */
export const DEFAULT_COVERAGE_RATE = MILLILITERS_PER_FLUID_OUNCE / (25 * CENTIMETERS_PER_INCH ** 2);

export const settingsSchema = z.object({
  defaultUnit: z.enum(LENGTH_UNITS),
  defaultCurrency: currencyCodeSchema,
  appearance: z.enum(APPEARANCES),
  /** Milliliters of mixed paint per square centimeter of surface. */
  coverageRate: z.number().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;
