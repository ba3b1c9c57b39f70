import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Device, DevicePosition } from '@/api/generated';
import { App } from '@/App';
import { createHttpClient } from '@/services/httpClient';

import { createAxiosAdapter } from '../standInApi/createAxiosAdapter';
import { buildDevice, buildPosition, TEST_TOKEN } from '../standInApi/factories';
import { StandInApi } from '../standInApi/StandInApi';
import { createStandIns } from '../standIns/createStandIns';
import { createFakePushServices } from '../standIns/push/createFakePushServices';
import { createMemoryStorage } from '../standIns/storage';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Returns the stand-ins of a signed-in account with no device, for a test to arrange and render. */
export function createTestApp() {
  const api = new StandInApi();
  const httpClient = createHttpClient('https://api.example.com');
  httpClient.defaults.adapter = createAxiosAdapter(api);
  const services = {
    ...createStandIns(createMemoryStorage()),
    ...createFakePushServices(),
    httpClient,
  };
  void services.tokenStorage.saveToken(TEST_TOKEN);

  return {
    api,
    services,
    addDevice(
      deviceOverrides?: Partial<Device>,
      positionOverrides?: Partial<DevicePosition>,
    ): Device {
      const device = buildDevice(deviceOverrides);
      api.state.devices.push(device);
      api.state.positions[device.imei] = buildPosition(positionOverrides);
      return device;
    },
    async setAirplaneMode(isEnabled: boolean): Promise<void> {
      api.isReachable = !isEnabled;
      await act(async () => services.connectivity.setIsOnline(!isEnabled));
      await advanceTime(0);
    },
  };
}

export type TestApp = ReturnType<typeof createTestApp>;

export const user = userEvent.setup({
  advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs),
});

/** Advances the fake clock and lets requests, effects and batched store updates settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each pass commits one round of renders, whose effects may start further requests.
  for (let passIndex = 0; passIndex < 4; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Launches the whole app. Rendering the same TestApp again after `screen.unmount()` is a cold start. */
export async function renderApp({ services }: TestApp): Promise<void> {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await advanceTime(0);
}

export async function restartApp(app: TestApp): Promise<void> {
  // redux-persist writes one slice per timer tick.
  await advanceTime(50);
  screen.unmount();
  await renderApp(app);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function openTab(name: 'Home' | 'Alarms' | 'Profile'): Promise<void> {
  await user.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
  await advanceTime(0);
}

/** Replaces the text of the field with this label, then leaves the field. */
export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}
