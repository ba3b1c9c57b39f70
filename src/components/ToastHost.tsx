import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Tone } from '@/constants/theme';

import { Banner } from './Banner';
import type { IconName } from './Icon';

function renderToast(tone: Tone, icon: IconName, message?: string): ReactElement {
  return (
    <View className="w-full px-gutter">
      <Banner isFloating tone={tone} icon={icon} message={message ?? ''} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && renderToast('success', 'check-circle', text1),
  info: ({ text1, isVisible }) => isVisible && renderToast('info', 'information', text1),
  error: ({ text1, isVisible }) => isVisible && renderToast('critical', 'alert-circle', text1),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
