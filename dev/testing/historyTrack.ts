import { screen } from '@testing-library/react-native';

import type { Track, TrackSegment } from '@/api/generated';

import {
  advanceTime,
  createTestApp,
  pressButton,
  renderApp,
  user,
  type TestApp,
} from './renderApp';

export const TRACK_ROUTE = 'GET /devices/:id/track';

/** A northward ride at 40 km/h: one fix every 10 s, each 0.001 degrees and 111 m from the last. */
export function buildSegment({
  startTs = '2027-01-10T06:18:00Z',
  pointCount = 61,
  lng = 11.5,
} = {}): TrackSegment {
  return {
    points: Array.from({ length: pointCount }, (_, index) => ({
      ts: new Date(Date.parse(startTs) + index * 10_000).toISOString(),
      lat: 48 + index / 1_000,
      lng,
      speedKmh: 40,
    })),
    distanceMeters: (pointCount - 1) * 111,
    durationSeconds: (pointCount - 1) * 10,
    topSpeedKmh: 40,
  };
}

export function buildTrack(segments: TrackSegment[]): Track {
  return {
    segments,
    distanceMeters: segments.reduce((sum, segment) => sum + segment.distanceMeters, 0),
    durationSeconds: segments.reduce((sum, segment) => sum + segment.durationSeconds, 0),
    topSpeedKmh: Math.max(0, ...segments.map((segment) => segment.topSpeedKmh)),
  };
}

/** 07:18 to 07:28 in the tests' time zone. */
export const MORNING_TRIP = buildSegment();
/** 11:00 to 11:05, further east. */
export const NOON_TRIP = buildSegment({
  startTs: '2027-01-10T10:00:00Z',
  pointCount: 31,
  lng: 11.6,
});

export function setTrack({ api }: TestApp, segments: TrackSegment[]): void {
  api.state.tracks[api.state.devices[0]!.imei] = buildTrack(segments);
}

export function createAppWithTrack(segments: TrackSegment[]): TestApp {
  const app = createTestApp();
  app.addDevice();
  setTrack(app, segments);
  return app;
}

export async function openHistoryTrack(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressButton('History');
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}
