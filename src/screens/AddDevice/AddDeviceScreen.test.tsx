import { act, screen } from '@testing-library/react-native';

import { buildDevice, buildPosition, TEST_IMEI } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import {
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  setAppState,
} from '@dev/testing/renderApp';

const IMEI_LABEL = 'Or type the device ID (IMEI)';

let app;

async function fillForm(imei = TEST_IMEI, nickname = 'Bonneville') {
  await fillField(IMEI_LABEL, imei);
  await fillField('Nickname', nickname);
}

async function scanBarcode(text) {
  await act(async () => app.services.barcodeScanner.scanBarcode(text));
}

beforeEach(async () => {
  app = createTestApp();
  app.api.state.unboundDevices = [buildDevice()];
  app.api.state.positions[TEST_IMEI] = buildPosition();
  await renderApp(app);
  await pressButton('Add Device');
});

describe('form', () => {
  it('rejects a 14-digit ID', async () => {
    await fillForm('86123405123456');
    expect(screen.getByText('The device ID has 15 digits. You entered 14.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('rejects a 21-character nickname', async () => {
    await fillForm(TEST_IMEI, 'x'.repeat(21));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('counts an emoji as one character', async () => {
    await fillForm(TEST_IMEI, '🛵'.repeat(20));
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('sends a pasted ID without its separators', async () => {
    await fillForm('99 000000-000101 8');
    await pressButton('Save');
    expect(app.api.getRequests('POST /devices')[0].body.imei).toBe(TEST_IMEI);
  });

  it('shows the first device on Home after the alert step', async () => {
    await fillForm();
    await pressButton('Save');
    await pressButton('Not now');
    expect(screen.getByLabelText('Bonneville on the map')).toBeOnTheScreen();
  });

  it.each([
    [404, 'device_not_found', 'Device not found'],
    [409, 'device_already_bound', 'Already bound to another account'],
    [409, 'device_already_owned', 'This device is already on your account'],
    [409, 'device_limit_reached', 'An account holds up to 10 devices. Unbind one to add another.'],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    app.api.overrides.set('POST /devices', createErrorResponse(status, code));
    await fillForm();
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('allows another attempt after a request that got no reply', async () => {
    await fillForm();
    app.api.isReachable = false;
    await pressButton('Save');
    expect(screen.getByText(/Can’t reach Sidestand/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('disables Save while offline', async () => {
    await fillForm();
    await app.setAirplaneMode(true);
    expect(screen.getByText('You’re offline. Check your connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('scanner', () => {
  it('fills the ID from a barcode', async () => {
    await pressButton('Scan the barcode');
    await scanBarcode('IMEI:990000000001018;SN:AB12345');
    expect(screen.getByLabelText(IMEI_LABEL)).toHaveDisplayValue('99 000000 000101 8');
  });

  it('keeps scanning after the barcode of the SIM card', async () => {
    await pressButton('Scan the barcode');
    await scanBarcode('89990000000000123456');
    expect(screen.getByText(/not the device ID/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await pressButton('Scan the barcode');
    await pressButton('Turn torch on');
    expect(screen.getByLabelText('Camera, torch on')).toBeOnTheScreen();
  });

  it('stops the camera in the background', async () => {
    await pressButton('Scan the barcode');
    await setAppState('background');
    expect(screen.queryByLabelText('Camera')).not.toBeOnTheScreen();
  });

  it('says when the camera fails to start', async () => {
    await pressButton('Scan the barcode');
    await act(async () => app.services.barcodeScanner.failCamera());
    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen();
  });

  it('links to Settings when camera access is denied', async () => {
    app.services.barcodeScanner.isPermissionGranted = false;
    await pressButton('Scan the barcode');
    await pressButton('Settings');
    expect(app.services.externalApps.openedTargets).toEqual(['app-settings']);
  });

  it('starts scanning when access is granted in Settings', async () => {
    app.services.barcodeScanner.isPermissionGranted = false;
    await pressButton('Scan the barcode');
    await setAppState('background');
    app.services.barcodeScanner.isPermissionGranted = true;
    await setAppState('active');
    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
  });
});
