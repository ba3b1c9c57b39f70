import { formatTimeRange, formatTrackDistance, getTrackMetrics } from './formatTrack';

it.each([
  [222.4, '222 m'],
  [999.6, '1.0 km'],
  [3_640, '3.6 km'],
  [99_960, '100 km'],
  [1_234_500, '1235 km'],
])('formats %d m as %s', (distanceMeters, expectedText) => {
  expect(formatTrackDistance({ distanceMeters })).toBe(expectedText);
});

it.each([
  [45, '45', 's'],
  [3_599, '59', 'min'],
  [7_500, '2:05', 'h'],
  [93_600, '26:00', 'h'],
])('shows a duration of %d s as %s %s', (durationSeconds, value, unit) => {
  const metrics = getTrackMetrics({ distanceMeters: 0, durationSeconds, topSpeedKmh: 0 });
  expect(metrics).toContainEqual({ label: 'Duration', value, unit });
});

it.each([
  ['2027-01-08T17:30Z', '8 Jan, 07:00 – 18:30'],
  ['2027-01-09T17:30Z', '8 Jan, 07:00 – 9 Jan, 18:30'],
])('formats a range that ends at %s as %s', (to, expectedText) => {
  const range = { from: new Date('2027-01-08T06:00Z'), to: new Date(to) };
  expect(formatTimeRange(range)).toBe(expectedText);
});
