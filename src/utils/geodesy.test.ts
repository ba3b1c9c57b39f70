import {
  formatCoordinate,
  getAngleDifference,
  getCoordinate,
  getDestination,
  interpolateCoordinate,
  measurePath,
} from './geodesy';

// From GeographicLib's test suite (geodtest.c) and its Wellington to Salamanca example,
// by Charles Karney, MIT licence: lat1, lng1, lat2, lng2, distance in metres, bearing.
const PUBLISHED_GEODESICS = [
  [35.60777, -139.44815, -11.17491, -69.95921, 8_935_244.56, 111.0987],
  [55.52454, 106.05087, 77.03196, 197.18234, 4_105_086.171, 22.0201],
  [-21.97856, 142.59065, 41.84138, 98.56635, 8_394_328.895, 360 - 32.4446],
  [-66.99028, 112.2363, -12.70631, 285.90344, 11_150_344.231, 173.7349],
  [-41.32, 174.81, 40.96, -5.5, 19_959_679.267, 161.0677],
] as const;

describe('measurePath', () => {
  it.each(PUBLISHED_GEODESICS)(
    'agrees with the published geodesic from %d, %d to %d, %d',
    (lat1, lng1, lat2, lng2, distanceMeters, bearingDegrees) => {
      expect(measurePath({ lat: lat1, lng: lng1 }, { lat: lat2, lng: lng2 })).toEqual({
        distanceMeters: expect.closeTo(distanceMeters, 2),
        bearingDegrees: expect.closeTo(bearingDegrees, 3),
      });
    },
  );

  it('takes the short way across the antimeridian', () => {
    expect(measurePath({ lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 })).toEqual({
      distanceMeters: expect.closeTo(213, 0),
      bearingDegrees: expect.closeTo(90, 1),
    });
  });

  it('measures 0 m between equal coordinates', () => {
    expect(measurePath({ lat: 48.1, lng: 11.5 }, { lat: 48.1, lng: 11.5 }).distanceMeters).toBe(0);
  });
});

it('getDestination agrees with the published example from Perth', () => {
  const path = { bearingDegrees: 225, distanceMeters: 20_000_000 };

  expect(getDestination({ lat: -32.06, lng: 115.74 }, path)).toEqual({
    lat: expect.closeTo(32.11195529, 7),
    lng: expect.closeTo(-63.95925278, 7),
  });
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [725, 0, -5],
  [-170, 170, -20],
])('getAngleDifference from %d to %d is %d', (fromDegrees, toDegrees, expected) => {
  expect(getAngleDifference(fromDegrees, toDegrees)).toBe(expected);
});

it('interpolateCoordinate takes the short way across the antimeridian', () => {
  const coordinate = interpolateCoordinate({ lat: 0, lng: 179 }, { lat: 4, lng: -179 }, 0.75);

  expect(coordinate).toEqual({ lat: 3, lng: -179.5 });
});

it.each([
  { position: { lat: 0, lng: 11.5 }, expected: { lat: 0, lng: 11.5 } },
  { position: { lat: null, lng: null }, expected: null },
])('getCoordinate of $position is $expected', ({ position, expected }) => {
  expect(getCoordinate(position)).toEqual(expected);
});

it('formatCoordinate gives five decimals', () => {
  expect(formatCoordinate({ lat: 52.040434, lng: -0.76 })).toBe('52.04043, -0.76000');
});
