import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { MetricRow } from '@/components/MetricRow';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { getTrackMetrics } from './formatTrack';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackSlider } from './PlaybackSlider';
import { TripList } from './TripList';
import type { TrackQuery } from './useTrack';
import type { TripSelection } from './useTripSelection';

interface PanelMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

function PanelMessage({ icon, tone, title, message, children }: PanelMessageProps): ReactElement {
  return (
    <View className="min-h-[196px] justify-center gap-3 pt-2">
      <View aria-live="polite" className="items-center gap-1">
        <IconTile icon={icon} tone={tone} size={52} />
        <Text role="heading" variant="heading" className="mt-1.5 text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

function PanelSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the track" className="gap-3">
      <Skeleton className="h-16 rounded-button" />
      <Skeleton className="h-[60px] rounded-field" />
      <View className="flex-row gap-3">
        <Skeleton className="h-12 w-12 rounded-full" />
        <View className="flex-1">
          <Skeleton className="h-12 rounded-field" />
        </View>
      </View>
    </View>
  );
}

interface TrackPanelProps {
  query: TrackQuery;
  selection: TripSelection;
}

/** The part of the sheet below the period: the track's figures and playback, or why there are none. */
export function TrackPanel({ query, selection }: TrackPanelProps): ReactElement {
  const isOnline = useIsOnline();
  const { track, error, refetch } = query;
  const { selectedTrip, timeline, selectTrip } = selection;

  if (track && track.segments.length > 0) {
    return (
      <>
        {timeline.durationMs > 0 ? (
          <>
            <MetricRow metrics={getTrackMetrics(selectedTrip ?? track)} />
            <PlaybackSlider timeline={timeline} />
            <PlaybackControls />
          </>
        ) : (
          <PanelMessage
            icon="map-marker-question"
            tone="warning"
            title="Moved between reports"
            message="The tracker reported where your bike was, but not the way it took."
          />
        )}
        {track.segments.length > 1 && (
          <TripList track={track} selectedTrip={selectedTrip} onSelect={selectTrip} />
        )}
      </>
    );
  }
  // A cached empty track is not shown after a failure: the bike may have moved since.
  if (!isOnline) {
    return (
      <PanelMessage
        icon="cloud-off-outline"
        tone="neutral"
        title="You’re offline"
        message="The track will load as soon as you’re back online."
      />
    );
  }
  if (error) {
    return (
      <PanelMessage
        icon="cloud-alert"
        tone="danger"
        title="Couldn’t load the track"
        message={getErrorMessage(error)}
      >
        <Button label="Try again" icon="refresh" onPress={refetch} />
      </PanelMessage>
    );
  }
  if (!track) return <PanelSkeleton />;
  return (
    <PanelMessage
      icon="map-marker-path"
      tone="info"
      title="No movement in this period"
      message="Try another day or a longer period."
    />
  );
}
