import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { MapService, MapViewProps } from '@/services/map';
import type { Coordinate } from '@/utils/geodesy';

import { OverlaysContext, type MapOverlay, type MapRecord } from './mapContext';
import { StandInCircle, StandInMarker, StandInPolyline } from './overlays';
import { StandInMapView } from './StandInMapView';

/** The controls address the map that was mounted last, which is the top screen's. */
export interface MapStandIn extends MapService {
  getFocus(): readonly Coordinate[];
  isFollowing(): boolean;
  /** Returns the marker's target, without its glide, or undefined when it is not on the map. */
  getMarkerCoordinate(label: string): Coordinate | undefined;
  /** Returns the coordinates of the line with this label, or undefined when there is none. */
  getLineCoordinates(label: string): readonly Coordinate[] | undefined;
  /** Returns the coordinates of each line with this label. */
  getLines(label: string): (readonly Coordinate[])[];
  /** Reports a pan to the screen. In Jest, call it inside `act`. */
  simulatePan(): void;
}

export function createMapStandIn(): MapStandIn {
  const mountedMaps = new Set<{ current: MapRecord }>();

  function MapView(props: MapViewProps): ReactElement {
    const [overlays] = useState(() => new Set<MapOverlay>());
    const record = useRef({ props, overlays });
    useEffect(() => {
      record.current.props = props;
    });
    useEffect(() => {
      mountedMaps.add(record);
      return () => void mountedMaps.delete(record);
    }, []);

    return (
      <OverlaysContext value={overlays}>
        <StandInMapView {...props} />
      </OverlaysContext>
    );
  }

  function getTopMap(): MapRecord {
    const record = [...mountedMaps].at(-1);
    if (!record) throw new Error('No MapView is mounted');
    return record.current;
  }

  function findOverlays(kind: MapOverlay['kind'], label: string): (readonly Coordinate[])[] {
    return [...getTopMap().overlays]
      .filter((overlay) => overlay.kind === kind && overlay.label === label)
      .map((overlay) => overlay.coordinates);
  }

  return {
    MapView,
    Marker: StandInMarker,
    Polyline: StandInPolyline,
    Circle: StandInCircle,
    getFocus: () => getTopMap().props.focus,
    isFollowing: () => getTopMap().props.isFollowing,
    getMarkerCoordinate: (label) => findOverlays('marker', label)[0]?.[0],
    getLineCoordinates: (label) => findOverlays('line', label)[0],
    getLines: (label) => findOverlays('line', label),
    simulatePan: () => getTopMap().props.onPan(),
  };
}
