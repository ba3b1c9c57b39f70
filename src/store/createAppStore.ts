import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';

import { api } from '@/api/api';
import { sessionEnded } from '@/api/baseApi';
import type { AppServices } from '@/services/AppServices';

import { alarmsPersistTransform } from './alarmsSlice';
import type { AppDispatch } from './hooks';
import { PERSISTED_SLICES, rootReducer, type RootState } from './rootReducer';
import { restoreSession } from './sessionThunks';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const signOutListener = createListenerMiddleware();
  signOutListener.startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await services.tokenStorage.deleteToken();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  });

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'cache',
        version: 1,
        storage: services.cacheStorage,
        whitelist: PERSISTED_SLICES.map((slice) => slice.name),
        transforms: [alarmsPersistTransform],
        // The default discards the cache when reading it takes over 5 s.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The API cache holds tracks of thousands of points, which these checks would traverse.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], ignoreState: true, warnAfter: Infinity },
      })
        .prepend(signOutListener.middleware)
        .concat(api.middleware),
  });

  persistStore(store, null, () => void store.dispatch(restoreSession()));
  return store;
}
