import { AppState } from 'react-native';

import { api } from '@/api/api';
import type { Connectivity } from '@/services/AppServices';

import type { AppDispatch } from './hooks';
import type { RootState } from './rootReducer';

export const selectIsOnline = (state: RootState): boolean => state.api.config.online;
export const selectIsInForeground = (state: RootState): boolean => state.api.config.focused;

/**
 * Feeds connectivity and foreground changes to RTK Query, which stores them and refetches on
 * return. Returns the unsubscribe function.
 */
export function watchEnvironment(dispatch: AppDispatch, connectivity: Connectivity): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
    dispatch(isOnline ? onOnline() : onOffline());
  });

  // iOS is "inactive" under a permission prompt or the control centre, while still visible.
  if (AppState.currentState === 'background') dispatch(onFocusLost());
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') dispatch(onFocus());
    if (appState === 'background') dispatch(onFocusLost());
  });

  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
