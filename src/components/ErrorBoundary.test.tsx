import { screen } from '@testing-library/react-native';

import { createTestApp, pressButton, renderApp } from '@dev/testing/renderApp';

it('offers a way back to Home after a screen throws', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const app = createTestApp();
  app.services.barcodeScanner.ScannerView = () => {
    throw new Error('ScannerView failed to render');
  };
  await renderApp(app);
  await pressButton('Add Device');
  await pressButton('Scan the barcode');

  await pressButton('Back to Home');

  expect(screen.getByText('Add your first device')).toBeOnTheScreen();
});
