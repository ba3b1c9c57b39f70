import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon: IconName;
  error?: string;
  hint?: string;
  /** Shown at the end of the field, such as "14/15". */
  counter?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  counter,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const normalBorder = isFocused ? 'border-ink' : 'border-border';

  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      <View
        className={`min-h-14 flex-row items-center gap-3 rounded-field border-[1.5px] bg-card pl-4 pr-1 ${error ? 'border-danger' : normalBorder}`}
      >
        <Icon name={icon} color="muted" />
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          secureTextEntry={isPassword && !isRevealed}
          className="min-w-0 flex-1 self-stretch py-3 pr-2 font-medium text-[16px] text-ink"
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {counter !== undefined && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} className="pr-3">
            {counter}
          </Text>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="dangerText" className="px-1">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
