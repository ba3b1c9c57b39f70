import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './Button';

export function FindVehicleButton({ imei }: { imei: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon="navigation-variant"
      label="Find Vehicle"
      onPress={() => navigation.navigate('FindVehicle', { imei })}
    />
  );
}
