import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { StandIns } from '../standIns/createStandIns';
import { LocationControls } from './LocationControls';
import { ScannerControls } from './ScannerControls';

const MIN_DESKTOP_WIDTH = 760;

interface PreviewFrameProps {
  standIns: StandIns;
  children: ReactNode;
}

/** In a desktop window, shows the app at phone width beside the controls of its stand-ins. */
export function PreviewFrame({ standIns, children }: PreviewFrameProps): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <View className="flex-1 flex-row justify-center gap-8 bg-border">
      <View className={`overflow-hidden ${isDesktop ? 'w-[390px]' : 'flex-1'}`}>{children}</View>
      {isDesktop && (
        <ScrollView className="max-w-80" contentContainerClassName="gap-4 py-6">
          <LocationControls phoneLocation={standIns.phoneLocation} />
          <ScannerControls barcodeScanner={standIns.barcodeScanner} />
        </ScrollView>
      )}
    </View>
  );
}
