import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FeatureCollection, LineString } from 'geojson';

import { DEV_DIRECTORY } from '@dev/scripts/lib/paths';

import type { Coordinates } from './platformApi';

/** A polyline of at least one vertex. */
export type Route = [Coordinates, ...Coordinates[]];

const demoTown = JSON.parse(
  readFileSync(path.join(DEV_DIRECTORY, 'data/demo-town.geo.json'), 'utf8'),
) as FeatureCollection<LineString, { kind: string; name?: string }>;

function readRideLine(name: string): Route {
  const feature = demoTown.features.find(
    ({ properties }) => properties.kind === 'ride' && properties.name === name,
  );
  if (!feature) throw new Error(`The demo town has no ride line named ${name}.`);
  return feature.geometry.coordinates.map(([lng, lat]) => ({ lat, lng })) as Route;
}

const commute = readRideLine('commute');
const commuteReturn = [...commute].reverse() as Route;

export const ROUTES = {
  commute,
  commuteReturn,
  commuteRoundTrip: [...commute, ...commuteReturn.slice(1)],
  reverseRoundTrip: [...commuteReturn, ...commute.slice(1)],
  riverLoop: readRideLine('riverLoop'),
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

/** Route ends in the demo town. Each has a street address. */
export const LOCATIONS = {
  home: ROUTES.commute[0],
  work: ROUTES.commuteReturn[0],
  townCenter: ROUTES.riverLoop[0],
};
