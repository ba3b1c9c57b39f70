import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function MapTitle({ title, onBack }: { title: string; onBack: () => void }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2.5">
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={onBack} />
      <View
        className="min-h-12 shrink justify-center rounded-full bg-card px-[18px]"
        style={shadows.floating}
      >
        <Text role="heading" variant="button" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
    </View>
  );
}
