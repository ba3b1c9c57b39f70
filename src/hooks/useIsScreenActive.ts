import { useIsFocused } from '@react-navigation/native';

import { selectIsInForeground } from '@/store/environment';
import { useAppSelector } from '@/store/hooks';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  return isFocused && isInForeground;
}
