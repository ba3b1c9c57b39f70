import { screen } from '@testing-library/react-native';

import { acknowledgeCommands } from '@dev/standInApi/routes/commands';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@dev/testing/renderApp';

let app;
let device;

const getOption = (name) => screen.getByRole('radio', { name });
const getSwitch = (name) => screen.getByRole('switch', { name });

async function pressControl(control) {
  await user.press(control);
  await advanceTime(0);
}

beforeEach(async () => {
  app = createTestApp();
  device = app.addDevice();
  await renderApp(app);
  await pressButton('Settings');
});

it.each([
  'IMEI 99 000000 000101 8',
  '12 Aug 2027',
  'Alarms after 5 seconds of continuous vibration.',
])('shows %p', (expectedText) => {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('commands', () => {
  it('shows the new sensitivity as Pending', async () => {
    await pressControl(getOption('Dull'));
    expect(getOption('Dull')).toBeChecked();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('shows Synced after the acknowledgement', async () => {
    await pressControl(getOption('Dull'));
    acknowledgeCommands(device);
    await advanceTime(3_100);
    expect(getOption('Dull')).toBeChecked();
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  it('reverts after 60 s without an acknowledgement', async () => {
    await pressControl(getOption('Dull'));
    await advanceTime(63_100);
    expect(getOption('Medium')).toBeChecked();
    expect(screen.getByText('Device did not respond')).toBeOnTheScreen();
  });

  it('reports a failure after the rider has left the screen', async () => {
    await pressControl(getOption('Dull'));
    await pressButton('Back');
    await advanceTime(63_100);
    expect(screen.getByText('Street Triple: Device did not respond')).toBeOnTheScreen();
  });

  it('is still Pending after a restart', async () => {
    await pressControl(getSwitch('ACC disarm'));
    await restartApp(app);
    await pressButton('Settings');
    expect(getSwitch('ACC disarm')).toBeChecked();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('no longer shows a failure a day later', async () => {
    await pressControl(getOption('Dull'));
    await advanceTime(63_100);
    await pressButton('Back');
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await pressButton('Settings');
    expect(screen.queryByText('Device did not respond')).not.toBeOnTheScreen();
  });

  it('says that the server cannot be reached while one is pending', async () => {
    await pressControl(getOption('Dull'));
    app.api.isReachable = false;
    await advanceTime(3_100);
    expect(screen.getByText('No connection to Sidestand.')).toBeOnTheScreen();
  });

  it('blocks a second change while one is pending', async () => {
    await pressControl(getOption('Dull'));
    expect(getOption('Sensitive')).toBeDisabled();
  });

  it('sends nothing for the current value', async () => {
    await pressControl(getOption('Medium'));
    expect(app.api.getRequests('POST /devices/:id/commands')).toHaveLength(0);
  });

  it('restores the old value when the request fails', async () => {
    app.api.isReachable = false;
    await pressControl(getSwitch('ACC disarm'));
    expect(getSwitch('ACC disarm')).not.toBeChecked();
    expect(screen.getByText(/Can’t reach Sidestand/)).toBeOnTheScreen();
  });
});

describe('alert switches', () => {
  it('saves only the switch that changed', async () => {
    await pressControl(getSwitch('Low voltage alerts'));
    expect(app.api.getRequests('PATCH /devices/:id')[0].body).toEqual({
      alertPrefs: { lowVoltage: false },
    });
  });

  it('shows the new value while saving', async () => {
    app.api.delaysMs.set('PATCH /devices/:id', 2_000);
    await pressControl(getSwitch('Vibration alerts'));
    await advanceTime(100);
    expect(getSwitch('Vibration alerts')).not.toBeChecked();
  });

  it('restores the old value when the save fails', async () => {
    app.api.isReachable = false;
    await pressControl(getSwitch('Wire cut alerts'));
    expect(getSwitch('Wire cut alerts')).toBeChecked();
  });
});

describe('nickname', () => {
  it('shows the saved nickname on Home', async () => {
    await pressButton('Rename');
    await fillField('Nickname', ' Ténéré ');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByLabelText('Ténéré on the map')).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    app.api.isReachable = false;
    await pressButton('Rename');
    await fillField('Nickname', 'Ténéré');
    await pressButton('Save');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Ténéré');
  });
});

describe('unbind', () => {
  it('says what is deleted before it unbinds', async () => {
    await pressButton('Unbind');
    expect(screen.getByText(/trips, alarms, photo and settings are deleted/)).toBeOnTheScreen();
    expect(app.api.state.devices).toHaveLength(1);
  });

  it('returns to Home without the device', async () => {
    await pressButton('Unbind');
    await pressButton('Unbind and delete');
    expect(screen.getByText('Add your first device')).toBeOnTheScreen();
  });

  it('cannot be cancelled once the request is under way', async () => {
    app.api.delaysMs.set('DELETE /devices/:id', 3_000);
    await pressButton('Unbind');
    await pressButton('Unbind and delete');
    await advanceTime(100);
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('shows a failure in the dialog', async () => {
    app.api.isReachable = false;
    await pressButton('Unbind');
    await pressButton('Unbind and delete');
    expect(screen.getByText(/Can’t reach Sidestand/)).toBeOnTheScreen();
  });
});

it.each([
  ['radio', 'Dull'],
  ['switch', 'ACC disarm'],
  ['switch', 'Wire cut alerts'],
  ['button', 'Unbind'],
])('disables the %s %p while offline', async (role, name) => {
  await app.setAirplaneMode(true);
  expect(screen.getByRole(role, { name })).toBeDisabled();
});
