import { CENTIMETERS_PER_INCH, type LengthUnit, type Surface, type SurfaceShape } from './surface';

export type FaceSize = { width: number; height: number };

const CENTIMETERS_PER_UNIT: Record<LengthUnit, number> = { in: CENTIMETERS_PER_INCH, cm: 1 };

/** Returns the bounding box of the face in centimeters, or null if a length is missing. */
export function getFaceSize(surface: Surface): FaceSize | null {
  const width = surface.shape === 'circle' ? surface.diameter : surface.width;
  const height = surface.shape === 'circle' ? surface.diameter : surface.height;
  if (width === null || height === null) return null;
  const centimetersPerUnit = CENTIMETERS_PER_UNIT[surface.unit];
  return { width: width * centimetersPerUnit, height: height * centimetersPerUnit };
}

/** Uses Ramanujan's first approximation, which is exact for a circle. */
function getEllipsePerimeter({ width, height }: FaceSize): number {
  return (Math.PI / 2) * (3 * (width + height) - Math.sqrt((3 * width + height) * (width + 3 * height)));
}

/** Returns the area of the face and sides in cm², or null without a size or for the shape `other`. */
export function getSurfaceArea(surface: Surface): number | null {
  const size = getFaceSize(surface);
  if (!size || surface.shape === 'other') return null;
  const depth = (surface.depth ?? 0) * CENTIMETERS_PER_UNIT[surface.unit];
  return surface.shape === 'circle' || surface.shape === 'oval'
    ? (Math.PI / 4) * size.width * size.height + getEllipsePerimeter(size) * depth
    : size.width * size.height + 2 * (size.width + size.height) * depth;
}

/** Returns the proportions in which to draw `shape` when its size is unknown. */
export function getNominalSize(shape: SurfaceShape): FaceSize {
  return { width: shape === 'rectangle' || shape === 'oval' ? 0.8 : 1, height: 1 };
}
