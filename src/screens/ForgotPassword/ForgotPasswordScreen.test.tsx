import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createErrorResponse } from '@dev/standInApi/route';
import { PASSWORD_RESET_CODE } from '@dev/standInApi/routes/account';
import { createTestApp, fillField, pressButton, renderApp } from '@dev/testing/renderApp';

const CODE_ROUTE = 'POST /auth/password-reset';
const IDENTIFIER_LABEL = 'Phone number or e-mail';
const PHONE_NUMBER = '0151 12345678';

let app;

beforeEach(async () => {
  app = createTestApp();
  app.addDevice();
  await app.services.tokenStorage.deleteToken();
  await renderApp(app);
  await fillField(IDENTIFIER_LABEL, PHONE_NUMBER);
  await pressButton('Forgot password?');
});

async function submitCode(code) {
  await pressButton('Send code');
  await fillField('Code', code);
  await fillField('New password', 'new password');
  await pressButton('Save and sign in');
}

it('requests a code for what was typed on Sign in, with the region', async () => {
  await pressButton('Send code');
  const [{ body }] = app.api.getRequests(CODE_ROUTE);
  expect(body).toEqual({ identifier: PHONE_NUMBER, phoneRegion: 'DE' });
});

it.each([PASSWORD_RESET_CODE, ' 135 790 '])('signs in with the code "%s"', async (code) => {
  await submitCode(code);
  expect(app.api.state.password).toBe('new password');
  expect(screen.getByRole('tab', { name: /^Home/ })).toBeOnTheScreen();
});

it.each([
  ['000000', 'That code is wrong or has expired.'],
  ['135', 'Enter the 6-digit code.'],
])('refuses the code "%s"', async (code, expectedMessage) => {
  await submitCode(code);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('clears only the code when a new one is requested', async () => {
  await submitCode('000000');
  await pressButton('Send a new code');
  expect(app.api.getRequests(CODE_ROUTE)).toHaveLength(2);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
});

it('goes back to correct the identifier', async () => {
  await pressButton('Send code');
  await pressButton('Back');
  expect(screen.getByLabelText(IDENTIFIER_LABEL)).toHaveDisplayValue(PHONE_NUMBER);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('says how long to wait after too many codes', async () => {
  const response = createErrorResponse(429, 'rate_limited');
  app.api.overrides.set(CODE_ROUTE, { ...response, headers: { 'retry-after': '600' } });
  await pressButton('Send code');
  expect(screen.getByText('Too many attempts. Try again in 10 min.')).toBeOnTheScreen();
});

it('goes back one step with Android’s Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Send code');

  act(() => void addEventListener.mock.lastCall?.[1]());

  const expectedTitle = Platform.OS === 'android' ? 'Forgot password' : 'New password';
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
