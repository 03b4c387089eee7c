import { buildSurface } from '../../dev/testing/builders';
import { listRepeatSurfaces } from './commonSizes';

describe('listRepeatSurfaces', () => {
  it('omits the size of the source', () => {
    const source = buildSurface({ width: 8, height: 10 });
    expect(listRepeatSurfaces(source)).not.toContainEqual(source);
  });

  it('retains the type, unit and depth', () => {
    const source = buildSurface({ type: 'panel', unit: 'cm', depth: 2 });
    expect(listRepeatSurfaces(source)).toContainEqual({ ...source, width: 30, height: 40 });
  });

  it('changes a square to a rectangle when the sides differ', () => {
    const source = buildSurface({ shape: 'square', width: 12, height: 12 });
    expect(listRepeatSurfaces(source)).toContainEqual({
      ...source,
      shape: 'rectangle',
      width: 16,
      height: 20,
    });
  });

  it('offers diameters for a circle', () => {
    const source = buildSurface({ shape: 'circle', width: null, height: null, diameter: 10 });
    expect(listRepeatSurfaces(source)).toContainEqual({ ...source, diameter: 16 });
  });
});
