import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

import { buildShareMessage, buildWalkingDirectionsUrl } from './mapLinks';
import type { VehicleTarget } from './useVehicleTarget';

interface VehicleActionsProps {
  nickname: string;
  target: VehicleTarget;
  /** False while another button of the sheet is the main action. */
  isPrimary: boolean;
}

export function VehicleActions({ nickname, target, isPrimary }: VehicleActionsProps): ReactElement {
  const { externalApps } = useServices();

  function openDirections(): void {
    externalApps
      .openUrl(buildWalkingDirectionsUrl(target.coordinate))
      .catch(() => showErrorToast('Couldn’t open a maps app.'));
  }

  function sharePosition(): void {
    externalApps
      .shareText(buildShareMessage(nickname, target))
      .catch(() => showErrorToast('Couldn’t share the position.'));
  }

  return (
    <View className="flex-row gap-2.5">
      <Button
        label="Open in maps"
        icon="walk"
        variant={isPrimary ? 'primary' : 'secondary'}
        className="flex-1"
        onPress={openDirections}
      />
      <Pressable
        role="button"
        aria-label="Share your bike’s position"
        onPress={sharePosition}
        className="w-14 items-center justify-center rounded-button bg-control active:opacity-75"
      >
        <Icon name={Platform.OS === 'ios' ? 'export-variant' : 'share-variant'} />
      </Pressable>
    </View>
  );
}
