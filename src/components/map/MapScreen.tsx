import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

/** The minimum visible map height, as long as the sheet keeps MIN_SHEET_HEIGHT. */
const MIN_MAP_HEIGHT = 88;
const MIN_SHEET_HEIGHT = 180;
const MAX_SHEET_FRACTION = 0.6;
/** Banners beyond this share of the screen scroll, so that large text cannot cover the map. */
const MAX_BANNERS_FRACTION = 0.3;

const styles = StyleSheet.create({ touchTransparent: { pointerEvents: 'box-none' } });

function getMaxSheetHeight(screenHeight: number, controlsHeight: number): number {
  const availableHeight = screenHeight - controlsHeight - MIN_MAP_HEIGHT;
  return Math.max(MIN_SHEET_HEIGHT, Math.min(screenHeight * MAX_SHEET_FRACTION, availableHeight));
}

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
  /** Stays in view at the bottom of the sheet while `children` scroll. */
  footer?: ReactNode;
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
  footer,
  children,
}: MapScreenProps): ReactElement {
  const { MapView } = useServices().map;
  const safeAreaInsets = useSafeAreaInsets();
  const sheetScrollRef = useRef<ScrollView>(null);
  const [screenHeight, setScreenHeight] = useState<number | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pannedFocusKey, setPannedFocusKey] = useState<string | null>(null);
  const isFollowing = pannedFocusKey !== focusKey;
  if (isFollowing && pannedFocusKey !== null) setPannedFocusKey(null);
  const paddingBottom = (isAboveTabBar ? 0 : safeAreaInsets.bottom) + 12;

  return (
    <View
      className="flex-1 justify-between bg-page"
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height || null)}
    >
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
        style={[styles.touchTransparent, { paddingTop: safeAreaInsets.top + 10 }]}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <View
          className="flex-row items-center justify-between gap-2.5 px-4"
          style={styles.touchTransparent}
        >
          {header}
          <IconButton
            {...followButton}
            variant={isFollowing ? 'floating' : 'dark'}
            onPress={() => setPannedFocusKey(null)}
          />
        </View>
        {/* The padding gives the banners' shadows room; the negative margin takes it back. */}
        <ScrollView
          bounces={false}
          className="-mb-4"
          contentContainerClassName="gap-2.5 px-4 pb-4 pt-2.5"
          style={screenHeight !== null && { maxHeight: screenHeight * MAX_BANNERS_FRACTION }}
        >
          {banners}
        </ScrollView>
      </View>
      <Animated.View
        entering={FadeInDown}
        style={{
          maxHeight:
            screenHeight === null
              ? `${MAX_SHEET_FRACTION * 100}%`
              : getMaxSheetHeight(screenHeight, controlsHeight),
          flexShrink: 1,
        }}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
      >
        <View className="shrink rounded-t-sheet bg-card" style={shadows.sheet}>
          <ScrollView
            ref={sheetScrollRef}
            persistentScrollbar
            bounces={false}
            className="rounded-t-sheet"
            onContentSizeChange={() => sheetScrollRef.current?.flashScrollIndicators()}
          >
            <View
              className="gap-3 px-gutter pt-5"
              style={{ paddingBottom: footer ? 12 : paddingBottom }}
            >
              {children}
            </View>
          </ScrollView>
          {footer && (
            <View className="border-t border-border px-gutter pt-2" style={{ paddingBottom }}>
              {footer}
            </View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
