import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';

/** What a map screen shows while it has nothing to put on the map. */
export function MessagePage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <Header title={title} onBack={navigation.goBack} />
      {children}
    </View>
  );
}
