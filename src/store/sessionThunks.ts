import { api } from '@/api/api';
import { sessionEnded } from '@/api/baseApi';
import type { AuthResponse } from '@/api/generated';

import { userReceived } from './accountSlice';
import type { AppThunk } from './hooks';
import { sessionRestored, sessionRestoreFailed, sessionStarted } from './sessionSlice';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    // A failed read may be temporary, so it must not end the session and with it the alerts.
    const action = await tokenStorage.loadToken().then(
      (token) => (token === null ? sessionEnded() : sessionRestored(token)),
      () => sessionRestoreFailed(),
    );
    dispatch(action);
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
