import { format, isToday, isYesterday, parseISO } from 'date-fns';

/** An ISO 8601 string, epoch milliseconds or a Date. It is shown in the phone's time zone. */
type Instant = string | number | Date;

/** "09:41" */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** "09:41:02" */
export function formatTimeWithSeconds(instant: Instant): string {
  return format(instant, 'HH:mm:ss');
}

/** "8 Jan 2027" */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** Formats "2027-01-08" as that calendar day in every time zone. */
export function formatCalendarDate(isoDate: string): string {
  return formatDate(parseISO(isoDate));
}

/** "Today", "Yesterday" or the date. */
export function formatDay(instant: Instant): string {
  if (isToday(instant)) return 'Today';
  return isYesterday(instant) ? 'Yesterday' : formatDate(instant);
}

/** The two largest units, rounded down: "45 s", "12 min", "2 h 14 min", "3 d 4 h". */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return hours % 24 ? `${days} d ${hours % 24} h` : `${days} d`;
  if (hours > 0) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${Math.max(0, Math.floor(totalSeconds))} s`;
}

/** "just now" or "38 min ago" */
export function formatAge(ageSeconds: number): string {
  return ageSeconds < 5 ? 'just now' : `${formatDuration(ageSeconds)} ago`;
}
