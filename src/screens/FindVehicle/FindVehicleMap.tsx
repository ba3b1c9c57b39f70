import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { MapScreen } from '@/components/map/MapScreen';
import { MapTitle } from '@/components/map/MapTitle';

export const SCREEN_TITLE = 'Find Vehicle';

type FindVehicleMapProps = Omit<ComponentProps<typeof MapScreen>, 'header' | 'followButton'>;

export function FindVehicleMap(props: FindVehicleMapProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MapScreen
      header={<MapTitle title={SCREEN_TITLE} onBack={navigation.goBack} />}
      followButton={{ icon: 'fit-to-screen-outline', accessibilityLabel: 'Recentre the map' }}
      {...props}
    />
  );
}
