import AsyncStorage from '@react-native-async-storage/async-storage';

import { configureApiClient } from '@/apis/client';
import { createServer, STANDARD_LOCATION } from '@/tests/support/directory';
import { resetStores } from '@/tests/support/resettableStores';

import { loadDirectory, refreshDirectory, useDirectoryStore } from './directory';

const FIRST_LOAD_TIME = '2027-01-11T17:00:00.000Z';
const LATER_TIME = '2027-01-12T09:00:00.000Z';
const OVERSIZED_LOCATION = { ...STANDARD_LOCATION, id: 'oversized', name: 'x'.repeat(4_000_000) };

beforeEach(() => {
  resetStores();
  jest.useFakeTimers({ now: new Date(FIRST_LOAD_TIME) });
  jest.spyOn(console, 'warn').mockReturnValue();
});

function connectServer() {
  const server = createServer();
  configureApiClient({
    baseUrl: 'https://api.holdpoint.test',
    adapter: server.adapter,
    getToken: () => null,
    onUnauthorized: jest.fn(),
  });
  return server;
}

async function connectServerAndLoad() {
  const server = connectServer();
  await loadDirectory();
  return server;
}

function restartApp() {
  resetStores();
  return loadDirectory();
}

function getLocationIds() {
  return useDirectoryStore.getState().directory?.locations.map(({ id }) => id);
}

describe('revalidation', () => {
  it('sends the cached ETag after a restart', async () => {
    const server = await connectServerAndLoad();

    await restartApp();

    expect(server.requests.map(({ status }) => status)).toEqual([200, 304]);
  });

  it('keeps the identity of an unchanged directory', async () => {
    await connectServerAndLoad();
    const { directory } = useDirectoryStore.getState();

    await refreshDirectory();

    expect(useDirectoryStore.getState().directory).toBe(directory);
  });

  it('replaces a changed directory', async () => {
    const server = await connectServerAndLoad();
    server.state.directory.locations.pop();

    await restartApp();

    expect(getLocationIds()).toEqual(['chelsea']);
  });

  it('discards a response that a later request has superseded', async () => {
    const server = connectServer();
    const releaseResponses = await server.delayResponses(() => {
      void refreshDirectory();
      return jest.advanceTimersByTimeAsync(0);
    });
    server.state.directory.locations.pop();
    await refreshDirectory();

    releaseResponses();
    await jest.advanceTimersByTimeAsync(0);

    expect(getLocationIds()).toEqual(['chelsea']);
  });
});

describe('cache', () => {
  it('is shown before the server answers', async () => {
    const server = await connectServerAndLoad();

    await server.delayResponses(() => {
      void restartApp();
      return jest.advanceTimersByTimeAsync(0);
    });

    expect(getLocationIds()).toEqual(['chelsea', 'tyee']);
  });

  it('is dated by its last revalidation', async () => {
    const server = await connectServerAndLoad();
    jest.setSystemTime(new Date(LATER_TIME));
    await refreshDirectory();
    server.network = 'offline';

    await restartApp();

    expect(useDirectoryStore.getState().updatedAt).toBe(LATER_TIME);
  });

  it('is not dated by the revalidation of a newer directory that could not be stored', async () => {
    const server = await connectServerAndLoad();
    jest.setSystemTime(new Date(LATER_TIME));
    server.state.directory.locations.push(OVERSIZED_LOCATION);
    await refreshDirectory();
    await refreshDirectory();
    server.network = 'offline';

    await restartApp();

    expect(useDirectoryStore.getState().updatedAt).toBe(FIRST_LOAD_TIME);
  });

  it('is downloaded again when corrupt', async () => {
    await connectServerAndLoad();
    await AsyncStorage.setItem('directory:0', '{"etag":');

    await restartApp();

    expect(getLocationIds()).toEqual(['chelsea', 'tyee']);
  });

  it('does not block a directory that is too large to store', async () => {
    connectServer().state.directory.locations.push(OVERSIZED_LOCATION);

    await loadDirectory();

    expect(getLocationIds()).toContain('oversized');
  });

  it('does not block the directory when storage is full', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

    await connectServerAndLoad();

    expect(getLocationIds()).toEqual(['chelsea', 'tyee']);
  });
});
