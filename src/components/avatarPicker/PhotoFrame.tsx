import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_SIZE = 280;
const MAX_WINDOW_HEIGHT_SHARE = 0.34;

/** The circle in which an avatar shows, at a size that leaves room for the sheet's buttons. */
export function PhotoFrame({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height * MAX_WINDOW_HEIGHT_SHARE));
  return (
    <View className="my-1 self-center rounded-full bg-brand p-1.5">
      <View className="overflow-hidden rounded-full bg-ink" style={{ width: size, height: size }}>
        {children}
      </View>
    </View>
  );
}
