import type { SignInRequest, SignUpRequest } from '@/api/generated';

import { TEST_TOKEN } from '../factories';
import { createErrorResponse, NO_CONTENT, type Routes } from '../route';

export const sessionRoutes: Routes = {
  'GET /config': (state) => ({ status: 200, body: state.serverConfig }),

  'POST /auth/signup': (state, { body }) => {
    state.user.displayName = (body as SignUpRequest).displayName;
    state.token = TEST_TOKEN;
    return { status: 201, body: { token: state.token, user: state.user } };
  },

  'POST /auth/signin': (state, { body }) => {
    if ((body as SignInRequest).password !== state.password) {
      return createErrorResponse(401, 'invalid_credentials');
    }
    state.token = TEST_TOKEN;
    return { status: 200, body: { token: state.token, user: state.user } };
  },

  'POST /auth/signout': (state) => {
    state.token = null;
    return NO_CONTENT;
  },

  'GET /account': (state) => ({ status: 200, body: state.user }),
};
