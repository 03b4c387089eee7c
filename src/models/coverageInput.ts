import { roundAboveZero } from '../utils/rounding';
import { MILLILITERS_PER_FLUID_OUNCE } from './paintEstimate';
import { CENTIMETERS_PER_INCH, type LengthUnit } from './surface';

// Users enter coverage as square inches per fluid ounce (`in`), or as milliliters per 100 cm² (`cm`).

export const MAX_COVERAGE_INPUT = 200;

/** The coverage rate, in ml/cm², of 1 fluid ounce per square inch. */
const FLUID_OUNCE_PER_SQUARE_INCH = MILLILITERS_PER_FLUID_OUNCE / CENTIMETERS_PER_INCH ** 2;

export function toCoverageInput(coverageRate: number, unit: LengthUnit): number {
  return roundAboveZero(unit === 'in' ? FLUID_OUNCE_PER_SQUARE_INCH / coverageRate : coverageRate * 100, 2);
}

export function toCoverageRate(coverageInput: number, unit: LengthUnit): number {
  return unit === 'in' ? FLUID_OUNCE_PER_SQUARE_INCH / coverageInput : coverageInput / 100;
}
