import { api } from './api';
import type { Avatar } from './generated';

/** Enough for a 100 kB image on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface AvatarUpload {
  file: Blob;
  /** Omitted for the account's own avatar. */
  imei?: string;
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The generated `uploadAvatar` sends a plain object and reports no progress. */
export const avatarApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadAvatarForm: build.mutation<Avatar, AvatarUpload>({
      query: ({ file, imei, onProgress }) => {
        const body = new FormData();
        body.append('file', file);
        if (imei !== undefined) body.append('imei', imei);
        // The request has no Content-Type, so that the platform adds one with the boundary.
        return {
          url: '/avatar',
          method: 'POST',
          body,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
      // Also after a failure: the server may have stored an image whose reply was lost.
      invalidatesTags: (_avatar, _error, { imei }) => [imei === undefined ? 'Account' : 'Devices'],
    }),
  }),
});
