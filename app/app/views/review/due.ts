import { shownGap } from '@/app/times';

export const isPast = (timestamp: string, now: Date) => Date.parse(timestamp) < now.getTime();

export const timeToDue = (dueAt: string, now: Date) =>
  isPast(dueAt, now) ? `${shownGap(dueAt, now)} late` : `Due in ${shownGap(dueAt, now)}`;
