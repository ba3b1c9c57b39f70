import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import { buildAlarmPayload } from '@dev/testing/push/pushFactories';
import { advanceTime, createTestApp, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

const querySheetTitle = () =>
  screen.queryByRole('heading', { name: 'Rename', includeHiddenElements: true });

beforeEach(async () => {
  app = createTestApp();
  app.addDevice();
  app.api.state.alarms = [buildAlarm()];
  await renderApp(app);
  await pressButton('Settings');
  await pressButton('Rename');
});

it('does not cover an alarm that a notification opens', async () => {
  act(() => app.services.pushGateway.tapNotification(buildAlarmPayload()));
  await advanceTime(0);
  expect(querySheetTitle()).toBeNull();
});

it.each([true, false])(
  'stays open after a tap outside only if the keyboard is up: %p',
  async (isKeyboardVisible) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(isKeyboardVisible);
    await pressButton('Close');
    expect(querySheetTitle() !== null).toBe(isKeyboardVisible);
  },
);
