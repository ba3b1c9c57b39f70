import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

interface MapScreenProps {
  /** The coordinates that the camera frames until the rider pans. */
  focus: readonly Coordinate[];
  /** A change of this value resumes following, as when another device or trip is chosen. */
  focusKey?: string;
  /** The round button that resumes following. */
  followButton: { icon: IconName; accessibilityLabel: string };
  /** The controls at the top left, such as MapTitle. */
  header: ReactNode;
  banners?: ReactNode;
  /** Markers and lines. */
  mapContent: ReactNode;
  /** True when a tab bar already keeps the sheet clear of the home indicator. */
  isAboveTabBar?: boolean;
  /** The sheet's content. It scrolls when it does not fit. */
  children: ReactNode;
}

/** A full-bleed map under floating controls and a white sheet. */
export function MapScreen({
  focus,
  focusKey = '',
  followButton,
  header,
  banners,
  mapContent,
  isAboveTabBar = false,
  children,
}: MapScreenProps): ReactElement {
  const { MapView } = useServices().map;
  const safeAreaInsets = useSafeAreaInsets();
  const [controlsHeight, setControlsHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pannedFocusKey, setPannedFocusKey] = useState<string | null>(null);
  const isFollowing = pannedFocusKey !== focusKey;

  return (
    <View className="flex-1 justify-between bg-page">
      <View className="absolute inset-0">
        <MapView
          focus={focus}
          isFollowing={isFollowing}
          insets={{ top: controlsHeight, bottom: sheetHeight }}
          onPan={() => setPannedFocusKey(focusKey)}
        >
          {mapContent}
        </MapView>
      </View>
      <View
        className="pointer-events-box-none gap-2.5 px-4"
        style={{ paddingTop: safeAreaInsets.top + 10 }}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <View className="pointer-events-box-none flex-row items-center justify-between gap-2.5">
          {header}
          <IconButton
            {...followButton}
            variant={isFollowing ? 'floating' : 'dark'}
            onPress={() => setPannedFocusKey(null)}
          />
        </View>
        {banners}
      </View>
      <Animated.View
        entering={FadeInDown}
        style={{ maxHeight: '60%', flexShrink: 1 }}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
      >
        <View className="shrink rounded-t-sheet bg-card" style={shadows.sheet}>
          <ScrollView bounces={false} className="rounded-t-sheet">
            <View
              className="gap-3 px-gutter pt-5"
              style={{ paddingBottom: (isAboveTabBar ? 0 : safeAreaInsets.bottom) + 12 }}
            >
              {children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
