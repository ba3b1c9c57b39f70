import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeScanner, ScannerViewProps } from '@/services/barcodeScanner';

export interface BarcodeScannerStandIn extends BarcodeScanner {
  isPermissionGranted: boolean;
  /** Holds a barcode in front of the open scanner. */
  scanBarcode(text: string): void;
  failCamera(): void;
}

export function createBarcodeScannerStandIn(): BarcodeScannerStandIn {
  let openScanner: ScannerViewProps | null = null;

  function ScannerView(props: ScannerViewProps): ReactElement {
    useEffect(() => {
      openScanner = props;
      return () => {
        openScanner = null;
      };
    });
    return (
      <View
        aria-label={props.isTorchOn ? 'Camera, torch on' : 'Camera'}
        className={`flex-1 ${props.isTorchOn ? 'bg-neutral' : 'bg-neutralText'}`}
      />
    );
  }

  const standIn: BarcodeScannerStandIn = {
    isPermissionGranted: true,
    hasPermission: async () => standIn.isPermissionGranted,
    requestPermission: async () => standIn.isPermissionGranted,
    scanBarcode: (text) => openScanner?.onScan(text),
    failCamera: () => openScanner?.onError(),
    ScannerView,
  };
  return standIn;
}
