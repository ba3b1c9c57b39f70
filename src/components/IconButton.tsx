import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { shadows } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  floating: { background: 'bg-card', content: 'ink', shadow: shadows.floating },
  light: { background: 'bg-card', content: 'ink', shadow: undefined },
  filled: { background: 'bg-control', content: 'ink', shadow: undefined },
  dark: { background: 'bg-ink', content: 'brand', shadow: undefined },
  plain: { background: 'bg-transparent', content: 'muted', shadow: undefined },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'floating',
}: IconButtonProps): ReactElement {
  const { background, content, shadow } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${background}`}
      style={shadow}
    >
      <Icon name={icon} size={24} color={content} />
    </Pressable>
  );
}
