import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet over a dimmed screen. It is open for as long as it is mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable role="button" aria-label="Close" onPress={onClose} className="min-h-12 grow" />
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
