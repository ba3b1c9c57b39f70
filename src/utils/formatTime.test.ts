import { formatAge, formatCalendarDate, formatDay, formatDuration } from './formatTime';

it.each([
  [-3, '0 s'],
  [59.9, '59 s'],
  [60, '1 min'],
  [3_600, '1 h'],
  [8_040, '2 h 14 min'],
  [86_400, '1 d'],
  [273_600, '3 d 4 h'],
])('formats %d seconds as %p', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [4, 'just now'],
  [5, '5 s ago'],
])('formats an age of %d seconds as %p', (seconds, expectedText) => {
  expect(formatAge(seconds)).toBe(expectedText);
});

it.each([
  ['2027-01-09T23:00:00Z', 'Today'],
  ['2027-01-09T22:59:59Z', 'Yesterday'],
  ['2027-01-08T12:00:00Z', '8 Jan 2027'],
])('names the local day of %s', (instant, expectedText) => {
  expect(formatDay(instant)).toBe(expectedText);
});

it('formats a calendar date', () => {
  expect(formatCalendarDate('2027-08-12')).toBe('12 Aug 2027');
});
