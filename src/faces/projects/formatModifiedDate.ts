import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Both arguments are milliseconds since the Unix epoch. */
export function formatModifiedDate(modifiedAt: number, now: number): string {
  const minuteCount = differenceInMinutes(now, modifiedAt);
  const dayCount = differenceInCalendarDays(now, modifiedAt);
  if (dayCount >= 0 && minuteCount < 1) return 'Just now';
  if (dayCount >= 0 && minuteCount < 60) return `${minuteCount} min ago`;
  if (dayCount === 0) return `${differenceInHours(now, modifiedAt)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(modifiedAt, isSameYear(modifiedAt, now) || dayCount < 180 ? 'd MMM' : 'MMM yyyy');
}
