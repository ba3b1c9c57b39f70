import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@dev/standInApi/route';
import { createTestApp, fillField, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

async function signUp() {
  await fillField('Your name', 'Test Rider');
  await fillField('Phone number or e-mail', 'rider@example.com');
  await fillField('Password', '12345678');
  await pressButton('Create account');
}

beforeEach(async () => {
  app = createTestApp();
  await app.services.tokenStorage.deleteToken();
  await renderApp(app);
  await pressButton('Create an account');
});

it('opens Add Device for the new account', async () => {
  await signUp();
  expect(screen.getByRole('heading', { name: 'Add Device' })).toBeOnTheScreen();
});

it('says that an identifier is taken', async () => {
  app.api.overrides.set('POST /auth/signup', createErrorResponse(409, 'identifier_taken'));
  await signUp();
  expect(screen.getByText(/already an account with this phone number or e-mail/)).toBeOnTheScreen();
});

it.each([
  ['Password', '1234567', 'Use at least 8 characters.'],
  ['Password', 'x'.repeat(129), 'Use 128 characters or fewer.'],
  ['Your name', '   ', 'Enter your name.'],
  ['Your name', 'x'.repeat(31), 'Use 30 characters or fewer.'],
])('validates %s on leaving the field: %#', async (label, text, expectedMessage) => {
  await fillField(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
