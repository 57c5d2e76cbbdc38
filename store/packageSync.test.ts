import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { configureApiClient } from '@/apis/client';
import type { NetworkCondition } from '@/dev/fakeServer/FakeServer';
import { createSession } from '@/dev/fakeServer/state';
import { findPackage, mergePackages } from '@/lib/packageList';
import type { PackageDraft } from '@/lib/pendingPackage';
import { BORDER_LOCATION, createServer, STANDARD_LOCATION } from '@/tests/support/directory';
import { resetStores } from '@/tests/support/resettableStores';

import { useConnectivityStore } from './connectivity';
import { addPackage, editPackage, removePackage } from './packageActions';
import { openPackages, refreshPackages, usePackageStore } from './packages';
import { syncPackages } from './packageSync';
import { openSyncQueue, useSyncQueueStore } from './syncQueue';

const draftArbitrary: fc.Arbitrary<PackageDraft> = fc.record({
  trackingNumber: fc.constantFrom('NUMBER01', 'NUMBER02'),
  carrier: fc.constantFrom('UPS', 'DHL'),
  nickname: fc.constantFrom(null, 'Boots', 'Lamp'),
  locationId: fc.constantFrom(STANDARD_LOCATION.id, BORDER_LOCATION.id),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'edit', 'remove', 'refresh', 'restart'),
  draft: draftArbitrary,
  network: fc.constantFrom<NetworkCondition>('online', 'offline', 'timeout', 'serverError', 'lostResponse'),
  /** Starts a sync this many microtasks before the action, so that the two interleave. */
  syncLeadTicks: fc.option(fc.nat(120), { freq: 2 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listPackages() {
  return mergePackages(usePackageStore.getState().packages, useSyncQueueStore.getState().pendingPackages);
}

/** Runs `steps`, then syncs online. */
async function runScenario(steps: Step[]) {
  await AsyncStorage.clear();
  const server = createServer();
  const account = server.createAccount();
  const { token, user } = createSession(server.state, account);
  configureApiClient({ baseUrl: '', adapter: server.adapter, getToken: () => token, onUnauthorized: jest.fn() });

  /** The last acknowledged draft of each number; null after a removal, absent after a change reported as failed. */
  const acknowledgedDrafts = new Map<string, PackageDraft | null>();

  async function restartApp() {
    // An offline sync sends nothing, but waits for a running one to end.
    setNetwork('offline');
    await syncPackages();
    resetStores();
    await Promise.all([openPackages(user.id), openSyncQueue(user.id)]);
  }

  function setNetwork(network: NetworkCondition) {
    server.network = network;
    useConnectivityStore.setState({ isOffline: network === 'offline' });
  }

  async function performAction({ action, draft }: Step) {
    const listedPackage = findPackage(listPackages(), draft.trackingNumber);
    if (action === 'add') return addPackage(draft);
    if (action === 'edit' && listedPackage) return editPackage(listedPackage, draft);
    if (action === 'remove' && listedPackage) return removePackage(listedPackage);
    if (action === 'refresh') await refreshPackages();
  }

  await restartApp();
  for (const step of steps) {
    if (step.action === 'restart') await restartApp();
    setNetwork(step.network);
    const concurrentSync = step.syncLeadTicks === null ? null : syncPackages();
    for (let tick = 0; tick < (step.syncLeadTicks ?? 0); tick++) await Promise.resolve();

    const { kind } = (await performAction(step)) ?? {};
    if (kind === 'failed') acknowledgedDrafts.delete(step.draft.trackingNumber);
    if (kind === 'saved' || kind === 'queued') {
      acknowledgedDrafts.set(step.draft.trackingNumber, step.action === 'remove' ? null : { ...step.draft });
    }
    await concurrentSync;
  }
  setNetwork('online');
  await syncPackages();

  return { account, acknowledgedDrafts };
}

function assertForScenarios(check: (outcome: Awaited<ReturnType<typeof runScenario>>) => void) {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12, size: 'max' }), async (steps) =>
    check(await runScenario(steps)),
  );
  return fc.assert(property, { seed: 20270109, numRuns: 300 });
}

it('leaves the server with exactly the acknowledged changes', () =>
  assertForScenarios(({ account, acknowledgedDrafts }) => {
    for (const [trackingNumber, draft] of acknowledgedDrafts) {
      const serverPackages = account.packages.filter((savedPackage) => savedPackage.trackingNumber === trackingNumber);
      expect(serverPackages).toMatchObject(draft ? [draft] : []);
    }
  }));

it('empties the queue in one online sync', () =>
  assertForScenarios(() => {
    expect(useSyncQueueStore.getState()).toMatchObject({ pendingPackages: [], cancelledTrackingNumbers: [] });
  }));
