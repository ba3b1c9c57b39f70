import { memo, type ReactElement } from 'react';

import type { TrackSegment } from '@/api/generated';
import { colors } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

import { usePlaybackTimeMs, usePlayback } from './PlaybackProvider';
import { getFrame, getTraveledLine, type Timeline } from './timeline';
import { TrackPin } from './TrackPin';

const LINE_WIDTH = 5;

interface TraveledLineProps {
  coordinates: readonly Coordinate[];
}

const TraveledLine = memo(function TraveledLine({ coordinates }: TraveledLineProps) {
  const { Polyline } = useServices().map;
  return (
    <Polyline
      coordinates={coordinates}
      color={colors.ink}
      width={LINE_WIDTH}
      zIndex={2}
      accessibilityLabel="Travelled line"
    />
  );
});

/** A completed chunk keeps its `coordinates`, so a frame sends the map only the tail and the pin. */
function PlaybackLayer({ timeline }: { timeline: Timeline }): ReactElement {
  const frame = getFrame(timeline, usePlaybackTimeMs());
  const { completedChunkCount, tail } = getTraveledLine(timeline, frame);
  return (
    <>
      {timeline.chunks.slice(0, completedChunkCount).map(({ startIndex, points }) => (
        <TraveledLine key={startIndex} coordinates={points} />
      ))}
      <TraveledLine coordinates={tail} />
      <TrackPin kind="playback" coordinate={frame.coordinate} />
    </>
  );
}

interface TrackLayerProps {
  segments: readonly TrackSegment[];
  timeline: Timeline;
}

export function TrackLayer({ segments, timeline }: TrackLayerProps): ReactElement {
  const { Polyline } = useServices().map;
  const { hasStarted } = usePlayback();
  return (
    <>
      {segments.map(({ points }) =>
        points.length === 1 ? (
          <TrackPin key={points[0]!.ts} kind="isolatedFix" coordinate={points[0]!} />
        ) : (
          <Polyline
            key={points[0]!.ts}
            coordinates={points}
            color={hasStarted ? colors.disabled : colors.ink}
            width={LINE_WIDTH}
            zIndex={1}
            accessibilityLabel="Trip line"
          />
        ),
      )}
      <TrackPin kind="start" coordinate={timeline.points[0]!} />
      <TrackPin kind="end" coordinate={timeline.points.at(-1)!} />
      {hasStarted && <PlaybackLayer timeline={timeline} />}
    </>
  );
}
