import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings';
import { useServices } from '@/services/ServicesContext';
import { playSuccessHaptic } from '@/utils/feedback';

import { Viewfinder } from './Viewfinder';

type ScannerState = 'idle' | 'scanning' | 'denied' | 'failed';

export function ScannerCard({ onScan }: { onScan: (imei: string) => void }): ReactElement {
  const { barcodeScanner } = useServices();
  const isScreenActive = useIsScreenActive();
  const openAppSettings = useOpenAppSettings();
  const isShortWindow = useIsShortWindow();
  const [scannerState, setScannerState] = useState<ScannerState>('idle');

  // Rechecks the permission when the rider returns from Settings.
  useEffect(() => {
    if (!isScreenActive || scannerState !== 'denied') return;
    void barcodeScanner
      .hasPermission()
      .then((isGranted) => isGranted && setScannerState('scanning'));
  }, [barcodeScanner, isScreenActive, scannerState]);

  async function startScanning(): Promise<void> {
    Keyboard.dismiss();
    setScannerState((await barcodeScanner.requestPermission()) ? 'scanning' : 'denied');
  }

  function finishScanning(imei: string): void {
    playSuccessHaptic();
    setScannerState('idle');
    onScan(imei);
  }

  if (scannerState === 'scanning' && isScreenActive) {
    return (
      <Viewfinder
        onScan={finishScanning}
        onClose={() => setScannerState('idle')}
        onError={() => setScannerState('failed')}
      />
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Scan the barcode"
        onPress={startScanning}
        className={`items-center rounded-card bg-ink px-4 active:opacity-80 ${isShortWindow ? 'py-3' : 'py-7'}`}
      >
        <Icon name="barcode-scan" size={isShortWindow ? 48 : 76} color="brand" />
        <Text variant="strong" color="card" className="mt-2 text-center">
          Scan the barcode
        </Text>
        <Text variant="caption" color="mutedOnInk" className="mt-1 text-center">
          It’s on the tracker’s label and on its box
        </Text>
      </Pressable>
      {scannerState === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off"
          message="Camera access is off. Allow it, or type the ID below."
          action={{ label: 'Settings', onPress: openAppSettings }}
        />
      )}
      {scannerState === 'failed' && (
        <Banner
          tone="warning"
          icon="camera-off"
          message="The camera didn’t start. Type the ID below."
        />
      )}
    </>
  );
}
