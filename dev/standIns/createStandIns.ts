import type { Storage } from 'redux-persist';

import { createBarcodeScannerStandIn } from './barcodeScanner';
import { createConnectivityStandIn } from './connectivity';
import { createDateTimePickerStandIn } from './dateTimePicker';
import { createExternalAppsStandIn } from './externalApps';
import { createImagePickerStandIn } from './imagePicker';
import { createMapStandIn } from './map/createMapStandIn';
import { createPhoneLocationStandIn } from './phoneLocation';
import { createTokenStorageStandIn } from './storage';

/** The stand-ins that the preview and the component tests share. Each also has its own controls. */
export function createStandIns<CacheStorage extends Storage>(storage: CacheStorage) {
  return {
    tokenStorage: createTokenStorageStandIn(storage),
    cacheStorage: storage,
    connectivity: createConnectivityStandIn(),
    map: createMapStandIn(),
    barcodeScanner: createBarcodeScannerStandIn(),
    phoneLocation: createPhoneLocationStandIn(),
    externalApps: createExternalAppsStandIn(),
    imagePicker: createImagePickerStandIn(),
    dateTimePicker: createDateTimePickerStandIn(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
