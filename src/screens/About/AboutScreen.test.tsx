import { screen } from '@testing-library/react-native';

import { createTestApp, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

import { version } from '../../../package.json';

let app;

beforeEach(async () => {
  app = createTestApp();
  await renderApp(app);
  await openTab('Profile');
  await pressButton('About');
});

it('shows the version', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it.each([
  [/Mapbox/, 'https://www.mapbox.com/about/maps'],
  [/OpenStreetMap contributors/, 'https://www.openstreetmap.org/copyright'],
  [/GeoNames/, 'https://www.geonames.org'],
])('links the credit %s to its source', async (name, expectedUrl) => {
  await pressButton(name);
  expect(app.services.externalApps.openedTargets).toEqual([expectedUrl]);
});
