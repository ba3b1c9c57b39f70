import { getDestination } from './geodesy';
import { getFocusCamera, projectCoordinate, unprojectPoint } from './mapCamera';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, bottom: 300 };
const BIKE = { lat: 52.04, lng: -0.76 };

function getPointNorthOfBike(distanceMeters) {
  return getDestination(BIKE, { bearingDegrees: 0, distanceMeters });
}

describe('getFocusCamera', () => {
  it('returns null for an empty focus', () => {
    expect(getFocusCamera([], SIZE, INSETS)).toBeNull();
  });

  it('shows one point at street level', () => {
    expect(getFocusCamera([BIKE], SIZE, INSETS).zoom).toBe(16);
  });

  it('centres one point between the insets', () => {
    const { x, y } = projectCoordinate(getFocusCamera([BIKE], SIZE, INSETS), BIKE);

    expect(x).toBeCloseTo(0);
    expect(y).toBeCloseTo(-100);
  });

  it.each([0, 10])('stops at the maximum zoom for two points %d m apart', (distanceMeters) => {
    expect(getFocusCamera([BIKE, getPointNorthOfBike(distanceMeters)], SIZE, INSETS).zoom).toBe(19);
  });

  it.each([800, 500_000])('pads two points %d m apart inside the insets', (distanceMeters) => {
    const rider = getPointNorthOfBike(distanceMeters);

    const camera = getFocusCamera([BIKE, rider], SIZE, INSETS);

    expect(projectCoordinate(camera, rider).y + 400).toBeCloseTo(100 + 52);
    expect(projectCoordinate(camera, BIKE).y + 400).toBeCloseTo(500 - 52);
  });

  it('takes the short way across the antimeridian', () => {
    const focus = [179.999, -179.999].map((lng) => ({ lat: -16.8, lng }));

    const camera = getFocusCamera(focus, SIZE, INSETS);

    expect(Math.abs(camera.lng)).toBeCloseTo(180);
    expect(camera.zoom).toBeGreaterThan(17);
  });

  it('frames 200,000 points', () => {
    const focus = Array.from({ length: 200_000 }, (_, index) => ({ lat: 52, lng: index / 1e5 }));

    expect(getFocusCamera(focus, SIZE, INSETS).lng).toBeCloseTo(1);
  });

  it('stays finite when the insets cover the view', () => {
    const camera = getFocusCamera([BIKE, getPointNorthOfBike(800)], SIZE, {
      top: 500,
      bottom: 500,
    });

    expect(Object.values(camera).every(Number.isFinite)).toBe(true);
  });
});

describe('unprojectPoint', () => {
  it('inverts projectCoordinate', () => {
    const camera = { lat: 52, lng: -1, zoom: 12 };

    const { lat, lng } = unprojectPoint(camera, projectCoordinate(camera, BIKE));

    expect([lat, lng]).toEqual([expect.closeTo(BIKE.lat, 8), expect.closeTo(BIKE.lng, 8)]);
  });
});
