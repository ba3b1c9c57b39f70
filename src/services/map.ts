import type { ComponentType, ReactNode } from 'react';

import type { Coordinate } from '@/utils/geodesy';
import type { MapInsets } from '@/utils/mapCamera';

export interface MapViewProps {
  /** The coordinates that the camera frames while `isFollowing` is true. */
  focus: readonly Coordinate[];
  isFollowing: boolean;
  insets: MapInsets;
  onPan: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Width and height in points. The content is centred on `coordinate`. */
  size: number;
  accessibilityLabel: string;
  /** Animates changes of `coordinate`; without it the marker moves at once. */
  shouldAnimate?: boolean;
  /** Must change whenever `children` look different, because Android draws them to a bitmap. */
  appearanceKey?: string;
  zIndex?: number;
  children: ReactNode;
}

export interface MapPolylineProps {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
  zIndex?: number;
  /** Names the line in the preview and in tests; phones expose no label for a line. */
  accessibilityLabel: string;
}

export interface MapCircleProps {
  center: Coordinate;
  radiusMeters: number;
  /** The fill colour, with its alpha. */
  color: string;
  /** Names the circle in the preview and in tests. */
  accessibilityLabel?: string;
}

/** Marker, Polyline and Circle may be rendered at any depth below MapView. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
}
