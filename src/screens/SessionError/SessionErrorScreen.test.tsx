import { screen } from '@testing-library/react-native';

import { createTestApp, pressButton, renderApp, setAppState } from '@dev/testing/renderApp';

let loadToken;

beforeEach(async () => {
  const app = createTestApp();
  loadToken = jest
    .spyOn(app.services.tokenStorage, 'loadToken')
    .mockRejectedValue(new Error('Keystore is locked'));
  await renderApp(app);
});

it('restores the session when a retry can read the token', async () => {
  loadToken.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('Add your first device')).toBeOnTheScreen();
});

it('retries on return to the foreground', async () => {
  await setAppState('background');
  loadToken.mockRestore();
  await setAppState('active');
  expect(screen.getByText('Add your first device')).toBeOnTheScreen();
});

it('offers to sign in again', async () => {
  await pressButton('Sign in again');
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
