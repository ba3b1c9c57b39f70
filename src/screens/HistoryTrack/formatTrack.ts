import { format, isSameDay } from 'date-fns';

import type { Track, TrackSegment } from '@/api/generated';
import type { Metric } from '@/components/MetricRow';
import { formatDuration, formatTime, formatTimeWithSeconds } from '@/utils/formatTime';

import type { TimeRange } from './period';
import type { PlaybackFrame } from './timeline';

export type TrackTotals = Omit<Track, 'segments'>;

/** "8 Jan" */
export function formatShortDate(instant: number | string | Date): string {
  return format(instant, 'd MMM');
}

/** "8 Jan, 07:00 – 18:30", or with both dates when they differ. */
export function formatTimeRange({ from, to }: TimeRange): string {
  const endDate = isSameDay(from, to) ? '' : `${formatShortDate(to)}, `;
  return `${formatShortDate(from)}, ${formatTime(from)} – ${endDate}${formatTime(to)}`;
}

/** "07:18 – 07:27", or "07:18" for a single position. */
export function formatTripTimes({ points }: TrackSegment): string {
  const startTime = formatTime(points[0]!.ts);
  return points.length === 1 ? startTime : `${startTime} – ${formatTime(points.at(-1)!.ts)}`;
}

/** "07:23:10 · 41 km/h", after the weekday when `shouldShowDay` is true. */
export function formatFrame({ epochMs, speedKmh }: PlaybackFrame, shouldShowDay: boolean): string {
  const day = shouldShowDay ? format(epochMs, 'EEE ') : '';
  return `${day}${formatTimeWithSeconds(epochMs)} · ${Math.round(speedKmh)} km/h`;
}

/** Metres below 1 km, tenths of a kilometre below 100 km, then whole kilometres. */
function getDistanceParts(distanceMeters: number): Pick<Metric, 'value' | 'unit'> {
  const roundedMeters = Math.round(distanceMeters);
  if (roundedMeters < 1_000) return { value: String(roundedMeters), unit: 'm' };
  return { value: (distanceMeters / 1_000).toFixed(distanceMeters < 99_950 ? 1 : 0), unit: 'km' };
}

export function formatTrackDistance({ distanceMeters }: TrackTotals): string {
  const { value, unit } = getDistanceParts(distanceMeters);
  return `${value} ${unit}`;
}

/** From one hour up, "2:05" with the unit "h", which fits the column where "2 h 5 min" does not. */
function getDurationParts(durationSeconds: number): Pick<Metric, 'value' | 'unit'> {
  const minutes = Math.floor(durationSeconds / 60);
  if (minutes >= 60) {
    return {
      value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
      unit: 'h',
    };
  }
  const [value = '', unit = ''] = formatDuration(durationSeconds).split(' ');
  return { value, unit };
}

export function getTrackMetrics(totals: TrackTotals): Metric[] {
  return [
    { label: 'Distance', ...getDistanceParts(totals.distanceMeters) },
    { label: 'Duration', ...getDurationParts(totals.durationSeconds) },
    { label: 'Top speed', value: totals.topSpeedKmh.toFixed(0), unit: 'km/h' },
  ];
}
