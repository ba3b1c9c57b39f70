import { useState, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { colors, fontFamilies } from '@/constants/theme';
import { projectCoordinate } from '@/utils/mapCamera';

import type { MapViewport } from './mapContext';
import { buildStreetLabels, buildTownPath, TOWN_CAMERA } from './town';

export const GROUND_COLOR = '#EDEFF3';
const AREA_COLORS = { park: '#D3EBD0', water: '#B3D7F2', building: '#DFE3EA' };
const ROAD_WIDTHS = { street: 10, mainRoad: 16 };
const ROAD_OUTLINE_COLOR = '#D9DEE6';
const MIN_LABEL_ZOOM = 15.3;

function buildShapes() {
  return {
    areas: Object.entries(AREA_COLORS).map(([kind, color]) => (
      <Path key={kind} d={buildTownPath(kind)} fill={color} />
    )),
    roads: [ROAD_OUTLINE_COLOR, colors.card].flatMap((color) =>
      Object.entries(ROAD_WIDTHS).map(([kind, width]) => (
        <Path
          key={kind + color}
          d={buildTownPath(kind)}
          fill="none"
          stroke={color}
          strokeWidth={color === ROAD_OUTLINE_COLOR ? width + 1.5 : width}
          strokeLinejoin="round"
        />
      )),
    ),
    labels: buildStreetLabels(),
  };
}

export function TownLayer({ camera, width, height }: MapViewport): ReactElement {
  const [{ areas, roads, labels }] = useState(buildShapes);
  const scale = 2 ** (camera.zoom - TOWN_CAMERA.zoom);
  const origin = projectCoordinate(camera, TOWN_CAMERA);
  const visibleLabels = labels
    .map((label) => ({ ...label, x: origin.x + label.x * scale, y: origin.y + label.y * scale }))
    .filter(({ x, y }) => Math.abs(x) < width / 2 + 40 && Math.abs(y) < height / 2 + 40);

  return (
    <Svg aria-hidden width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2})`}>
        <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
          {areas}
          {roads}
        </G>
        {camera.zoom >= MIN_LABEL_ZOOM &&
          visibleLabels.map(({ name, x, y, angleDegrees }, index) => (
            <Text
              key={index}
              transform={`translate(${x} ${y}) rotate(${angleDegrees})`}
              dy={3.5}
              textAnchor="middle"
              fontFamily={fontFamilies.medium}
              fontSize={10}
              fill={colors.muted}
            >
              {name}
            </Text>
          ))}
      </G>
    </Svg>
  );
}
