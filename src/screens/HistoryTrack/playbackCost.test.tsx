import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MetricRow } from '@/components/MetricRow';
import {
  buildSegment,
  chooseOption,
  createAppWithTrack,
  openHistoryTrack,
} from '@dev/testing/historyTrack';
import { pressButton } from '@dev/testing/renderApp';

import { FRAME_INTERVAL_MS } from './PlaybackProvider';
import { CHUNK_STEP_COUNT } from './timeline';

jest.mock('@/components/MetricRow', () => ({ MetricRow: jest.fn(() => null) }));

// From fix 4,924, these frames at 16x pass 7 fixes and complete the chunk that ends at fix 4,928.
const START_SLIDER_VALUE = 985;
const FRAME_COUNT = 120;

let MapView;
let Polyline;
let Marker;

const getRenderedLineLengths = () =>
  Polyline.mock.calls.map(([{ coordinates }]) => coordinates.length);

beforeEach(async () => {
  const app = createAppWithTrack([buildSegment({ pointCount: 5_000 })]);
  const { map } = app.services;
  MapView = map.MapView = jest.fn(map.MapView);
  Polyline = map.Polyline = jest.fn(() => null);
  Marker = map.Marker = jest.fn(() => null);
  await openHistoryTrack(app);
  await chooseOption('16×');
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', START_SLIDER_VALUE);
  await pressButton('Play');
  jest.clearAllMocks();
  // One act per frame, since a single act would batch every frame into one render.
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    act(() => jest.advanceTimersByTime(FRAME_INTERVAL_MS));
  }
});

describe('120 frames near the end of a 5,000-point track', () => {
  it('render neither the map nor the sheet', () => {
    expect(MapView).not.toHaveBeenCalled();
    expect(MetricRow).not.toHaveBeenCalled();
  });

  it('update only the playback marker', () => {
    const labels = Marker.mock.calls.map(([{ accessibilityLabel }]) => accessibilityLabel);
    expect(labels).toEqual(Array(FRAME_COUNT).fill('Playback position'));
  });

  it('update one line each, and add the completed chunk once', () => {
    expect(Polyline).toHaveBeenCalledTimes(FRAME_COUNT + 1);
  });

  it('send no line longer than one chunk', () => {
    expect(Math.max(...getRenderedLineLengths())).toBe(CHUNK_STEP_COUNT + 1);
  });
});
