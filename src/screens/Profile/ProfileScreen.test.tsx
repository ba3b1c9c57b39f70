import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '@dev/standInApi/route';
import { createTestApp, fillField, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

const UNAVAILABLE = createErrorResponse(503, 'database_unavailable');

let app;

beforeEach(() => {
  app = createTestApp();
});

async function openProfile() {
  await renderApp(app);
  await openTab('Profile');
}

async function saveName(name) {
  await pressButton(/Edit name/);
  await fillField('Your name', name);
  await pressButton('Save');
}

it('shows the phone number of an account without an address', async () => {
  Object.assign(app.api.state.user, { email: null, phoneNumber: '+4915112345678' });
  await openProfile();
  expect(screen.getByText('+4915112345678')).toBeOnTheScreen();
});

it('offers a retry when the profile has never loaded', async () => {
  app.api.overrides.set('GET /account', UNAVAILABLE);
  await openProfile();
  app.api.overrides.clear();
  await pressButton('Try again');
  expect(screen.getByText('Test Rider')).toBeOnTheScreen();
});

it('shows the saved name', async () => {
  await openProfile();
  await saveName('  New Name ');
  expect(screen.getByRole('button', { name: 'Edit name: New Name' })).toBeOnTheScreen();
});

it.each([
  [' ', 'Enter your name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await openProfile();
  await saveName(name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.api.getRequests('PATCH /account')).toEqual([]);
});

it('keeps the typed name when saving fails', async () => {
  app.api.overrides.set('PATCH /account', UNAVAILABLE);
  await openProfile();
  await saveName('New Name');
  expect(screen.getByText(/Sidestand is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('New Name');
});

it('opens Add Device', async () => {
  await openProfile();
  await pressButton('Add Device');
  expect(screen.getByRole('heading', { name: 'Add Device' })).toBeOnTheScreen();
});

describe.each([
  ['Sign out', 'Sign out and stop alerts', 'POST /auth/signout'],
  ['Delete account', 'Delete everything', 'DELETE /account'],
])('%s', (rowName, confirmLabel, route) => {
  beforeEach(async () => {
    await openProfile();
    await pressButton(rowName);
  });

  it('sends nothing when it is cancelled', async () => {
    await pressButton('Cancel');
    expect(app.api.getRequests(route)).toEqual([]);
  });

  it('ends the session when it is confirmed', async () => {
    await pressButton(confirmLabel);
    expect(app.api.getRequests(route)).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await app.services.tokenStorage.loadToken()).toBeNull();
  });
});

it('stays signed in and says why when the deletion fails', async () => {
  await openProfile();
  await app.setAirplaneMode(true);
  await pressButton('Delete account');
  await pressButton('Delete everything');
  expect(screen.getByText(/Can’t reach Sidestand/)).toBeOnTheScreen();
  expect(await app.services.tokenStorage.loadToken()).not.toBeNull();
});
