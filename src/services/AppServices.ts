import type { AxiosInstance } from 'axios';
import type { Storage } from 'redux-persist';

import type { BarcodeScanner } from './barcodeScanner';
import type { DateTimePicker } from './dateTimePicker';
import type { ExternalApps } from './externalApps';
import type { ImagePicker } from './imagePicker';
import type { MapService } from './map';
import type { PhoneLocation } from './phoneLocation';
import type { PushServices } from './push/pushServices';

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CoreServices {
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  cacheStorage: Storage;
  connectivity: Connectivity;
}

/** Everything that needs a phone, or that a test must control. The entry point supplies it. */
export interface AppServices extends CoreServices, PushServices {
  map: MapService;
  barcodeScanner: BarcodeScanner;
  phoneLocation: PhoneLocation;
  externalApps: ExternalApps;
  imagePicker: ImagePicker;
  dateTimePicker: DateTimePicker;
}
