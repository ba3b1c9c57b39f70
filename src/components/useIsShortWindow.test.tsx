import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import { createAppWithTrack } from '@dev/testing/historyTrack';
import { openTab, pressButton, renderApp } from '@dev/testing/renderApp';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

beforeEach(async () => {
  const app = createAppWithTrack([]);
  app.api.state.alarms = [buildAlarm()];
  await renderApp(app);
});

it.each([
  ['Find Vehicle', 'Find Vehicle'],
  ['History', 'History Track'],
  ['Settings', 'Device Settings'],
])('opens %s from the compact Home', async (buttonName, expectedTitle) => {
  await pressButton(buttonName);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('keeps Open in maps on the compact Find Vehicle', async () => {
  await pressButton('Find Vehicle');
  expect(screen.getByRole('button', { name: 'Open in maps' })).toBeOnTheScreen();
});

it('keeps Find Vehicle on the compact Alarm Detail', async () => {
  await openTab('Alarms');
  await pressButton(/^Wire cut,/);
  expect(screen.getByRole('button', { name: 'Find Vehicle' })).toBeOnTheScreen();
});
