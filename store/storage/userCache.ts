import type { StoreApi } from 'zustand';

import { logFailure } from '@/services/errorLog';

import type { PersistedValue } from './persistedValue';

type UserCache<State> = {
  /** Replaces the store's state with the user's cached snapshot. */
  open: (userId: string) => Promise<void>;
  /** Changes the store at once, then caches it. */
  update: (change: Partial<State>) => Promise<void>;
  /** Empties the store at once, then deletes the snapshot. */
  close: () => Promise<void>;
};

/** Persists a store of one user's server data. The snapshot's schema decides which fields are restored. */
export function createUserCache<Snapshot, State extends Snapshot & { ownerId: string | null }>(
  store: StoreApi<State>,
  getSnapshot: (userId: string) => PersistedValue<Snapshot>,
): UserCache<State> {
  return {
    async open(userId) {
      const snapshot = await getSnapshot(userId).read();
      store.setState({ ...store.getInitialState(), ...snapshot, ownerId: userId });
    },

    async update(change) {
      store.setState(change);
      const state = store.getState();
      if (state.ownerId) await getSnapshot(state.ownerId).write(state).catch(logFailure('Writing a user cache'));
    },

    async close() {
      const { ownerId } = store.getState();
      store.setState(store.getInitialState());
      if (ownerId) await getSnapshot(ownerId).remove().catch(logFailure('Removing a user cache'));
    },
  };
}
