import { addDays, addHours, min, startOfDay, subDays, subHours } from 'date-fns';

const MAX_RANGE_HOURS = 7 * 24;

export type Preset = 'today' | 'yesterday' | 'last7Days';

export interface TimeRange {
  from: Date;
  to: Date;
}

export type Period = Preset | TimeRange;

/** Seven local days last 169 hours when the clocks go back, so one end gives up an hour. */
function getLast7DaysRange(now: Date): TimeRange {
  const firstMidnight = startOfDay(subDays(now, 6));
  const nextMidnight = startOfDay(addDays(now, 1));
  const latestEnd = addHours(firstMidnight, MAX_RANGE_HOURS);
  if (now < latestEnd) return { from: firstMidnight, to: min([nextMidnight, latestEnd]) };
  return { from: subHours(nextMidnight, MAX_RANGE_HOURS), to: nextMidnight };
}

/** Presets are whole days in the phone's time zone, so a refetch includes the newest fixes. */
export function getTimeRange(period: Period, now = new Date()): TimeRange {
  switch (period) {
    case 'today':
      return { from: startOfDay(now), to: startOfDay(addDays(now, 1)) };
    case 'yesterday':
      return { from: startOfDay(subDays(now, 1)), to: startOfDay(now) };
    case 'last7Days':
      return getLast7DaysRange(now);
    default:
      return period;
  }
}

/** Returns the code with which the server would reject the range, or null for a valid one. */
export function getRangeErrorCode({
  from,
  to,
}: TimeRange): 'range_reversed' | 'range_too_long' | null {
  if (to <= from) return 'range_reversed';
  return to > addHours(from, MAX_RANGE_HOURS) ? 'range_too_long' : null;
}
