import { memo, type ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { getFrame, type Timeline } from './timeline';

const GRAPH_HEIGHT = 32;
const INTERVAL_COUNT = 120;
/** Keeps a walking pace from filling the graph's height. */
const MIN_SCALE_KMH = 20;

export const SpeedGraph = memo(function SpeedGraph({
  timeline,
}: {
  timeline: Timeline;
}): ReactElement {
  const speedsKmh = Array.from(
    { length: INTERVAL_COUNT + 1 },
    (_, index) => getFrame(timeline, (timeline.durationMs * index) / INTERVAL_COUNT).speedKmh,
  );
  const scaleKmh = Math.max(MIN_SCALE_KMH, ...speedsKmh);
  const vertices = speedsKmh.map(
    (speedKmh, index) => `${index},${(GRAPH_HEIGHT * (1 - speedKmh / scaleKmh)).toFixed(1)}`,
  );
  return (
    <Svg
      width="100%"
      height={GRAPH_HEIGHT}
      viewBox={`0 0 ${INTERVAL_COUNT} ${GRAPH_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Polygon
        points={`0,${GRAPH_HEIGHT} ${vertices.join(' ')} ${INTERVAL_COUNT},${GRAPH_HEIGHT}`}
        fill={colors.brand}
        fillOpacity={0.4}
      />
    </Svg>
  );
});
