import { differenceInMinutes, format, isSameDay, isSameYear, parseISO } from 'date-fns';

/** "Today, 3:40 PM" or "Mar 21, 3:40 PM", in the device's time zone. */
export function shownTime(timestamp: string, now = new Date()): string {
  const time = parseISO(timestamp);
  if (isSameDay(time, now)) return format(time, "'Today,' p");
  return format(time, isSameYear(time, now) ? 'MMM d, p' : 'PP, p');
}

/** The distance between two times in either direction: "23 h 5 min". */
export function shownGap(timestamp: string, now: Date): string {
  const minutes = Math.abs(differenceInMinutes(parseISO(timestamp), now));
  const parts = [
    [Math.floor(minutes / 60), 'h'],
    [minutes % 60, 'min'],
  ] as const;
  return (
    parts.flatMap(([count, unit]) => (count > 0 ? `${count}\u00A0${unit}` : [])).join(' ') ||
    'under 1\u00A0min'
  );
}
