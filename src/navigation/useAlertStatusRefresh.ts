import { useEffect } from 'react';

import { readAlertStatus } from '@/store/alertSetupThunks';
import { selectIsInForeground } from '@/store/environment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** The rider changes notification settings outside the app, so they are read on each return to it. */
export function useAlertStatusRefresh(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);

  useEffect(() => {
    if (isInForeground) void dispatch(readAlertStatus());
  }, [dispatch, isInForeground]);
}
