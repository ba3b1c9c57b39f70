import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../AppServices';

export function createNativeConnectivity(): Connectivity {
  // NetInfo's reachability probe requests a third-party host; the app only needs the link state.
  configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which must not disable the forms.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
