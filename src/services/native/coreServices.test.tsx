import { addEventListener } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as SecureStore from 'expo-secure-store';

import { nativeBarcodeScanner } from './barcodeScanner';
import { createNativeConnectivity } from './connectivity';
import { nativeTokenStorage } from './tokenStorage';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

it('saves the token so that a locked phone can read it', async () => {
  await nativeTokenStorage.saveToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  addEventListener.mock.calls[0][0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('passes on the text of a scanned barcode', () => {
  const onScan = jest.fn();
  render(
    <nativeBarcodeScanner.ScannerView isTorchOn={false} onScan={onScan} onError={jest.fn()} />,
  );
  CameraView.mock.calls[0][0].onBarcodeScanned({ type: 'code128', data: '990000000001018' });
  expect(onScan).toHaveBeenCalledWith('990000000001018');
});
