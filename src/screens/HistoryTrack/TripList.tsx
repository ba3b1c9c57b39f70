import type { ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';

import type { Track, TrackSegment } from '@/api/generated';
import { Text } from '@/components/Text';

import { formatShortDate, formatTrackDistance, formatTripTimes } from './formatTrack';

interface TripCardProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

function TripCard({ title, subtitle, isSelected, onPress }: TripCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 justify-center rounded-field border-[1.5px] px-3.5 py-2 active:opacity-70 ${isSelected ? 'border-ink bg-brandTint' : 'border-border bg-card'}`}
    >
      <Text variant="control" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="caption" color="neutralText" maxFontSizeMultiplier={1.5}>
        {subtitle}
      </Text>
    </Pressable>
  );
}

function summarizeTrips(track: Track): string {
  const tripCount = track.segments.filter(({ points }) => points.length > 1).length;
  if (tripCount === 0) return `${track.segments.length} positions`;
  return `${tripCount} ${tripCount === 1 ? 'trip' : 'trips'} · ${formatTrackDistance(track)}`;
}

interface TripListProps {
  track: Track;
  /** Undefined while the whole track is shown. */
  selectedTrip: TrackSegment | undefined;
  onSelect: (trip: TrackSegment | undefined) => void;
}

export function TripList({ track, selectedTrip, onSelect }: TripListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Trips"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      <TripCard
        title="All trips"
        subtitle={summarizeTrips(track)}
        isSelected={selectedTrip === undefined}
        onPress={() => onSelect(undefined)}
      />
      {track.segments.map((trip) => (
        <TripCard
          key={trip.points[0]!.ts}
          title={formatTripTimes(trip)}
          subtitle={`${formatShortDate(trip.points[0]!.ts)} · ${trip.points.length === 1 ? 'one position' : formatTrackDistance(trip)}`}
          isSelected={trip === selectedTrip}
          onPress={() => onSelect(trip)}
        />
      ))}
    </ScrollView>
  );
}
