import { buildSurface } from '../../dev/testing/builders';
import {
  createSurfaceInput,
  getLengthText,
  parseSurfaceInput,
  setLengthText,
  setShape,
} from './surfaceInput';

const buildInput = overrides => createSurfaceInput(buildSurface(overrides), '.');

describe('switching units', () => {
  it('converts 12 × 12 in to 30.5 × 30.5 cm', () => {
    const input = { ...buildInput({ width: 12, height: 12 }), unit: 'cm' };
    expect(parseSurfaceInput(input, '.')).toMatchObject({ width: 30.5, height: 30.5, unit: 'cm' });
  });

  it('rounds a converted length to 0.1', () => {
    expect(getLengthText({ ...buildInput({ width: 40, unit: 'cm' }), unit: 'in' }, 'width', '.')).toBe(
      '15.7',
    );
  });

  it('converts from the value last typed', () => {
    const centimeterInput = setLengthText({ ...buildInput({ width: 12 }), unit: 'cm' }, 'width', '40');
    const inchInput = setLengthText({ ...centimeterInput, unit: 'in' }, 'height', '20');
    expect(parseSurfaceInput({ ...inchInput, unit: 'cm' }, '.')).toMatchObject({ width: 40, height: 50.8 });
  });

  it('never converts to 0', () => {
    const input = { ...buildInput({ depth: 0.1, unit: 'cm' }), unit: 'in' };
    expect(getLengthText(input, 'depth', '.')).toBe('0.1');
  });

  it('uses the decimal separator of the locale', () => {
    expect(getLengthText({ ...buildInput({ width: 12 }), unit: 'cm' }, 'width', ',')).toBe('30,5');
  });

  it('retains invalid text', () => {
    const input = { ...setLengthText(buildInput(), 'width', '3-4'), unit: 'cm' };
    expect(getLengthText(input, 'width', '.')).toBe('3-4');
  });
});

describe('a square', () => {
  it('sets both sides from either field', () => {
    const input = setLengthText(setShape(buildInput(), 'square'), 'height', '14');
    expect(parseSurfaceInput(input, '.')).toMatchObject({ width: 14, height: 14 });
  });

  it('takes its side from the width of the previous shape', () => {
    const input = setShape(buildInput({ width: 8, height: 10 }), 'square');
    expect(parseSurfaceInput(input, '.')).toMatchObject({ width: 8, height: 8 });
  });

  it('has an independent depth', () => {
    const input = setLengthText(setShape(buildInput({ width: 8 }), 'square'), 'depth', '1.5');
    expect(parseSurfaceInput(input, '.')).toMatchObject({ width: 8, depth: 1.5 });
  });
});

describe('parseSurfaceInput', () => {
  it.each(['2,5', '2.5', ' 2.5 ', '2 1/2', '2½'])('parses "%s" as 2.5 in every locale', text => {
    const input = setLengthText(buildInput(), 'width', text);
    expect([parseSurfaceInput(input, '.').width, parseSurfaceInput(input, ',').width]).toEqual([2.5, 2.5]);
  });

  it.each(['0', '-1', '1/0', '3-4', '2 in', '1e9'])('rejects "%s"', text => {
    expect(parseSurfaceInput(setLengthText(buildInput(), 'width', text), '.')).toBeNull();
  });

  it.each([
    [500, 'in'],
    [1270, 'cm'],
  ])('limits a length to %d %s', (width, unit) => {
    expect(parseSurfaceInput(buildInput({ width, unit }), '.').width).toBe(width);
    expect(parseSurfaceInput(buildInput({ width: width + 0.1, unit }), '.')).toBeNull();
  });

  it('accepts a blank length', () => {
    expect(parseSurfaceInput(setLengthText(buildInput(), 'width', ' '), '.').width).toBeNull();
  });

  it('clears lengths that the shape hides, even invalid ones', () => {
    const input = setShape(setLengthText(buildInput({ diameter: 12 }), 'width', 'wide'), 'circle');
    expect(parseSurfaceInput(input, '.')).toMatchObject({ width: null, height: null, diameter: 12 });
  });
});
