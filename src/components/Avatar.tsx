import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { Icon } from './Icon';

const PLACEHOLDER_ICONS = { device: 'motorbike', user: 'racing-helmet' } as const;

interface AvatarProps {
  kind: keyof typeof PLACEHOLDER_ICONS;
  /** A path on the API. The icon shows when it is null and until the image has loaded. */
  avatarUrl: string | null;
  size: number;
  onDisplay?: () => void;
}

export function Avatar({ kind, avatarUrl, size, onDisplay }: AvatarProps): ReactElement {
  const { httpClient } = useServices();
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full bg-ink"
      style={{ width: size, height: size }}
    >
      <Icon name={PLACEHOLDER_ICONS[kind]} size={Math.round(size * 0.56)} color="brand" />
      {avatarUrl !== null && (
        <Image
          accessibilityLabel="Photo"
          source={httpClient.getUri({ url: avatarUrl })}
          style={StyleSheet.absoluteFill}
          onDisplay={onDisplay}
        />
      )}
    </View>
  );
}
