import { addCalendarDays, countCalendarDays, toDateString } from './dates';

it('returns the local day for 21:00 in New York', () => {
  expect(toDateString(Date.parse('2027-01-09T21:00:00-05:00'))).toBe('2027-01-09');
});

it('counts calendar days across a daylight saving change', () => {
  expect(countCalendarDays('2025-11-01', '2026-11-02')).toBe(366);
});

it('adds calendar days across a daylight saving change', () => {
  expect(addCalendarDays('2026-10-31', 2)).toBe('2026-11-02');
});
