import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, shadows, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Adds a shadow, for a banner over the map. */
  isFloating?: boolean;
}

export function Banner({ tone, icon, message, action, isFloating }: BannerProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <Animated.View entering={FadeIn}>
      <View
        className="min-h-12 flex-row items-center gap-2.5 rounded-field px-4"
        style={[{ backgroundColor: colors[tint] }, isFloating && shadows.floating]}
      >
        <Icon name={icon} size={20} color={text} />
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
          <Text
            role="alert"
            aria-live="polite"
            variant="control"
            color={text}
            maxFontSizeMultiplier={1.5}
            className="shrink grow basis-32 py-2.5"
          >
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={action.onPress}
              className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
            >
              <Text
                variant="control"
                color={text}
                maxFontSizeMultiplier={1.5}
                className="underline"
              >
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </View>
    </Animated.View>
  );
}
