import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

/** `Today, 09:41`, `Yesterday`, `12 Dec` or `12 Dec 2024`, in the device's time zone. */
export function formatDay(time: string, now = new Date()): string {
  const date = new Date(time);
  if (isSameDay(date, now)) return format(date, "'Today,' HH:mm");
  if (isSameDay(date, subDays(now, 1))) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
