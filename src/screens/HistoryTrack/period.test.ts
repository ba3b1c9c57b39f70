import { getRangeErrorCode, getTimeRange } from './period';

it.each([
  ['today', '2027-01-10T12:05Z', '2027-01-09T23:00Z', '2027-01-10T23:00Z'],
  ['today', '2027-01-09T23:30Z', '2027-01-09T23:00Z', '2027-01-10T23:00Z'],
  ['yesterday', '2027-01-10T12:05Z', '2027-01-08T23:00Z', '2027-01-09T23:00Z'],
  ['yesterday', '2026-10-26T09:00Z', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ['yesterday', '2027-03-29T09:00Z', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['last7Days', '2027-01-10T12:05Z', '2027-01-03T23:00Z', '2027-01-10T23:00Z'],
  ['last7Days', '2027-03-29T09:00Z', '2027-03-22T23:00Z', '2027-03-29T22:00Z'],
])('gives %s at %s as the local days from %s to %s', (preset, now, from, to) => {
  expect(getTimeRange(preset, new Date(now))).toEqual({ from: new Date(from), to: new Date(to) });
});

it.each([
  ['2026-10-26T09:00Z', '2026-10-19T22:00Z', '2026-10-26T22:00Z'],
  ['2026-10-26T22:30Z', '2026-10-19T23:00Z', '2026-10-26T23:00Z'],
])('limits a 169-hour week to the 168 hours that include %s', (now, from, to) => {
  expect(getTimeRange('last7Days', new Date(now))).toEqual({
    from: new Date(from),
    to: new Date(to),
  });
});

it.each([
  ['2027-01-01T08:01Z', null],
  ['2027-01-08T08:00Z', null],
  ['2027-01-08T08:01Z', 'range_too_long'],
  ['2027-01-01T08:00Z', 'range_reversed'],
  ['2027-01-01T07:59Z', 'range_reversed'],
])('gives a range from 1 January 08:00 to %s the error code %p', (to, expectedCode) => {
  const range = { from: new Date('2027-01-01T08:00Z'), to: new Date(to) };
  expect(getRangeErrorCode(range)).toBe(expectedCode);
});
