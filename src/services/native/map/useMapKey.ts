import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Returns a key that changes when an Android screen regains focus. A covered map is detached there:
 * it ignores the removal of overlays, and shows them again once it is attached.
 */
export function useMapKey(): number {
  const isFocused = useIsFocused();
  const [{ wasFocused, focusCount }, setFocusHistory] = useState({
    wasFocused: isFocused,
    focusCount: 0,
  });
  if (isFocused !== wasFocused) {
    setFocusHistory({ wasFocused: isFocused, focusCount: isFocused ? focusCount + 1 : focusCount });
  }
  return Platform.OS === 'android' ? focusCount : 0;
}
