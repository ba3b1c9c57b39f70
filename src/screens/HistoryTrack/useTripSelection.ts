import { useMemo, useState } from 'react';

import type { Track, TrackSegment } from '@/api/generated';

import { buildTimeline, type Timeline } from './timeline';

export interface TripSelection {
  /** Undefined while the whole track is shown. */
  selectedTrip: TrackSegment | undefined;
  /** The segments that the map draws and playback follows. */
  segments: readonly TrackSegment[];
  timeline: Timeline;
  /** Changes on every choice, also a repeated one. */
  selectionKey: string;
  selectTrip: (trip: TrackSegment | undefined) => void;
}

export function useTripSelection(track: Track | undefined): TripSelection {
  // A trip is identified by its first fix, which a refetch of the track preserves.
  const [startTs, setStartTs] = useState<string>();
  const [selectionCount, setSelectionCount] = useState(0);
  const selectedTrip = track?.segments.find(({ points }) => points[0]?.ts === startTs);
  const segments = useMemo(
    () => (selectedTrip ? [selectedTrip] : (track?.segments ?? [])),
    [track, selectedTrip],
  );
  const timeline = useMemo(() => buildTimeline(segments), [segments]);

  return {
    selectedTrip,
    segments,
    timeline,
    selectionKey: String(selectionCount),
    selectTrip: (trip) => {
      setStartTs(trip?.points[0]?.ts);
      setSelectionCount(selectionCount + 1);
    },
  };
}
