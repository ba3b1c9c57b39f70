import type { ConfirmEmailRequest, EmailConfirmationRequest } from '@/api/generated';

import { createErrorResponse, NO_CONTENT, type Routes } from '../route';
import type { StandInApiState } from '../state';

export const EMAIL_CONFIRMATION_CODE = '246810';

/** The address to which the last code was sent. */
const pendingEmails = new WeakMap<StandInApiState, string | null>();

export const emailRoutes: Routes = {
  'POST /account/email/code': (state, { body }) => {
    const { email, currentPassword } = body as EmailConfirmationRequest;
    if (email && currentPassword !== state.password) {
      return createErrorResponse(403, 'wrong_password');
    }
    pendingEmails.set(state, email ?? state.user.email);
    return NO_CONTENT;
  },

  'POST /account/email/confirm': (state, { body }) => {
    const email = pendingEmails.get(state);
    if (!email || (body as ConfirmEmailRequest).code !== EMAIL_CONFIRMATION_CODE) {
      return createErrorResponse(400, 'invalid_code');
    }
    state.user = { ...state.user, email, isEmailConfirmed: true };
    return { status: 200, body: state.user };
  },
};
