import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a barcode, so the same text arrives many times. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface BarcodeScanner {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
}
