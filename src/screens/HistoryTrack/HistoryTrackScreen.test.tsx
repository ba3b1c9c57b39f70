import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@dev/standInApi/route';
import {
  buildSegment,
  chooseOption,
  createAppWithTrack,
  MORNING_TRIP,
  NOON_TRIP,
  openHistoryTrack,
  setTrack,
  TRACK_ROUTE,
} from '@dev/testing/historyTrack';
import { advanceTime, pressButton, setAppState } from '@dev/testing/renderApp';

let app;

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

beforeEach(() => {
  app = createAppWithTrack([MORNING_TRIP, NOON_TRIP]);
});

describe('track', () => {
  it.each(['Distance: 10.0 km', 'Duration: 15 min', 'Top speed: 40 km/h'])(
    'shows the total %p',
    async (expectedLabel) => {
      await openHistoryTrack(app);
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('appears within 30 s when the bike starts to move', async () => {
    app = createAppWithTrack([]);
    await openHistoryTrack(app);
    await advanceTime(100);
    setTrack(app, [NOON_TRIP]);
    await advanceTime(30_100);
    expect(app.services.map.getLines('Trip line')).toEqual([NOON_TRIP.points]);
  });

  it('draws one line per segment', async () => {
    await openHistoryTrack(app);
    expect(app.services.map.getLines('Trip line')).toEqual([MORNING_TRIP.points, NOON_TRIP.points]);
  });

  it.each([
    ['Start pin', { lat: 48, lng: 11.5 }],
    ['End pin', { lat: 48.03, lng: 11.6 }],
  ])('shows the %s', async (label, expectedCoordinate) => {
    await openHistoryTrack(app);
    expect(app.services.map.getMarkerCoordinate(label)).toEqual(expectedCoordinate);
  });

  it('frames every point', async () => {
    await openHistoryTrack(app);
    expect(app.services.map.getFocus()).toHaveLength(92);
  });

  it('pins a position that has no line', async () => {
    setTrack(app, [
      MORNING_TRIP,
      buildSegment({ startTs: '2027-01-10T08:00:00Z', pointCount: 1, lng: 12 }),
      NOON_TRIP,
    ]);
    await openHistoryTrack(app);
    expect(app.services.map.getMarkerCoordinate('Single position')).toEqual({ lat: 48, lng: 12 });
  });

  it('explains a track of single positions in place of playback', async () => {
    setTrack(app, [buildSegment({ pointCount: 1 })]);
    await openHistoryTrack(app);
    expect(screen.getByText('Moved between reports')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });
});

describe('trips', () => {
  it('lists no trips for one segment', async () => {
    setTrack(app, [MORNING_TRIP]);
    await openHistoryTrack(app);
    expect(screen.queryByRole('radio', { name: /^All trips/ })).toBeNull();
  });

  it('frames the chosen trip', async () => {
    await openHistoryTrack(app);
    await chooseOption('11:00 – 11:05, 10 Jan · 3.3 km');
    expect(app.services.map.getFocus()).toMatchObject(
      NOON_TRIP.points.map(({ lat, lng }) => ({ lat, lng })),
    );
  });

  it('shows the totals of the chosen trip', async () => {
    await openHistoryTrack(app);
    await chooseOption(/^11:00/);
    expect(screen.getByLabelText('Distance: 3.3 km')).toBeOnTheScreen();
  });

  it('returns to the whole track', async () => {
    await openHistoryTrack(app);
    await chooseOption(/^11:00/);
    await chooseOption(/^All trips/);
    expect(app.services.map.getLines('Trip line')).toHaveLength(2);
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    app.api.delaysMs.set(TRACK_ROUTE, 1_000);
    await openHistoryTrack(app);
    expect(screen.getByRole('progressbar', { name: 'Loading the track' })).toBeOnTheScreen();
  });

  it('says when there was no movement', async () => {
    setTrack(app, []);
    await openHistoryTrack(app);
    expect(screen.getByText('No movement in this period')).toBeOnTheScreen();
  });

  it('loads the track on a retry after an error', async () => {
    app.api.overrides.set(TRACK_ROUTE, createErrorResponse(503, 'database_unavailable'));
    await openHistoryTrack(app);
    app.api.overrides.clear();
    await pressButton('Try again');
    expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
  });

  it.each([
    ['keeps a track', [MORNING_TRIP], 'Couldn’t update the track.'],
    ['withdraws "No movement"', [], 'Couldn’t load the track'],
  ])('%s when a refetch fails', async (_name, segments, expectedText) => {
    setTrack(app, segments);
    await openHistoryTrack(app);
    app.api.overrides.set(TRACK_ROUTE, createErrorResponse(503, 'database_unavailable'));
    await returnToForeground();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps a loaded track under the offline banner', async () => {
    await openHistoryTrack(app);
    await app.setAirplaneMode(true);
    expect(screen.getByText('You’re offline. Check your connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
  });

  it('loads a period that was chosen offline on reconnect', async () => {
    await openHistoryTrack(app);
    await app.setAirplaneMode(true);
    await chooseOption('Yesterday');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    await app.setAirplaneMode(false);
    expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
  });

  it('ignores a slow reply for an earlier period', async () => {
    app.api.delaysMs.set(TRACK_ROUTE, 5_000);
    await openHistoryTrack(app);
    app.api.delaysMs.clear();
    setTrack(app, []);
    await chooseOption('Yesterday');
    await advanceTime(5_000);
    expect(screen.getByText('No movement in this period')).toBeOnTheScreen();
  });

  it('replaces a cached track once the server reports expiry', async () => {
    await openHistoryTrack(app);
    await chooseOption('Yesterday');
    app.api.state.devices[0].isExpired = true;
    await chooseOption('Today');
    expect(screen.getByText('Service expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Trip line')).toBeNull();
  });

  it('restores the track after renewal', async () => {
    await openHistoryTrack(app);
    app.api.state.devices[0].isExpired = true;
    await chooseOption('Yesterday');
    app.api.state.devices[0].isExpired = false;
    await returnToForeground();
    await advanceTime(100);
    expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
  });

  it('says when the device has left the account', async () => {
    await openHistoryTrack(app);
    app.api.state.devices = [];
    await chooseOption('Yesterday');
    expect(screen.getByText('Device removed')).toBeOnTheScreen();
  });
});
