import { useEffect, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { CAMERA_DURATION_MS } from '@/utils/mapCamera';

/** Returns the function that cancels the call. */
function runAfterNativeCommit(callback: () => void): () => void {
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(callback);
  });
  return () => cancelAnimationFrame(frameId);
}

/** Moves the camera to `region` once, and again on each change while `isFollowing` is true. */
export function useRegionFraming(
  mapRef: RefObject<MapView | null>,
  region: Region | null,
  isFollowing: boolean,
): void {
  const isMotionReduced = useReducedMotion();
  const framedRegion = useRef<Region | null>(null);
  const hasFramed = useRef(false);

  useEffect(() => {
    if (!isFollowing && hasFramed.current) {
      framedRegion.current = null;
      return;
    }
    if (!region || shallowEqual(region, framedRegion.current)) return;
    // On Android a change of mapPadding stops the camera, and a command precedes the props of its frame.
    return runAfterNativeCommit(() => {
      const shouldAnimate = hasFramed.current && !isMotionReduced;
      mapRef.current?.animateToRegion(region, shouldAnimate ? CAMERA_DURATION_MS : 0);
      framedRegion.current = region;
      hasFramed.current = true;
    });
  }, [mapRef, region, isFollowing, isMotionReduced]);
}
