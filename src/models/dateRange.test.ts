import { setRangeEnd, setRangeStart, validateDateRange } from './dateRange';

const CURRENT_DATE = '2027-01-09';
const RANGE = { from: '2026-03-01', to: '2026-04-01' };

describe('validateDateRange', () => {
  it.each([
    ['a single day', '2026-05-01', '2026-05-01', null],
    ['366 calendar days that contain an extra daylight saving hour', '2025-11-01', '2026-11-02', null],
    ['367 days', '2025-11-01', '2026-11-03', 'tooLong'],
    ['an end before the start', '2026-05-02', '2026-05-01', 'reversed'],
  ])('classifies %s', (_description, from, to, expectedErrorCode) => {
    expect(validateDateRange({ from, to })).toBe(expectedErrorCode);
  });
});

describe('setRangeStart', () => {
  it('prefills the end with the current date for a recent start', () => {
    expect(setRangeStart(null, '2026-12-01', CURRENT_DATE)).toEqual({ from: '2026-12-01', to: CURRENT_DATE });
  });

  it('prefills the end with one year later for an older start', () => {
    expect(setRangeStart(null, '2025-06-01', CURRENT_DATE)).toEqual({ from: '2025-06-01', to: '2026-06-01' });
  });

  it('retains an existing end', () => {
    expect(setRangeStart(RANGE, '2024-01-01', CURRENT_DATE)).toEqual({ from: '2024-01-01', to: RANGE.to });
  });
});

describe('setRangeEnd', () => {
  it('prefills the start with one year earlier', () => {
    expect(setRangeEnd(null, '2026-06-01')).toEqual({ from: '2025-06-01', to: '2026-06-01' });
  });

  it('retains an existing start', () => {
    expect(setRangeEnd(RANGE, '2026-06-01')).toEqual({ from: RANGE.from, to: '2026-06-01' });
  });
});
