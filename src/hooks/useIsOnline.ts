import { selectIsOnline } from '@/store/environment';
import { useAppSelector } from '@/store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
