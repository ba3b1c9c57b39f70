import { buildSegment, MORNING_TRIP, NOON_TRIP } from '@dev/testing/historyTrack';

import { buildTimeline, CHUNK_STEP_COUNT, getFrame, getTraveledLine } from './timeline';

function buildTwoPointTimeline(first, second) {
  const segment = buildSegment({ pointCount: 2 });
  Object.assign(segment.points[0], first);
  Object.assign(segment.points[1], second);
  return buildTimeline([segment]);
}

it('omits the gap between segments from the duration', () => {
  expect(buildTimeline([MORNING_TRIP, NOON_TRIP]).durationMs).toBe(900_000);
});

it('interpolates position, time and speed between fixes', () => {
  const timeline = buildTwoPointTimeline({ speedKmh: 20 }, { speedKmh: 60 });
  expect(getFrame(timeline, 2_500)).toMatchObject({
    coordinate: { lat: expect.closeTo(48.00025, 8), lng: 11.5 },
    epochMs: Date.parse('2027-01-10T06:18:02.500Z'),
    speedKmh: 30,
  });
});

it('crosses the antimeridian the short way', () => {
  const timeline = buildTwoPointTimeline({ lng: 179.999 }, { lng: -179.999 });
  expect(getFrame(timeline, 7_500).coordinate.lng).toBeCloseTo(-179.9995, 8);
});

it.each([
  [599_999, '2027-01-10T06:27:59.999Z', 11.5],
  [600_000, '2027-01-10T10:00:00Z', 11.6],
  [900_000, '2027-01-10T10:05:00Z', 11.6],
])('skips the gap: %d ms is %s', (elapsedMs, expectedTs, expectedLng) => {
  const frame = getFrame(buildTimeline([MORNING_TRIP, NOON_TRIP]), elapsedMs);
  expect(frame.epochMs).toBe(Date.parse(expectedTs));
  expect(frame.coordinate.lng).toBeCloseTo(expectedLng, 8);
});

it.each([1, 2, CHUNK_STEP_COUNT + 1, CHUNK_STEP_COUNT + 2, 5_000])(
  'covers each step of a %d-point segment with exactly one chunk',
  (pointCount) => {
    const { chunks } = buildTimeline([buildSegment({ pointCount })]);
    const stepCount = chunks.reduce((sum, { points }) => sum + points.length - 1, 0);
    expect(stepCount).toBe(pointCount - 1);
  },
);

it('starts a new tail after a gap', () => {
  const timeline = buildTimeline([MORNING_TRIP, NOON_TRIP]);
  expect(getTraveledLine(timeline, getFrame(timeline, 605_000))).toMatchObject({
    completedChunkCount: 1,
    tail: [{ lat: 48, lng: 11.6 }, { lat: expect.closeTo(48.0005, 8) }],
  });
});
