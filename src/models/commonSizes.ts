import type { LengthUnit, Surface, SurfaceShape } from './surface';

/** For a circle, the width is the diameter. */
type Size = { width: number; height: number };
type SizesByUnit = Record<LengthUnit, Size[]>;

function defineSize(width: number, height: number): Size {
  return { width, height };
}

function defineEqualSizes(widths: number[]): Size[] {
  return widths.map(width => defineSize(width, width));
}

const SHAPE_SIZES: Record<SurfaceShape, SizesByUnit> = {
  rectangle: {
    in: [
      defineSize(5, 7),
      defineSize(8, 10),
      defineSize(11, 14),
      defineSize(16, 20),
      defineSize(18, 24),
      defineSize(24, 36),
    ],
    cm: [
      defineSize(18, 24),
      defineSize(24, 30),
      defineSize(30, 40),
      defineSize(40, 50),
      defineSize(50, 70),
      defineSize(60, 80),
    ],
  },
  square: { in: defineEqualSizes([6, 8, 10, 12, 20, 24]), cm: defineEqualSizes([15, 20, 30, 40, 50, 60]) },
  circle: { in: defineEqualSizes([4, 8, 10, 12, 16, 20]), cm: defineEqualSizes([10, 20, 25, 30, 40, 50]) },
  oval: {
    in: [defineSize(5, 7), defineSize(8, 10), defineSize(11, 14), defineSize(16, 20)],
    cm: [defineSize(18, 24), defineSize(24, 30), defineSize(30, 40), defineSize(40, 50)],
  },
  other: { in: [], cm: [] },
};

const REPEAT_SIZES: SizesByUnit = {
  in: [defineSize(8, 10), defineSize(12, 12), defineSize(11, 14), defineSize(16, 20), defineSize(18, 24)],
  cm: [defineSize(24, 30), defineSize(30, 30), defineSize(30, 40), defineSize(40, 50), defineSize(50, 70)],
};

function resizeSurface(surface: Surface, { width, height }: Size): Surface {
  return surface.shape === 'circle'
    ? { ...surface, width: null, height: null, diameter: width }
    : { ...surface, width, height, diameter: null };
}

/** Compares the faces of two surfaces that have the same unit. */
export function hasSameSize(first: Surface, second: Surface): boolean {
  return first.width === second.width && first.height === second.height && first.diameter === second.diameter;
}

/** Returns `surface` at each size that is commonly sold in its shape and unit. */
export function listCommonSurfaces(surface: Surface): Surface[] {
  return SHAPE_SIZES[surface.shape][surface.unit].map(size => resizeSurface(surface, size));
}

/** Returns `source` at other common sizes. Circles and ovals retain their shape; the rest become rectangular. */
export function listRepeatSurfaces(source: Surface): Surface[] {
  const surfaces =
    source.shape === 'circle' || source.shape === 'oval'
      ? listCommonSurfaces(source)
      : REPEAT_SIZES[source.unit].map(size =>
          resizeSurface({ ...source, shape: size.width === size.height ? 'square' : 'rectangle' }, size),
        );
  return surfaces.filter(surface => !hasSameSize(surface, source));
}
