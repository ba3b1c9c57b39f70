import { useState, type ReactElement } from 'react';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { MapScreen } from '@/components/map/MapScreen';
import { MapTitle } from '@/components/map/MapTitle';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getCoordinate, type Coordinate } from '@/utils/geodesy';

import type { Period } from './period';
import { PeriodPicker } from './PeriodPicker';
import { PlaybackProvider } from './PlaybackProvider';
import { TrackLayer } from './TrackLayer';
import { TrackPanel } from './TrackPanel';
import type { TrackQuery } from './useTrack';
import { useTripSelection } from './useTripSelection';

/** Says that the track on screen may be out of date. */
function StaleTrackBanner({ query }: { query: TrackQuery }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner />;
  if (!query.error) return null;
  return (
    <Banner
      isFloating
      tone="warning"
      icon="cloud-alert"
      message="Couldn’t update the track."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

interface TrackViewProps {
  title: string;
  device: Device;
  query: TrackQuery;
  period: Period;
  onPeriodChange: (period: Period) => void;
  onBack: () => void;
}

export function TrackView({
  title,
  device,
  query,
  period,
  onPeriodChange,
  onBack,
}: TrackViewProps): ReactElement {
  const selection = useTripSelection(query.track);
  const { selectedTrip, segments, timeline, selectionKey, selectTrip } = selection;
  const hasMovement = segments.length > 0;
  const lastCoordinate = getCoordinate(device);
  const deviceFocus = lastCoordinate ? [lastCoordinate] : [];
  // Holds the camera still until the next period's track arrives.
  const [previousFocus, setPreviousFocus] = useState<readonly Coordinate[]>();
  const focus = hasMovement ? timeline.points : (!query.track && previousFocus) || deviceFocus;

  function changePeriod(nextPeriod: Period): void {
    setPreviousFocus(focus);
    selectTrip(undefined);
    onPeriodChange(nextPeriod);
  }

  return (
    <PlaybackProvider
      durationMs={timeline.durationMs}
      resetKey={selectionKey}
      shouldPlayOnReset={selectedTrip !== undefined}
    >
      <MapScreen
        focus={focus}
        focusKey={selectionKey}
        followButton={{ icon: 'fit-to-screen-outline', accessibilityLabel: 'Show the whole track' }}
        header={<MapTitle title={title} onBack={onBack} />}
        banners={hasMovement && <StaleTrackBanner query={query} />}
        mapContent={hasMovement && <TrackLayer segments={segments} timeline={timeline} />}
      >
        <PeriodPicker period={period} onChange={changePeriod} />
        <TrackPanel query={query} selection={selection} />
      </MapScreen>
    </PlaybackProvider>
  );
}
