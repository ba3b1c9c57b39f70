import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="rounded-b-sheet bg-brand px-gutter pb-4"
      style={{ paddingTop: insets.top + 12 }}
    >
      <View className="min-h-12 flex-row items-center gap-3">
        {onBack && (
          <IconButton
            variant="light"
            icon="arrow-left"
            accessibilityLabel="Back"
            onPress={onBack}
          />
        )}
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}
