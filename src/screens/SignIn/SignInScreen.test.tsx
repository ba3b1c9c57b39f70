import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD, TEST_TOKEN } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import { createTestApp, fillField, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

async function signIn(identifier = 'rider@example.com', password = TEST_PASSWORD) {
  await fillField('Phone number or e-mail', identifier);
  await fillField('Password', password);
  await pressButton('Sign in');
}

beforeEach(async () => {
  app = createTestApp();
  await app.services.tokenStorage.deleteToken();
  await renderApp(app);
});

it('opens Home for an account with a device', async () => {
  app.addDevice();
  await signIn();
  expect(screen.getByRole('button', { name: 'Find Vehicle' })).toBeOnTheScreen();
});

it('opens Add Device for an account with no device', async () => {
  await signIn();
  expect(screen.getByRole('heading', { name: 'Add Device' })).toBeOnTheScreen();
});

it('lets an account with no device leave Add Device for the empty Home', async () => {
  await signIn();
  await pressButton('Back');
  expect(screen.getByText('Add your first device')).toBeOnTheScreen();
});

it('saves the session token', async () => {
  await signIn();
  expect(await app.services.tokenStorage.loadToken()).toBe(TEST_TOKEN);
});

it('sends a national phone number with the region of the phone', async () => {
  await signIn(' 0151 2345 6789 ');
  expect(app.api.getRequests('POST /auth/signin')[0].body).toMatchObject({
    identifier: '0151 2345 6789',
    phoneRegion: 'DE',
  });
});

it('shows a wrong password as a form error and keeps the input', async () => {
  await signIn('rider@example.com', 'wrong-password');
  expect(screen.getByText('That phone number, e-mail or password isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue('rider@example.com');
});

it('says how long a rate limit lasts', async () => {
  const response = {
    ...createErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': '601' },
  };
  app.api.overrides.set('POST /auth/signin', response);
  await signIn();
  expect(screen.getByText('Too many attempts. Try again in 11 min.')).toBeOnTheScreen();
});

it.each(['rider@', 'rider', '123'])(
  'rejects the identifier %p without a request',
  async (identifier) => {
    await signIn(identifier);
    expect(screen.getByText('Enter a full phone number or e-mail address.')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /auth/signin')).toHaveLength(0);
  },
);

it('reveals the password on request', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('disables Sign in while offline', async () => {
  await app.setAirplaneMode(true);
  expect(screen.getByText('You’re offline. Check your connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
