import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';

const EXPLANATION = 'An alarm that’s unread after a minute goes to your inbox, with a map link.';

interface EmailBackupLayoutProps extends Omit<ComponentProps<typeof ScrollScreen>, 'title'> {
  heading: string;
  message?: string;
}

export function EmailBackupLayout({
  heading,
  message = EXPLANATION,
  children,
  ...screenProps
}: EmailBackupLayoutProps): ReactElement {
  return (
    <ScrollScreen title="E-mail backup" {...screenProps}>
      <View className="gap-1 px-1 pt-1">
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}
