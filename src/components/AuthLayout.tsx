import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

interface AuthLayoutProps {
  title: string;
  /** The link to the other form. */
  link: { prompt: string; label: string; onPress: () => void };
  /** Sets the logo beside the name, which leaves room for a longer form. */
  isCompact?: boolean;
  children: ReactNode;
}

function Brand({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View className={`grow justify-center px-7 py-5 ${isCompact ? 'gap-2' : 'gap-1'}`}>
      <View className={isCompact ? 'flex-row items-center gap-3' : 'gap-5'}>
        <View
          className={`items-center justify-center bg-ink ${isCompact ? 'h-14 w-14 rounded-field' : 'h-[84px] w-[84px] rounded-[28px]'}`}
        >
          <Icon name="motorbike" size={isCompact ? 34 : 50} color="brand" />
        </View>
        <Text variant="display" allowFontScaling={false}>
          Sidestand
        </Text>
      </View>
      <Text maxFontSizeMultiplier={1.3}>Walk away. We’ll watch the bike.</Text>
    </View>
  );
}

export function AuthLayout({
  title,
  link,
  isCompact = false,
  children,
}: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View className="flex-1 overflow-hidden bg-brand" style={{ paddingTop: insets.top }}>
      <View className="absolute -right-24 -top-24 h-80 w-80 rounded-full bg-brandLight" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <Brand isCompact={isCompact || isShortWindow} />
          <View
            className="rounded-t-sheet bg-card px-gutter pt-6"
            style={[shadows.sheet, { paddingBottom: insets.bottom + 4 }]}
          >
            <View className="gap-3">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </View>
            <Pressable
              role="button"
              aria-label={link.label}
              onPress={link.onPress}
              className="mt-1 min-h-12 flex-row flex-wrap content-center justify-center gap-x-1.5 active:opacity-60"
            >
              <Text color="muted">{link.prompt}</Text>
              <Text variant="strong">{link.label}</Text>
            </Pressable>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
