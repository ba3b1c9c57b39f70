import { alertStatusRead, permissionPromptAnswered } from './alertSetupSlice';
import type { AppThunk } from './hooks';

export function readAlertStatus(): AppThunk {
  return async (dispatch, _getState, { alertSettings }) => {
    dispatch(alertStatusRead(await alertSettings.getStatus()));
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { alertSettings, pushGateway }) => {
    await alertSettings.requestPermission();
    dispatch(permissionPromptAnswered(await alertSettings.getStatus()));
    // Messages stay queued while notifications are forbidden.
    await pushGateway.resumeDelivery();
  };
}
