import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-ink', content: 'brand' },
  secondary: { background: 'bg-control', content: 'ink' },
  danger: { background: 'bg-dangerTint', content: 'dangerText' },
  plain: { background: 'bg-transparent', content: 'ink' },
} as const;
const DISABLED_VARIANT = { background: 'bg-border', content: 'neutral' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactElement {
  const { background, content } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center gap-2.5 rounded-button px-4 py-2 active:opacity-75 ${background} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <Text variant="button" color={content} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
