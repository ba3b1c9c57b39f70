import type {
  ChangePasswordRequest,
  ResetPasswordRequest,
  UpdateAccountRequest,
} from '@/api/generated';

import { TEST_TOKEN } from '../factories';
import { createErrorResponse, NO_CONTENT, type Routes } from '../route';

export const PASSWORD_RESET_CODE = '135790';

export const accountRoutes: Routes = {
  'PATCH /account': (state, { body }) => {
    state.user.displayName = (body as UpdateAccountRequest).displayName;
    return { status: 200, body: state.user };
  },

  'DELETE /account': (state) => {
    state.token = null;
    return NO_CONTENT;
  },

  'POST /account/password': (state, { body }) => {
    const { currentPassword, newPassword } = body as ChangePasswordRequest;
    if (currentPassword !== state.password) return createErrorResponse(403, 'wrong_password');
    state.password = newPassword;
    return NO_CONTENT;
  },

  'POST /auth/password-reset': () => NO_CONTENT,

  'POST /auth/password-reset/confirm': (state, { body }) => {
    const { code, newPassword } = body as ResetPasswordRequest;
    if (code !== PASSWORD_RESET_CODE) return createErrorResponse(400, 'invalid_code');
    state.password = newPassword;
    state.token = TEST_TOKEN;
    return { status: 200, body: { token: state.token, user: state.user } };
  },
};
