import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

export function AlarmListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading alarms" className="px-gutter pt-4">
      <Card>
        {Array.from({ length: rowCount }, (_row, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3.5">
            <Skeleton className="h-[46px] w-[46px] rounded-tile" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-24 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
