import { getFixAgeMs } from './fixAge';

const NOW_MS = 10_000_000;

function buildTiming(ageMs: number, receivedAgoMs = 0) {
  const receivedAtMs = NOW_MS - receivedAgoMs;
  return { timestampMs: receivedAtMs - ageMs, receivedAtMs };
}

it.each([
  { name: 'a recent timestamp', ageMs: 300, expected: 300 },
  { name: 'a timestamp slightly ahead', ageMs: -500, expected: 0 },
  { name: 'a timestamp far ahead', ageMs: -60_000, expected: null },
  { name: 'a cached timestamp', ageMs: 120_000, expected: 120_000 },
  { name: 'a timestamp over 20 minutes old', ageMs: 1_200_001, expected: null },
])('gives a first fix with $name the age $expected', ({ ageMs, expected }) => {
  expect(getFixAgeMs(buildTiming(ageMs), null)).toBe(expected);
});

it.each([
  { name: 'the same clock offset', previous: buildTiming(120_000, 1_000), expected: 0 },
  { name: 'the same timestamp', previous: buildTiming(119_000, 1_000), expected: 120_000 },
  { name: 'the same burst', previous: buildTiming(121_000, 10), expected: 120_000 },
  { name: 'another offset', previous: buildTiming(300_000, 1_000), expected: 120_000 },
])('gives an old timestamp after a fix of $name the age $expected', ({ previous, expected }) => {
  expect(getFixAgeMs(buildTiming(120_000), previous)).toBe(expected);
});
