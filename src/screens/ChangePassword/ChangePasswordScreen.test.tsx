import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@dev/standInApi/factories';
import { createTestApp, fillField, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

beforeEach(async () => {
  app = createTestApp();
  await renderApp(app);
  await openTab('Profile');
  await pressButton('Change password');
});

async function submitPasswords(currentPassword, newPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

it('saves the password as typed and returns to Profile', async () => {
  await submitPasswords(TEST_PASSWORD, ' new password ');
  expect(app.api.state.password).toBe(' new password ');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it.each([
  ['wrong-password', 'new password', 'That isn’t your current password.'],
  [TEST_PASSWORD, 'short', 'Use at least 8 characters.'],
])('stays on the form after "%s" and "%s"', async (currentPassword, newPassword, message) => {
  await submitPasswords(currentPassword, newPassword);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.api.state.password).toBe(TEST_PASSWORD);
});

it('disables saving while offline', async () => {
  await app.setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});
