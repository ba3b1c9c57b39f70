import type { TrackSegment } from '@/api/generated';
import { interpolateCoordinate, type Coordinate } from '@/utils/geodesy';

/** The number of steps between fixes in one chunk of the travelled line. */
export const CHUNK_STEP_COUNT = 64;

export interface TimelinePoint extends Coordinate {
  epochMs: number;
  /** Playback time, which omits the gaps between segments. */
  elapsedMs: number;
  speedKmh: number;
}

interface LineChunk {
  /** The index in `Timeline.points` of the chunk's first point. */
  startIndex: number;
  points: TimelinePoint[];
}

export interface Timeline {
  points: TimelinePoint[];
  /** Consecutive chunks of one segment share a point; no chunk spans a gap. */
  chunks: LineChunk[];
  durationMs: number;
}

export interface PlaybackFrame {
  coordinate: Coordinate;
  epochMs: number;
  speedKmh: number;
  /** The index of the last point that playback has reached. */
  pointIndex: number;
}

function buildSegmentPoints({ points }: TrackSegment, startElapsedMs: number): TimelinePoint[] {
  const startEpochMs = Date.parse(points[0]!.ts);
  return points.map(({ ts, lat, lng, speedKmh }) => {
    const epochMs = Date.parse(ts);
    return { lat, lng, speedKmh, epochMs, elapsedMs: startElapsedMs + epochMs - startEpochMs };
  });
}

export function buildTimeline(segments: readonly TrackSegment[]): Timeline {
  const timeline: Timeline = { points: [], chunks: [], durationMs: 0 };
  for (const segment of segments) {
    const points = buildSegmentPoints(segment, timeline.durationMs);
    for (let index = 0; index < Math.max(1, points.length - 1); index += CHUNK_STEP_COUNT) {
      timeline.chunks.push({
        startIndex: timeline.points.length + index,
        points: points.slice(index, index + CHUNK_STEP_COUNT + 1),
      });
    }
    timeline.points.push(...points);
    timeline.durationMs = points.at(-1)!.elapsedMs;
  }
  return timeline;
}

/** Binary search for the last point at or before `elapsedMs`. */
function findPointIndex(points: readonly TimelinePoint[], elapsedMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (points[middleIndex]!.elapsedMs <= elapsedMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/**
 * Interpolates a non-empty timeline at `elapsedMs`. The two points either side of a gap have the
 * same `elapsedMs`, so no frame lies between them.
 */
export function getFrame({ points }: Timeline, elapsedMs: number): PlaybackFrame {
  const pointIndex = findPointIndex(points, elapsedMs);
  const from = points[pointIndex]!;
  const to = points[pointIndex + 1] ?? from;
  const fraction = to === from ? 0 : (elapsedMs - from.elapsedMs) / (to.elapsedMs - from.elapsedMs);
  return {
    coordinate: interpolateCoordinate(from, to, fraction),
    epochMs: from.epochMs + (to.epochMs - from.epochMs) * fraction,
    speedKmh: from.speedKmh + (to.speedKmh - from.speedKmh) * fraction,
    pointIndex,
  };
}

/** Splits the travelled line into whole chunks and the tail that ends at the frame's coordinate. */
export function getTraveledLine(
  { chunks }: Timeline,
  { pointIndex, coordinate }: PlaybackFrame,
): { completedChunkCount: number; tail: Coordinate[] } {
  const chunkIndex = chunks.findLastIndex(({ startIndex }) => startIndex <= pointIndex);
  const { startIndex, points } = chunks[chunkIndex]!;
  return {
    completedChunkCount: chunkIndex,
    tail: [...points.slice(0, pointIndex - startIndex + 1), coordinate],
  };
}
