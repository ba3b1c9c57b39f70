import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getStoredState } from 'redux-persist';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { LocationAccess } from '@/services/phoneLocation';
import { selectSelectedDevice } from '@/store/devicesSlice';
import type { RootState } from '@/store/rootReducer';
import { getCoordinate, getDestination, type Coordinate } from '@/utils/geodesy';

import type { PhoneLocationStandIn } from '../standIns/phoneLocation';

const STEP_INTERVAL_MS = 1_000;
const START_PATH = { bearingDegrees: 215, distanceMeters: 800 };
const TURN_DEGREES = 30;

const ACCESS_OPTIONS: { value: LocationAccess; label: string }[][] = [
  [
    { value: 'undetermined', label: 'Not asked' },
    { value: 'precise', label: 'Precise' },
    { value: 'approximate', label: 'Approximate' },
  ],
  [
    { value: 'denied', label: 'Denied' },
    { value: 'blocked', label: 'Blocked' },
    { value: 'servicesOff', label: 'Services off' },
  ],
];

/** The panel is outside the app's store, so it reads the selected bike from the persisted cache. */
async function loadBikeCoordinate(): Promise<Coordinate | null> {
  const cache = await getStoredState({ key: 'cache', storage: AsyncStorage });
  const state = cache as RootState | undefined;
  const device = state && selectSelectedDevice(state);
  return device ? getCoordinate(state.positions[device.imei]?.position ?? device) : null;
}

export function LocationControls({
  phoneLocation,
}: {
  phoneLocation: PhoneLocationStandIn;
}): ReactElement {
  const [access, setAccess] = useState(phoneLocation.access);
  const [isWalking, setIsWalking] = useState(false);

  useEffect(() => {
    const timer = setInterval(async () => {
      // The app's prompt also changes the access.
      setAccess(phoneLocation.access);
      const bikeCoordinate = isWalking && (await loadBikeCoordinate());
      if (bikeCoordinate) phoneLocation.stepTowards(bikeCoordinate);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWalking, phoneLocation]);

  function selectAccess(selectedAccess: LocationAccess): void {
    phoneLocation.setAccess(selectedAccess);
    setAccess(selectedAccess);
  }

  async function moveToStart(): Promise<void> {
    const bikeCoordinate = await loadBikeCoordinate();
    if (bikeCoordinate) phoneLocation.moveTo(getDestination(bikeCoordinate, START_PATH));
  }

  function turnBy(degrees: number): void {
    phoneLocation.turnTo(((phoneLocation.headingDegrees ?? 0) + degrees + 360) % 360);
  }

  const actions = [
    { label: 'Stand 800 m from the bike', onPress: moveToStart },
    {
      label: isWalking ? 'Stop walking' : 'Walk towards the bike',
      onPress: () => setIsWalking(!isWalking),
    },
    { label: 'Turn left', onPress: () => turnBy(-TURN_DEGREES) },
    { label: 'Turn right', onPress: () => turnBy(TURN_DEGREES) },
    { label: 'No compass', onPress: () => phoneLocation.turnTo(null) },
    { label: 'No signal', onPress: () => phoneLocation.moveTo(null) },
  ];

  return (
    <Card title="Location stand-in">
      <View className="gap-2 py-4">
        {ACCESS_OPTIONS.map((options, rowIndex) => (
          <SegmentedControl
            key={rowIndex}
            accessibilityLabel="Location access"
            options={options}
            value={access}
            onChange={selectAccess}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2 py-4">
        {actions.map((action, index) => (
          <Button key={index} variant="secondary" className="min-w-[45%] grow" {...action} />
        ))}
      </View>
    </Card>
  );
}
