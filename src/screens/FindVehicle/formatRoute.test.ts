import { formatCompassDirection, formatRouteDistance, formatWalkingTime } from './formatRoute';

it.each([
  [20.4, '20', 'm'],
  [499.4, '499', 'm'],
  [499.6, '0.5', 'km'],
  [800, '0.8', 'km'],
  [12_340, '12.3', 'km'],
])('formats %d m as %s %s', (distanceMeters, value, unit) => {
  expect(formatRouteDistance(distanceMeters)).toEqual({ value, unit });
});

it.each([
  [22, 'North'],
  [23, 'North-east'],
  [180, 'South'],
  [270, 'West'],
  [338, 'North'],
])('formats a bearing of %d degrees as %s', (bearingDegrees, expected) => {
  expect(formatCompassDirection(bearingDegrees)).toBe(expected);
});

it.each([
  [25, 'about 1 min'],
  [800, 'about 10 min'],
  [5_000, 'about 1 h 3 min'],
  [5_001, null],
])('formats the walking time for %d m as %s', (distanceMeters, expected) => {
  expect(formatWalkingTime(distanceMeters)).toBe(expected);
});
