import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '@/components/Skeleton';
import { shadows } from '@/constants/theme';

export function StatusCardSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your bike" className="gap-3">
      <Skeleton className="h-[31px] w-44 rounded-full" />
      <View className="gap-2">
        <Skeleton className="h-6 w-64 rounded-lg" />
        <Skeleton className="h-[15px] w-40 rounded-lg" />
      </View>
      <Skeleton className="h-[63px] rounded-button" />
    </View>
  );
}

export function HomeSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 justify-between bg-control" style={{ paddingTop: insets.top + 10 }}>
      <View className="px-4">
        <Skeleton className="h-12 w-44 rounded-full" />
      </View>
      <View className="gap-3 rounded-t-sheet bg-card px-gutter pb-3 pt-5" style={shadows.sheet}>
        <StatusCardSkeleton />
        <Skeleton className="h-14 rounded-button" />
        <Skeleton className="h-12 rounded-field" />
      </View>
    </View>
  );
}
