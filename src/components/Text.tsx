import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[40px] leading-[48px] tracking-[-1px]',
  title: 'font-extrabold text-[26px] leading-[33px] tracking-[-0.5px]',
  heading: 'font-extrabold text-[21px] leading-[27px] tracking-[-0.3px]',
  button: 'font-extrabold text-[16px] leading-[22px]',
  strong: 'font-bold text-[16px] leading-[22px]',
  body: 'font-medium text-[15px] leading-[21px]',
  control: 'font-bold text-[14px] leading-[19px]',
  caption: 'font-medium text-[13px] leading-[18px]',
  captionStrong: 'font-bold text-[13px] leading-[18px]',
  label: 'font-bold text-[12px] uppercase leading-[16px] tracking-[0.8px]',
} as const;

// Large type grows less with the phone's text size, as the platforms' own styles do.
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  button: 1.4,
  strong: 1.6,
  label: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
