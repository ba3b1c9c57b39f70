import type { Feature, LineString, MultiPolygon, Polygon, Position } from 'geojson';

import { projectCoordinate, type MapCamera, type MapPoint } from '@/utils/mapCamera';

import demoTown from '../../data/demo-town.geo.json';

type TownFeature = Feature<LineString | Polygon | MultiPolygon, { kind: string; name?: string }>;

export interface StreetLabel extends MapPoint {
  name: string;
  angleDegrees: number;
}

/** The camera in whose points the paths and labels are expressed. */
export const TOWN_CAMERA: MapCamera = { lat: 52.04, lng: -0.76, zoom: 16 };

const MIN_LABEL_DISTANCE_POINTS = 78;
const MIN_REPEAT_DISTANCE_POINTS = 230;

const features = demoTown.features as TownFeature[];

function projectPosition([lng = 0, lat = 0]: Position): MapPoint {
  return projectCoordinate(TOWN_CAMERA, { lat, lng });
}

function getLines({ geometry }: TownFeature): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

export function formatPath(points: MapPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns one SVG path of every feature of `kind`. */
export function buildTownPath(kind: string): string {
  return features
    .filter((feature) => feature.properties.kind === kind)
    .flatMap(getLines)
    .map((line) => formatPath(line.map(projectPosition)))
    .join('');
}

/** Places names along the streets, skipping each position that is too near an earlier label. */
export function buildStreetLabels(): StreetLabel[] {
  const labels: StreetLabel[] = [];
  for (const feature of features) {
    const { kind, name } = feature.properties;
    if (kind === 'ride' || name === undefined) continue;
    const points = getLines(feature).flat().map(projectPosition);
    points.slice(1).forEach((end, index) => {
      const start = points[index]!;
      const x = (start.x + end.x) / 2;
      const y = (start.y + end.y) / 2;
      const overlapsLabel = labels.some(
        (label) =>
          Math.hypot(label.x - x, label.y - y) <
          (label.name === name ? MIN_REPEAT_DISTANCE_POINTS : MIN_LABEL_DISTANCE_POINTS),
      );
      const angleDegrees = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
      if (!overlapsLabel) labels.push({ name, x, y, angleDegrees });
    });
  }
  return labels;
}
