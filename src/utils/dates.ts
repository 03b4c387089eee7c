import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date string is a local calendar day in the form YYYY-MM-DD, so string order is date order.

export function toDateString(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of the local day `dateString`. */
export function parseDateString(dateString: string): Date {
  return parseISO(dateString);
}

export function addCalendarDays(dateString: string, dayCount: number): string {
  return toDateString(addDays(parseDateString(dateString), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseDateString(endDate), parseDateString(startDate));
}
