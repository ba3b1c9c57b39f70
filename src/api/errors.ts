import type { ApiError } from './baseApi';
import type { ErrorCode } from './generated';

type AppErrorCode = ErrorCode | 'network_error' | 'server_error';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const ERROR_MESSAGES: Partial<Record<AppErrorCode, string>> = {
  network_error: 'Can’t reach Sidestand. Check your connection and try again.',
  database_unavailable: 'Sidestand is unavailable right now. Try again in a moment.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  validation_error: 'That wasn’t accepted. Check what you entered and try again.',
  invalid_identifier: 'Check your phone number or e-mail. A foreign number needs its country code.',
  invalid_credentials: 'That phone number, e-mail or password isn’t right.',
  identifier_taken: 'There’s already an account with this phone number or e-mail.',
  wrong_password: 'That isn’t your current password.',
  invalid_code: 'That code is wrong or has expired.',
  email_taken: 'Another account already uses this e-mail address.',
  mail_disabled: 'E-mail isn’t available on this service.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  device_not_found: 'Device not found',
  device_already_bound: 'Already bound to another account',
  device_already_owned: 'This device is already on your account',
  device_limit_reached: 'An account holds up to 10 devices. Unbind one to add another.',
  service_expired: 'Service expired',
  command_pending: 'The device hasn’t answered your last change yet.',
  alarm_not_found: 'This alarm has been deleted.',
  push_registration_not_found: 'This phone isn’t set up for alerts yet. Try again in a moment.',
  range_too_long: 'Choose a period of 7 days or less.',
  range_reversed: 'The end must be after the start.',
  invalid_image: 'That file isn’t a photo we can use.',
  image_too_large: 'That photo is over 10 MB. Choose a smaller one.',
  image_dimensions_too_large: 'That photo is too large. Choose a smaller one.',
};

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return codes.some((code) => code === (error as Partial<ApiError> | undefined)?.code);
}

/** Returns the text that a rider sees for a failed request. Server text is never shown. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds = 60 } = (error ?? {}) as Partial<ApiError>;
  if (code === 'rate_limited') {
    return `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  }
  return ERROR_MESSAGES[code as AppErrorCode] ?? DEFAULT_MESSAGE;
}
