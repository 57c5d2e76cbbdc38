import { screen } from '@testing-library/react-native';

import { createServer, launchApp, pressButton, settleScreen } from '@/tests/support';

import { countLocationsOnMap, launchFinder } from './support';

describe('Map', () => {
  it('says that locations are loading', async () => {
    const server = createServer();

    await server.delayResponses(() => launchApp(server, { url: '/map' }));

    expect(screen.getByText('Loading pickup locations…')).toBeOnTheScreen();
  });

  it('shows a skeleton in the list while locations are loading', async () => {
    const server = createServer();
    await server.delayResponses(() => launchApp(server, { url: '/map' }));

    await pressButton('Show list');

    expect(screen.getByRole('progressbar', { name: 'Loading pickup locations' })).toBeOnTheScreen();
  });

  it('recovers from a failed first load through Retry', async () => {
    const server = createServer();
    server.network = 'serverError';
    await launchApp(server, { url: '/map' });
    server.network = 'online';

    await pressButton('Retry');

    expect(countLocationsOnMap()).toBe(2);
  });

  it('shows cached locations with the offline banner', async () => {
    const { server } = await launchFinder();
    server.network = 'offline';

    await launchApp(server, { url: '/map' });

    expect(countLocationsOnMap()).toBe(2);
    expect(screen.getByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('says that the directory is empty', async () => {
    await launchFinder({ locations: [] });

    expect(screen.getByText('No pickup locations are listed yet.')).toBeOnTheScreen();
  });
});

describe('a link to Location Details', () => {
  it('shows a skeleton until the directory arrives', async () => {
    const server = createServer();
    const releaseResponses = await server.delayResponses(() => launchApp(server, { url: '/location/tyee' }));
    expect(screen.getByRole('progressbar', { name: 'Loading location' })).toBeOnTheScreen();

    releaseResponses();
    await settleScreen();

    expect(screen.getByRole('heading', { name: 'Tyee Parcel Stop' })).toBeOnTheScreen();
  });

  it('recovers from a failed first load through Retry', async () => {
    const server = createServer();
    server.network = 'timeout';
    await launchApp(server, { url: '/location/tyee' });
    server.network = 'online';

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Tyee Parcel Stop' })).toBeOnTheScreen();
  });

  it('opens from the cache while offline', async () => {
    const { server } = await launchFinder();
    server.network = 'offline';

    await launchApp(server, { url: '/location/tyee' });

    expect(screen.getByRole('heading', { name: 'Tyee Parcel Stop' })).toBeOnTheScreen();
  });

  it('shows a skeleton while a cache without the location is revalidated', async () => {
    await launchFinder({ locations: [] });
    const server = createServer();

    await server.delayResponses(() => launchApp(server, { url: '/location/tyee' }));

    expect(screen.getByRole('progressbar', { name: 'Loading location' })).toBeOnTheScreen();
  });

  it('leads from an unknown ID to the map', async () => {
    const { getPathname } = await launchFinder({ url: '/location/unknown' });

    await pressButton('Find a pickup location');

    expect(getPathname()).toBe('/map');
  });

  it('goes back to the map', async () => {
    const { getPathname } = await launchFinder({ user: {}, url: '/location/tyee' });

    await pressButton('Back');

    expect(getPathname()).toBe('/map');
  });
});
