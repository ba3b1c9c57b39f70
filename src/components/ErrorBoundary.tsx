import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from './Button';
import { MessageView } from './MessageView';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <MessageView
        icon="wrench-outline"
        title="Something went wrong"
        message="This screen stopped working. Your tracker is still watching the bike."
      >
        <Button label="Back to Home" onPress={() => resetErrorBoundary()} />
      </MessageView>
    </View>
  );
}

/** Resetting mounts `children` again, which returns navigation to its first screen. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ReactErrorBoundary FallbackComponent={ErrorFallback} onError={() => hideSplashScreen()}>
      {children}
    </ReactErrorBoundary>
  );
}
