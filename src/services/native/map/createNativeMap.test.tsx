import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DeviceMarker } from '@/components/map/DeviceMarker';
import { createHttpClient } from '@/services/httpClient';
import { ServicesContext } from '@/services/ServicesContext';
import { createExternalAppsStandIn } from '@dev/standIns/externalApps';

import { createNativeMap } from './createNativeMap';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  const createHost = (hostName, getMethods) =>
    function Host({ ref, ...props }) {
      React.useImperativeHandle(ref, getMethods);
      return React.createElement(hostName, props);
    };
  return {
    __esModule: true,
    default: createHost('MapView', () => ({ animateToRegion: mockAnimateToRegion })),
    Marker: createHost('Marker', () => ({ redraw: mockRedraw })),
    Polyline: 'Polyline',
    Circle: 'Circle',
    UrlTile: 'UrlTile',
  };
});

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

// The icon font loads asynchronously, outside act.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

const TWO_FRAMES_MS = 40;
const BIKE = { lat: 52.04, lng: -0.76 };
const MOVED_BIKE = { lat: 52.05, lng: -0.76 };

function getHost(hostName) {
  return screen.UNSAFE_getByType(hostName);
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderMap({ mapboxToken = 'pk.test', ...initialProps } = {}) {
  const map = createNativeMap(mapboxToken || undefined);
  const externalApps = createExternalAppsStandIn();
  const services = { map, externalApps, httpClient: createHttpClient('https://api.example.com') };
  const onPan = jest.fn();
  const buildMap = ({ bike = BIKE, status = 'parked', avatarUrl = null, line, ...mapProps }) => (
    <ServicesContext value={services}>
      <map.MapView
        isFollowing
        focus={[bike]}
        insets={{ top: 100, bottom: 300 }}
        onPan={onPan}
        {...mapProps}
      >
        {line && <map.Polyline isDotted coordinates={line} color="black" width={5} />}
        <DeviceMarker device={{ nickname: 'Vespa', avatarUrl }} coordinate={bike} status={status} />
      </map.MapView>
    </ServicesContext>
  );
  render(buildMap(initialProps));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  act(() => getHost('MapView').props.onMapReady());
  advanceTime(TWO_FRAMES_MS);
  const updateMap = (props) => screen.rerender(buildMap({ ...initialProps, ...props }));
  return { updateMap, onPan, externalApps };
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(useIsFocused).mockReturnValue(true);
});

it('creates the map again when an Android screen regains focus', () => {
  const { updateMap } = renderMap();

  jest.mocked(useIsFocused).mockReturnValue(false);
  updateMap();
  jest.mocked(useIsFocused).mockReturnValue(true);
  updateMap();

  const isAwaitingMapReady = getHost('MapView').props.mapPadding === undefined;
  expect(isAwaitingMapReady).toBe(Platform.OS === 'android');
});

describe('tiles', () => {
  it('replaces the base map with Mapbox streets', () => {
    renderMap();

    expect(getHost('UrlTile').props.urlTemplate).toMatch(/streets-v12.*access_token=pk\.test$/);
    expect(getHost('MapView').props.mapType).toBe(Platform.OS === 'ios' ? 'standard' : 'none');
  });

  it('links to the data’s credit', async () => {
    const { externalApps } = renderMap();

    await userEvent.press(screen.getByRole('link', { name: '© OpenStreetMap' }));

    expect(externalApps.openedTargets).toEqual(['https://www.openstreetmap.org/copyright']);
  });

  it('shows the marker on the platform’s base map without a token', () => {
    renderMap({ mapboxToken: '' });

    expect(screen.UNSAFE_queryByType('UrlTile')).toBeNull();
    expect(getHost('MapView').props.mapType).toBe('standard');
    expect(screen.getByLabelText('Vespa on the map')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('frames the first focus at once, inside the padding', () => {
    renderMap();

    const region = {
      latitude: expect.closeTo(52.04, 5),
      longitude: expect.closeTo(-0.76, 5),
      latitudeDelta: expect.closeTo(0.00528, 5),
      longitudeDelta: expect.closeTo(0.00858, 5),
    };
    expect(mockAnimateToRegion.mock.calls).toEqual([[region, 0]]);
    expect(getHost('MapView').props.mapPadding).toMatchObject({ top: 100, bottom: 300 });
  });

  it.each([
    { isMotionReduced: false, durationMs: 1_000 },
    { isMotionReduced: true, durationMs: 0 },
  ])('follows in $durationMs ms with reduce-motion $isMotionReduced', (testCase) => {
    jest.mocked(useReducedMotion).mockReturnValue(testCase.isMotionReduced);

    renderMap().updateMap({ bike: MOVED_BIKE });
    advanceTime(TWO_FRAMES_MS);

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: expect.closeTo(52.05, 5) }),
      testCase.durationMs,
    );
  });

  it.each([
    ['an equal focus', { bike: { ...BIKE } }],
    ['a new focus after a pan', { bike: MOVED_BIKE, isFollowing: false }],
  ])('stays still for %s', (_name, props) => {
    renderMap().updateMap(props);
    advanceTime(TWO_FRAMES_MS);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('moves only after a new padding has reached the map', () => {
    renderMap().updateMap({ bike: MOVED_BIKE, insets: { top: 100, bottom: 320 } });
    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);

    advanceTime(TWO_FRAMES_MS);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(2);
  });

  it('leaves the previous subject when there is no focus', () => {
    renderMap().updateMap({ focus: [] });
    advanceTime(TWO_FRAMES_MS);

    expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeGreaterThan(90);
  });

  it('returns to an unchanged focus when following resumes', () => {
    const { updateMap } = renderMap();

    updateMap({ isFollowing: false });
    updateMap({ isFollowing: true });
    advanceTime(TWO_FRAMES_MS);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['onPanDrag', {}, 1],
    ['onDoublePress', {}, 1],
    ['onRegionChangeStart', { isGesture: true }, 1],
    ['onRegionChangeStart', { isGesture: false }, 0],
  ])('reports %s with %j as %d pans', (eventName, details, panCount) => {
    const { onPan } = renderMap();

    getHost('MapView').props[eventName]({}, details);

    expect(onPan).toHaveBeenCalledTimes(panCount);
  });
});

describe('marker', () => {
  it.each([
    [500, 52.045],
    [1_100, 52.05],
  ])('has glided after %d ms to latitude %d', (elapsedMs, latitude) => {
    renderMap().updateMap({ bike: MOVED_BIKE });

    advanceTime(elapsedMs);

    expect(getHost('Marker').props.coordinate.latitude).toBeCloseTo(latitude, 3);
  });

  it('glides the short way across the antimeridian', () => {
    const { updateMap } = renderMap({ bike: { lat: -16.8, lng: 179.999 } });

    updateMap({ bike: { lat: -16.8, lng: -179.999 } });
    advanceTime(500);

    expect(Math.abs(getHost('Marker').props.coordinate.longitude)).toBeCloseTo(180);
  });

  it('moves at once with reduce-motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    renderMap().updateMap({ bike: MOVED_BIKE });

    expect(getHost('Marker').props.coordinate.latitude).toBe(52.05);
  });

  it('redraws when the status changes', () => {
    renderMap().updateMap({ status: 'offline' });
    advanceTime(20);

    expect(mockRedraw).toHaveBeenCalledTimes(2);
  });

  it('redraws when the avatar has loaded', () => {
    renderMap({ avatarUrl: '/avatars/vespa.jpg' });

    fireEvent(screen.getByLabelText('Photo'), 'display');
    advanceTime(20);

    expect(mockRedraw).toHaveBeenCalledTimes(2);
  });
});

describe('line', () => {
  it('is dotted in the platform’s units', () => {
    renderMap({ line: [BIKE, MOVED_BIKE] });

    const expectedPattern = Platform.OS === 'ios' ? [0.01, 10] : [1, 5 * PixelRatio.get()];
    expect(getHost('Polyline').props.lineDashPattern).toEqual(expectedPattern);
  });

  it.each([
    [179.998, false],
    [-179.999, true],
  ])('from longitude 179.999 to %d has geodesic %s', (lng, isGeodesic) => {
    renderMap({ line: [179.999, lng].map((longitude) => ({ lat: -16.8, lng: longitude })) });

    expect(getHost('Polyline').props.geodesic).toBe(isGeodesic);
  });

  it('is appended after the overlays that mounted earlier', () => {
    renderMap().updateMap({ line: [BIKE, MOVED_BIKE] });

    const hosts = screen.root.findAll(({ type }) => type === 'Marker' || type === 'Polyline');
    expect(hosts.map(({ type }) => type)).toEqual(['Marker', 'Polyline']);
  });

  it('leaves the map when it unmounts', () => {
    renderMap({ line: [BIKE, MOVED_BIKE] }).updateMap({ line: undefined });

    expect(screen.UNSAFE_queryByType('Polyline')).toBeNull();
  });
});
