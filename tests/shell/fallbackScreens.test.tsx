import { screen } from '@testing-library/react-native';

import { createServer, launchApp, pressButton } from '../support';

it('leads from an unknown route to the map', async () => {
  const { getPathname } = await launchApp(createServer(), { url: '/no/such/route' });

  await pressButton('Go to the map');

  expect(getPathname()).toBe('/map');
});

it('recovers from a render error on Retry', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapRenderer = jest.fn((): null => {
    throw new Error('Render failure');
  });
  await launchApp(createServer(), { url: '/map', services: { MapRenderer } });
  errorLog.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  MapRenderer.mockReturnValue(null);
  await pressButton('Retry');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
