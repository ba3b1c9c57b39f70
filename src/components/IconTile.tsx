import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 46 }: IconTileProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}
