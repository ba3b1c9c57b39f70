import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The full-height view of an empty, error or expired state. */
export function MessageView({ icon, title, message, children }: MessageViewProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-gutter">
      <View className={`rounded-full bg-brandTint ${isCompact ? 'p-3' : 'p-5'}`}>
        <View
          className={`items-center justify-center rounded-full bg-brand ${isCompact ? 'h-16 w-16' : 'h-[88px] w-[88px]'}`}
        >
          <Icon name={icon} size={isCompact ? 34 : 44} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-72 text-center">
        {message}
      </Text>
      {children && <View className="mt-5 gap-2.5 self-stretch">{children}</View>}
    </ScrollView>
  );
}
