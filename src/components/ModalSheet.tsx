import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  /** Called once the sheet can take the keyboard's focus. */
  onShow?: () => void;
  children: ReactNode;
}

/** A sheet over a dimmed screen. It is open for as long as it is mounted. */
export function ModalSheet({
  title,
  onClose,
  onShow,
  children,
}: ModalSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  // On iOS a Modal stays above a screen that opens later, such as the alarm of a tapped notification.
  if (!useIsFocused()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
            className="min-h-12 grow"
          />
          <View className="shrink overflow-hidden rounded-t-sheet bg-card">
            <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
              <View className="gap-3 px-gutter pt-6" style={{ paddingBottom: insets.bottom + 12 }}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
