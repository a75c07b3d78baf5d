import { ageInMonths, ageInYears } from '@medq/core';
import { format, isValid, parseISO } from 'date-fns';

/** "Mar 21, 1954", from a calendar date or a timestamp. */
export function shownDate(date: string): string {
  const parsed = parseISO(date);
  return isValid(parsed) ? format(parsed, 'PP') : date;
}

export const countOf = (count: number, noun: string, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

export function shownAge(dob: string, now = new Date()): string {
  const months = ageInMonths(dob, now);
  if (months < 1) return 'Under 1 month';
  return months < 24 ? countOf(months, 'month') : countOf(ageInYears(dob, now), 'year');
}
