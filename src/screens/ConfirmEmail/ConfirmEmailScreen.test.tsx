import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import { EMAIL_CONFIRMATION_CODE } from '@dev/standInApi/routes/email';
import { createTestApp, fillField, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

const CODE_ROUTE = 'POST /account/email/code';
const BACKUP_ON_TEXT = 'On for alarms unread after a minute';

let app;

async function openEmailBackup(userFields = {}) {
  app = createTestApp();
  Object.assign(app.api.state.user, { isEmailConfirmed: false }, userFields);
  await renderApp(app);
  await openTab('Profile');
  await pressButton(/E-mail backup/);
}

async function submitNewAddress(email, password = TEST_PASSWORD) {
  await fillField('E-mail address', email);
  await fillField('Current password', password);
  await pressButton('Send code');
}

async function submitCode(code) {
  await fillField('Code', code);
  await pressButton('Confirm');
}

it.each([EMAIL_CONFIRMATION_CODE, ' 246 810 '])('confirms the address with "%s"', async (code) => {
  await openEmailBackup();
  await pressButton('Send code');
  await submitCode(code);
  expect(screen.getByText(BACKUP_ON_TEXT)).toBeOnTheScreen();
});

it.each([
  ['000000', 'That code is wrong or has expired.'],
  ['2468', /6.digit/],
])('refuses the code %s', async (code, expectedMessage) => {
  await openEmailBackup();
  await pressButton('Send code');
  await submitCode(code);
  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

it('adds an address to a phone-number account', async () => {
  await openEmailBackup({ email: null, phoneNumber: '+447700900123' });
  await submitNewAddress('new@example.com');
  await submitCode(EMAIL_CONFIRMATION_CODE);
  expect(app.api.state.user.email).toBe('new@example.com');
  expect(screen.getByText(BACKUP_ON_TEXT)).toBeOnTheScreen();
});

it('needs the current password to change the address', async () => {
  await openEmailBackup({ isEmailConfirmed: true });
  await pressButton('Use a different address');
  await submitNewAddress('new@example.com', 'wrong-password');
  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
});

it('sends a new code to the new address', async () => {
  await openEmailBackup();
  await pressButton('Use a different address');
  await submitNewAddress('new@example.com');
  await pressButton('Send a new code');
  const body = { email: 'new@example.com', currentPassword: TEST_PASSWORD };
  expect(app.api.getRequests(CODE_ROUTE)).toMatchObject([{ body }, { body }]);
});

it('says so when the mail cannot be sent', async () => {
  await openEmailBackup();
  app.api.overrides.set(CODE_ROUTE, createErrorResponse(503, 'mail_unavailable'));
  await pressButton('Send code');
  expect(screen.getByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
});

it('disables Send code while offline', async () => {
  await openEmailBackup();
  await app.setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
