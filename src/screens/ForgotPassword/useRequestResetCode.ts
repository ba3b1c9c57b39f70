import { api } from '@/api/api';
import { getPhoneRegion } from '@/utils/phoneRegion';

interface ResetCodeRequest {
  /** Rejects with an ApiError. It resolves whether or not `identifier` has an account. */
  requestCode: (identifier: string) => Promise<unknown>;
  isRequesting: boolean;
}

export function useRequestResetCode(): ResetCodeRequest {
  const [requestPasswordReset, { isLoading }] = api.useRequestPasswordResetMutation();
  return {
    requestCode: (identifier) =>
      requestPasswordReset({
        passwordResetRequest: { identifier, phoneRegion: getPhoneRegion() },
      }).unwrap(),
    isRequesting: isLoading,
  };
}
