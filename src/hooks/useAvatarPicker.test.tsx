import { act, screen, within } from '@testing-library/react-native';

import { TEST_IMEI } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import { UPLOADED_AVATAR_URL } from '@dev/standInApi/routes/avatars';
import {
  advanceTime,
  createTestApp,
  openTab,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

const UPLOAD_ROUTE = 'POST /avatar';
const UPLOADED_SOURCE = [{ uri: `https://api.example.com${UPLOADED_AVATAR_URL}` }];

let app;

beforeEach(async () => {
  app = createTestApp();
  app.addDevice();
  await renderApp(app);
});

function getAvatarSource() {
  const button = screen.getByRole('button', { name: 'Change photo' });
  return within(button).queryByLabelText('Photo')?.props.source;
}

function listUploadedImeis() {
  return app.api.getRequests(UPLOAD_ROUTE).map(({ body }) => body.getAll('imei'));
}

describe('for a device', () => {
  beforeEach(async () => {
    await pressButton('Settings');
    await pressButton('Change photo');
  });

  it('shows the photo on the marker without waiting for the device list', async () => {
    app.api.delaysMs.set('GET /devices', 5_000);
    await pressButton('Choose from library');
    await pressButton('Back');

    const marker = screen.getByLabelText('Street Triple on the map');
    expect(within(marker).getByLabelText('Photo').props.source).toEqual(UPLOADED_SOURCE);
    expect(listUploadedImeis()).toEqual([[TEST_IMEI]]);
  });

  it('starts with the back camera', async () => {
    await pressButton('Take photo');
    expect(screen.getByLabelText('Camera, back')).toBeOnTheScreen();
  });

  it('switches to the front camera', async () => {
    await pressButton('Take photo');
    await pressButton('Switch camera');
    expect(screen.getByLabelText('Camera, front')).toBeOnTheScreen();
  });
});

describe('for the account', () => {
  beforeEach(async () => {
    await openTab('Profile');
    await pressButton('Change photo');
  });

  it('shows the photo without waiting for the account', async () => {
    app.api.delaysMs.set('GET /account', 5_000);
    await pressButton('Choose from library');
    expect(getAvatarSource()).toEqual(UPLOADED_SOURCE);
    expect(listUploadedImeis()).toEqual([[]]);
  });

  it('uploads a camera photo only once it is accepted', async () => {
    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Use photo');
    expect(app.api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
    expect(getAvatarSource()).toEqual(UPLOADED_SOURCE);
  });

  it('links to Settings when the camera permission is denied', async () => {
    app.services.imagePicker.isCameraPermissionGranted = false;
    await pressButton('Take photo');
    await pressButton('Open Settings');
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(app.services.externalApps.openedTargets).toEqual(['app-settings']);
  });

  it.each([
    [{ isCameraAvailable: false }, 'Take photo', /The camera isn’t working/],
    [{ libraryOutcome: 'unreadable' }, 'Choose from library', /We couldn’t open that photo/],
    [{ libraryOutcome: 'cancelled' }, 'Choose from library', 'Take photo'],
  ])('returns to the sources after %j', async (controls, buttonName, expectedText) => {
    Object.assign(app.services.imagePicker, controls);
    await pressButton(buttonName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
  });

  it('shows the progress of the upload', async () => {
    const request = jest.spyOn(app.services.httpClient, 'request');
    app.api.delaysMs.set(UPLOAD_ROUTE, 5_000);
    await pressButton('Choose from library');

    const [{ onUploadProgress }] = request.mock.calls.find(([{ url }]) => url === '/avatar');
    await act(async () => onUploadProgress({ progress: 0.4 }));

    expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveTextContent(/40%/);
  });

  it('aborts the request on Cancel', async () => {
    const request = jest.spyOn(app.services.httpClient, 'request');
    app.api.delaysMs.set(UPLOAD_ROUTE, 5_000);
    await pressButton('Choose from library');
    await pressButton('Cancel');
    await advanceTime(5_000);

    const [{ signal }] = request.mock.calls.find(([{ url }]) => url === '/avatar');
    expect(signal.aborted).toBe(true);
    expect(screen.queryByText('Your photo')).toBeNull();
  });

  it('uploads nothing when the sheet closes before the photo is ready', async () => {
    const image = await app.services.imagePicker.pickFromLibrary();
    app.services.imagePicker.pickFromLibrary = () =>
      new Promise((resolve) => setTimeout(resolve, 5_000, image));
    await pressButton('Choose from library');
    await pressButton('Cancel');
    await advanceTime(5_000);
    expect(app.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('keeps the photo for a retry when the phone is back online', async () => {
    await app.setAirplaneMode(true);
    await pressButton('Choose from library');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();

    await app.setAirplaneMode(false);
    await pressButton('Try again');

    expect(getAvatarSource()).toEqual(UPLOADED_SOURCE);
  });

  it('offers another photo, and no retry, when the server refuses the image', async () => {
    app.api.overrides.set(UPLOAD_ROUTE, createErrorResponse(422, 'invalid_image'));
    await pressButton('Choose from library');
    expect(screen.getByText('That file isn’t a photo we can use.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});
