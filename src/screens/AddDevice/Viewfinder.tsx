import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { findImei } from '@/utils/imei';

interface ViewfinderProps {
  onScan: (imei: string) => void;
  onClose: () => void;
  onError: () => void;
}

export function Viewfinder({ onScan, onClose, onError }: ViewfinderProps): ReactElement {
  const { ScannerView } = useServices().barcodeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);

  function handleScan(text: string): void {
    const imei = findImei(text);
    if (imei === null) setHasSeenOtherBarcode(true);
    else onScan(imei);
  }

  return (
    <>
      <View className="h-64 overflow-hidden rounded-card bg-ink">
        <ScannerView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
        <View className="absolute inset-0 justify-between p-3">
          <View className="flex-row justify-between">
            <IconButton icon="close" accessibilityLabel="Stop scanning" onPress={onClose} />
            <IconButton
              variant={isTorchOn ? 'dark' : 'floating'}
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              accessibilityLabel={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <View className="mx-5 h-28 rounded-field border-[3px] border-brand" />
          <View className="self-center rounded-full bg-ink px-4 py-2">
            <Text variant="captionStrong" color="card" maxFontSizeMultiplier={1.2}>
              Hold the barcode in the frame
            </Text>
          </View>
        </View>
      </View>
      {hasSeenOtherBarcode && (
        <Banner
          tone="warning"
          icon="barcode-off"
          message="That’s not the device ID. Scan the barcode marked IMEI."
        />
      )}
    </>
  );
}
