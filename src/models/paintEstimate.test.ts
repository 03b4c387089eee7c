import { buildSurface } from '../../dev/testing/builders';
import { estimatePaint } from './paintEstimate';
import { DEFAULT_COVERAGE_RATE } from './settings';

it.each([
  ['8 × 10 in', 3.2, { width: 8, height: 10 }],
  ['12 × 12 in', 5.76, { shape: 'square', width: 12, height: 12 }],
  ['a 12 in circle', 4.52, { shape: 'circle', diameter: 12 }],
  ['a 12 in circle with 1 in sides', 6.03, { shape: 'circle', diameter: 12, depth: 1 }],
  ['an 8 × 10 in oval with 1 in sides', 3.65, { shape: 'oval', width: 8, height: 10, depth: 1 }],
  ['16 × 20 in with 0.75 in sides', 14.96, { width: 16, height: 20, depth: 0.75 }],
])('estimates %s at %d fl oz', (_name, amount, surface) => {
  expect(estimatePaint(buildSurface(surface), DEFAULT_COVERAGE_RATE)).toEqual({
    amount: expect.closeTo(amount, 2),
    unit: 'flOz',
  });
});

it('estimates 0.1834 ml for each square centimeter', () => {
  expect(estimatePaint(buildSurface({ width: 1, height: 1, unit: 'cm' }), DEFAULT_COVERAGE_RATE)).toEqual({
    amount: expect.closeTo(0.1834, 4),
    unit: 'ml',
  });
});

it('uses the given coverage rate', () => {
  expect(estimatePaint(buildSurface({ width: 10, height: 10, unit: 'cm' }), 0.25).amount).toBe(25);
});

it.each([{ height: null }, { shape: 'other' }])('returns null for %j', surface => {
  expect(estimatePaint(buildSurface(surface), DEFAULT_COVERAGE_RATE)).toBeNull();
});
