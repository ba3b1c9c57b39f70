import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { useSystemBack } from './useSystemBack';

interface ScrollScreenProps {
  title: string;
  onBack?: () => void;
  /** The main action. It rests at the bottom of the screen and scrolls when the content overflows. */
  footer?: ReactNode;
  /** Keeps `footer` in view. Only for a screen without a keyboard, which needs that space. */
  isFooterPinned?: boolean;
  children: ReactNode;
}

/** A stack screen with the gold header, whose content stays clear of the keyboard. */
export function ScrollScreen({
  title,
  onBack,
  footer,
  isFooterPinned = false,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  useSystemBack(onBack);
  const paddingBottom = insets.bottom + 12;
  return (
    <View className="flex-1 bg-page">
      {/* Android is edge-to-edge, so neither platform resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header title={title} onBack={onBack} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View
            className="grow gap-4 px-gutter pt-4"
            style={{ paddingBottom: isFooterPinned ? 12 : paddingBottom }}
          >
            {children}
            {footer && !isFooterPinned && <View className="mt-auto gap-2.5 pt-2">{footer}</View>}
          </View>
        </ScrollView>
        {isFooterPinned && (
          <View className="px-gutter pt-2" style={{ paddingBottom }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
