import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-field bg-control px-1 ${isDisabled ? 'opacity-70' : 'opacity-100'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.caption}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-tile px-1.5 py-1 ${isSelected ? 'bg-ink' : 'bg-transparent'}`}
            >
              <Text
                variant="control"
                color={isSelected ? 'brand' : 'neutralText'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
              {option.caption !== undefined && (
                <Text
                  variant="caption"
                  color={isSelected ? 'mutedOnInk' : 'muted'}
                  maxFontSizeMultiplier={1.4}
                >
                  {option.caption}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
