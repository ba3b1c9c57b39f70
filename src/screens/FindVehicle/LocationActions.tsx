import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import type { NoRouteReason } from './noRouteReason';

interface LocationActionsProps {
  reason: NoRouteReason;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
  onRetry: () => void;
}

/** The buttons that resolve `reason`. */
export function LocationActions({
  reason,
  onRequestAccess,
  onOpenSettings,
  onRetry,
}: LocationActionsProps): ReactElement | null {
  switch (reason) {
    case 'denied':
      return (
        <View className="flex-row flex-wrap gap-2.5">
          <Button label="Allow location" className="grow" onPress={onRequestAccess} />
          <Button
            label="Open Settings"
            variant="secondary"
            className="grow"
            onPress={onOpenSettings}
          />
        </View>
      );
    case 'blocked':
    case 'servicesOff':
      return <Button label="Open Settings" icon="cog" onPress={onOpenSettings} />;
    case 'timedOut':
      return <Button label="Try again" icon="refresh" onPress={onRetry} />;
    case 'asking':
    case 'waiting':
      return null;
  }
}
