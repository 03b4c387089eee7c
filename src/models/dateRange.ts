import { addCalendarDays, countCalendarDays } from '../utils/dates';
import type { DateRange } from './galleryQuery';

const MAX_RANGE_DAY_COUNT = 366;
const PREFILLED_RANGE_DAY_COUNT = 365;

export function validateDateRange({ from, to }: DateRange): 'reversed' | 'tooLong' | null {
  if (to < from) return 'reversed';
  return countCalendarDays(from, to) > MAX_RANGE_DAY_COUNT ? 'tooLong' : null;
}

/** If `range` is null, the end is prefilled with the earlier of one year after `from` and `currentDate`. */
export function setRangeStart(range: DateRange | null, from: string, currentDate: string): DateRange {
  if (range) return { ...range, from };
  const nextYearDate = addCalendarDays(from, PREFILLED_RANGE_DAY_COUNT);
  return { from, to: nextYearDate < currentDate ? nextYearDate : currentDate };
}

/** If `range` is null, the start is prefilled with one year before `to`. */
export function setRangeEnd(range: DateRange | null, to: string): DateRange {
  return { from: range?.from ?? addCalendarDays(to, -PREFILLED_RANGE_DAY_COUNT), to };
}
