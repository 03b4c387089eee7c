import * as z from 'zod';
import {
  formatNumberInput,
  parseOptionalQuantity,
  parseQuantity,
  type DecimalSeparator,
} from '../utils/numberParsing';
import {
  convertLength,
  createEmptySurface,
  LENGTH_UNITS,
  MAX_LENGTH,
  SURFACE_SHAPES,
  SURFACE_TYPES,
  type Surface,
  type SurfaceShape,
} from './surface';

/** The text last typed, in the unit selected at that time. Conversions start from it, so they never drift. */
const lengthInputSchema = z.object({ text: z.string(), unit: z.enum(LENGTH_UNITS) });

export const surfaceInputSchema = z.object({
  type: z.enum(SURFACE_TYPES),
  shape: z.enum(SURFACE_SHAPES),
  unit: z.enum(LENGTH_UNITS),
  width: lengthInputSchema,
  height: lengthInputSchema,
  diameter: lengthInputSchema,
  depth: lengthInputSchema,
});

export type SurfaceInput = z.infer<typeof surfaceInputSchema>;
export type Dimension = 'width' | 'height' | 'diameter' | 'depth';

export function getShapeDimensions(shape: SurfaceShape): Dimension[] {
  return shape === 'circle' ? ['diameter', 'depth'] : ['width', 'height', 'depth'];
}

export function createSurfaceInput(surface: Surface, decimalSeparator: DecimalSeparator): SurfaceInput {
  const createLengthInput = (dimension: Dimension) => ({
    text: formatNumberInput(surface[dimension], decimalSeparator),
    unit: surface.unit,
  });
  return {
    ...surface,
    width: createLengthInput('width'),
    height: createLengthInput('height'),
    diameter: createLengthInput('diameter'),
    depth: createLengthInput('depth'),
  };
}

/** Returns the field text of `dimension` in the selected unit. Invalid text is returned unchanged. */
export function getLengthText(
  input: SurfaceInput,
  dimension: Dimension,
  decimalSeparator: DecimalSeparator,
): string {
  const { text, unit } = input[dimension];
  const result = parseQuantity(text, decimalSeparator, MAX_LENGTH[unit]);
  if (unit === input.unit || !result.isValid) return text;
  return formatNumberInput(convertLength(result.value, unit, input.unit), decimalSeparator);
}

/** Sets both sides of a square together. */
export function setLengthText(input: SurfaceInput, dimension: Dimension, text: string): SurfaceInput {
  const length = { text, unit: input.unit };
  const isSquareSide = input.shape === 'square' && dimension !== 'depth';
  return isSquareSide ? { ...input, width: length, height: length } : { ...input, [dimension]: length };
}

export function setShape(input: SurfaceInput, shape: SurfaceShape): SurfaceInput {
  if (shape !== 'square') return { ...input, shape };
  const side = input.width.text === '' ? input.height : input.width;
  return { ...input, shape, width: side, height: side };
}

/** A blank length is valid and has the value null. */
export function parseLength(input: SurfaceInput, dimension: Dimension, decimalSeparator: DecimalSeparator) {
  const text = getLengthText(input, dimension, decimalSeparator);
  return parseOptionalQuantity(text, decimalSeparator, MAX_LENGTH[input.unit]);
}

/** Lengths that are invalid, or that the shape hides, become null. */
export function parsePartialSurface(input: SurfaceInput, decimalSeparator: DecimalSeparator): Surface {
  const surface = { ...createEmptySurface(input.unit), type: input.type, shape: input.shape };
  for (const dimension of getShapeDimensions(input.shape)) {
    const result = parseLength(input, dimension, decimalSeparator);
    if (result.isValid) surface[dimension] = result.value;
  }
  return surface;
}

/** Returns null if a visible length is invalid. Lengths that the shape hides become null. */
export function parseSurfaceInput(input: SurfaceInput, decimalSeparator: DecimalSeparator): Surface | null {
  const isValid = getShapeDimensions(input.shape).every(
    dimension => parseLength(input, dimension, decimalSeparator).isValid,
  );
  return isValid ? parsePartialSurface(input, decimalSeparator) : null;
}
