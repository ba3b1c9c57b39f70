import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { FONT_ASSETS } from './constants/fonts';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore } from './store/createAppStore';
import { watchEnvironment } from './store/environment';

export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => watchEnvironment(store.dispatch, services.connectivity), [store, services]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="dark" />
            <ErrorBoundary>{(areFontsLoaded || fontError) && <RootNavigator />}</ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
