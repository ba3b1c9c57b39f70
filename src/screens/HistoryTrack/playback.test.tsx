import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  createAppWithTrack,
  MORNING_TRIP,
  NOON_TRIP,
  openHistoryTrack,
  setTrack,
} from '@dev/testing/historyTrack';
import { buildAlarmPayload } from '@dev/testing/push/pushFactories';
import { advanceTime, pressButton, setAppState } from '@dev/testing/renderApp';

import { SLIDER_STEP_COUNT } from './PlaybackSlider';

let app;

const getAdjustable = () => screen.getByRole('adjustable', { name: 'Playback time' });
const fireSliderEvent = (name, value) => fireEvent(screen.UNSAFE_getByType(Slider), name, value);
const seekToFraction = (fraction) => fireSliderEvent('valueChange', fraction * SLIDER_STEP_COUNT);

function expectPlaybackTime(expectedTime) {
  expect(screen.getByText(`${expectedTime} · 40 km/h`)).toBeOnTheScreen();
}

async function playFor(durationMs) {
  await pressButton('Play');
  await advanceTime(durationMs);
}

beforeEach(async () => {
  app = createAppWithTrack([MORNING_TRIP, NOON_TRIP]);
  await openHistoryTrack(app);
});

it.each([
  ['1×', '07:18:02'],
  ['4×', '07:18:08'],
  ['16×', '07:18:32'],
])('plays 2 s at %s up to %s', async (rate, expectedTime) => {
  await chooseOption(rate);
  await playFor(2_000);
  expectPlaybackTime(expectedTime);
});

it('moves the marker between fixes', async () => {
  await playFor(5_000);
  expect(app.services.map.getMarkerCoordinate('Playback position').lat).toBeCloseTo(48.0005, 5);
});

it('highlights the travelled part without bridging the gap', () => {
  seekToFraction(0.7);
  const lineBounds = app.services.map
    .getLines('Travelled line')
    .map((line) => [line[0].lat, line.at(-1).lat])
    .sort();
  expect(lineBounds).toEqual([
    [48, 48.003],
    [48, 48.06],
  ]);
});

it('holds its time while paused', async () => {
  await playFor(2_000);
  await pressButton('Pause');
  await advanceTime(5_000);
  expectPlaybackTime('07:18:02');
});

it('stops at the end', async () => {
  seekToFraction(0.999);
  await playFor(2_000);
  expectPlaybackTime('11:05:00');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('plays from the start again after the end', async () => {
  seekToFraction(1);
  await playFor(1_000);
  expectPlaybackTime('07:18:01');
});

it('stops when another screen opens', async () => {
  await playFor(1_000);
  await act(async () => app.services.pushGateway.tapNotification(buildAlarmPayload()));
  await advanceTime(5_000);
  await pressButton('Back');
  await advanceTime(5_000);
  expectPlaybackTime('07:18:01');
});

it('stops when the app enters the background', async () => {
  await playFor(1_000);
  await setAppState('background');
  await advanceTime(5_000);
  await setAppState('active');
  await advanceTime(5_000);
  expectPlaybackTime('07:18:01');
});

it('suspends the clock only while the slider is held', async () => {
  await playFor(1_000);
  fireSliderEvent('slidingStart', 1);
  seekToFraction(0.5);
  await advanceTime(5_000);
  fireSliderEvent('slidingComplete', 500);
  await advanceTime(1_000);
  expectPlaybackTime('07:25:31');
});

it('plays a chosen trip from its start', async () => {
  seekToFraction(0.2);
  await chooseOption(/^11:00/);
  await advanceTime(3_000);
  expectPlaybackTime('11:00:03');
});

it('rewinds and stops when the period changes', async () => {
  await playFor(2_000);
  await chooseOption('Yesterday');
  await advanceTime(2_000);
  expectPlaybackTime('07:18:00');
});

it('continues when a refetch changes the track', async () => {
  await playFor(2_000);
  await app.setAirplaneMode(true);
  setTrack(app, [MORNING_TRIP]);
  await app.setAirplaneMode(false);
  await advanceTime(2_000);
  expectPlaybackTime('07:18:04');
});

it.each([
  [0.5, 'increment', '07:26:15'],
  [0.5, 'decrement', '07:24:45'],
  [0, 'decrement', '07:18:00'],
  [1, 'increment', '11:05:00'],
])('moves from %d on a screen reader’s %s to %s', (fraction, actionName, expectedTime) => {
  seekToFraction(fraction);
  fireEvent(getAdjustable(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(getAdjustable()).toHaveAccessibilityValue({ text: `${expectedTime} · 40 km/h` });
});
