import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, tones, type ColorName, type Tone } from '@/constants/theme';

interface SummaryRowProps {
  graphic: ReactNode;
  caption?: string;
  /** The headline. */
  children: ReactNode;
}

/** The first row of the sheet, in every state. */
export function SummaryRow({ graphic, caption, children }: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      {graphic}
      <View className="flex-1 gap-0.5">
        {children}
        {caption !== undefined && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

export function SummaryCircle({
  color,
  children,
}: {
  color: ColorName;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className="h-[68px] w-[68px] items-center justify-center rounded-full"
      style={{ backgroundColor: colors[color] }}
    >
      {children}
    </View>
  );
}

/** Replaces the direction arrow when there is no direction to show. */
export function SummaryIcon({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <SummaryCircle color={tint}>
      <Icon name={icon} size={34} color={text} />
    </SummaryCircle>
  );
}
