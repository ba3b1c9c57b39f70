import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

import { version } from '../../../package.json';

const CREDITS = [
  {
    icon: 'map-outline',
    title: '© Mapbox',
    subtitle: 'Map images',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    icon: 'road-variant',
    title: '© OpenStreetMap contributors',
    subtitle: 'Map data and street addresses, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'city-variant-outline',
    title: 'GeoNames',
    subtitle: 'Town names, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { externalApps } = useServices();

  return (
    <ScrollScreen title="About" onBack={navigation.goBack}>
      <View className="items-center gap-1 py-4">
        <View className="mb-3 rounded-[28px] bg-ink p-4">
          <Icon name="motorbike" size={52} color="brand" />
        </View>
        <Text variant="title">Sidestand</Text>
        <Text selectable color="muted">
          Version {version}
        </Text>
      </View>
      <Card title="Maps and addresses">
        {CREDITS.map(({ icon, title, subtitle, url }) => (
          <ListRow
            key={url}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone="neutral" />}
            trailing={<Icon name="open-in-new" size={20} color="muted" />}
            onPress={() =>
              externalApps.openUrl(url).catch(() => showErrorToast('Couldn’t open the page.'))
            }
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
