import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

// Mapbox's trademark, as its mapbox-gl package ships it. Its terms require it on the map.
const MAPBOX_LOGO = require('../../../../assets/images/mapbox-logo.png');

const LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback' },
];

/** Rests at the right above the sheet; the platform's own logo is at the left. */
export function MapboxAttribution({ bottomInset }: { bottomInset: number }): ReactElement {
  const { externalApps } = useServices();
  const openLink = (url: string): void => {
    externalApps.openUrl(url).catch(() => showErrorToast('Couldn’t open the page.'));
  };

  return (
    <View
      className="absolute right-2 items-end"
      style={{ bottom: bottomInset + 4, pointerEvents: 'box-none' }}
    >
      <Image accessibilityLabel="Mapbox" source={MAPBOX_LOGO} style={{ width: 88, height: 23 }} />
      <View className="flex-row gap-1.5 rounded-full bg-card px-2 opacity-90">
        {LINKS.map(({ label, url }) => (
          <Pressable key={url} role="link" hitSlop={{ top: 30 }} onPress={() => openLink(url)}>
            <Text variant="caption" allowFontScaling={false} style={{ fontSize: 11 }}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
