import { api } from '@/api/api';

import { userReceived } from './accountSlice';
import type { AppThunk } from './hooks';

/** Shows an uploaded avatar without waiting for the account or the device list to be refetched. */
export function applyAvatarUrl(avatarUrl: string, imei?: string): AppThunk {
  return async (dispatch, getState) => {
    const { account, devices } = getState();
    if (imei === undefined) {
      if (account.user) dispatch(userReceived({ ...account.user, avatarUrl }));
    } else if (devices.items) {
      const items = devices.items.map((item) =>
        item.imei === imei ? { ...item, avatarUrl } : item,
      );
      await dispatch(api.util.upsertQueryData('listDevices', undefined, items));
    }
  };
}
