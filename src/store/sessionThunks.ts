import { api } from '@/api/api';
import { sessionEnded } from '@/api/baseApi';
import type { AuthResponse } from '@/api/generated';

import { userReceived } from './accountSlice';
import type { AppThunk } from './hooks';
import { sessionRestored, sessionStarted } from './sessionSlice';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    // A keystore that cannot be read leaves signing in again as the only way forward.
    const token = await tokenStorage.loadToken().catch(() => null);
    dispatch(token === null ? sessionEnded() : sessionRestored(token));
  };
}

export function startSession({ token, user }: AuthResponse): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.saveToken(token);
    dispatch(userReceived(user));
    dispatch(sessionStarted({ token }));
  };
}

/** Ends the session on the phone even when the server cannot be reached to revoke it. */
export function signOut(): AppThunk {
  return async (dispatch) => {
    await dispatch(api.endpoints.signOut.initiate());
    dispatch(sessionEnded());
  };
}
