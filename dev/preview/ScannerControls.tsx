import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';

import type { BarcodeScannerStandIn } from '../standIns/barcodeScanner';

export function ScannerControls({
  barcodeScanner,
}: {
  barcodeScanner: BarcodeScannerStandIn;
}): ReactElement {
  const [text, setText] = useState('');
  return (
    <Card title="Camera stand-in">
      <View className="gap-3 py-4">
        <TextField label="Barcode text" icon="barcode" value={text} onChangeText={setText} />
        <Button
          variant="secondary"
          label="Show to the scanner"
          onPress={() => barcodeScanner.scanBarcode(text)}
        />
      </View>
    </Card>
  );
}
