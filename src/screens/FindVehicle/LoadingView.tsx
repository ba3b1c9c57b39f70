import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { FindVehicleMap } from './FindVehicleMap';
import { SummaryRow } from './SummaryRow';

export function LoadingView(): ReactElement {
  return (
    <FindVehicleMap focus={[]} mapContent={null}>
      <View accessible role="progressbar" aria-label="Loading the position" className="gap-3">
        <SummaryRow graphic={<Skeleton className="h-[68px] w-[68px] rounded-full" />}>
          <Skeleton className="h-9 w-32 rounded-tile" />
          <Skeleton className="mt-2 h-4 w-44 rounded-tile" />
        </SummaryRow>
        <Skeleton className="h-[68px] rounded-button" />
        <Skeleton className="h-14 rounded-button" />
      </View>
    </FindVehicleMap>
  );
}
