import { createContext, use, useEffect } from 'react';

import type { MapViewProps } from '@/services/map';
import type { Coordinate } from '@/utils/geodesy';
import { projectCoordinate, type MapCamera, type MapPoint, type MapSize } from '@/utils/mapCamera';

export interface MapViewport extends MapSize {
  camera: MapCamera;
}

export interface MapOverlay {
  kind: 'marker' | 'line' | 'circle';
  label: string | undefined;
  coordinates: readonly Coordinate[];
}

/** What one mounted map shows, for tests to read. */
export interface MapRecord {
  props: MapViewProps;
  overlays: Set<MapOverlay>;
}

/** Null until the first layout event, which Jest never sends. */
export const ViewportContext = createContext<MapViewport | null>(null);
export const OverlaysContext = createContext(new Set<MapOverlay>());

export function useOverlayRecord(overlay: MapOverlay): void {
  const overlays = use(OverlaysContext);
  useEffect(() => {
    overlays.add(overlay);
    return () => void overlays.delete(overlay);
  }, [overlays, overlay]);
}

/** Returns the point of `coordinate`, from the top left of the view. */
export function getViewPoint(
  { camera, width, height }: MapViewport,
  coordinate: Coordinate,
): MapPoint {
  const { x, y } = projectCoordinate(camera, coordinate);
  return { x: width / 2 + x, y: height / 2 + y };
}
