import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Pill({ tone, icon, label }: PillProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full py-1.5 pl-2.5 pr-3"
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={17} color={text} />
      <Text variant="control" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
