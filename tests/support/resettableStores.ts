import type * as Zustand from 'zustand';

// Replaces the zustand module in tests, so that a launch starts with empty memory as a new process would.

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

export function create<State>(createState: Zustand.StateCreator<State>) {
  const store = zustand.create(createState);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export function resetStores() {
  resetFunctions.forEach((resetStore) => resetStore());
}
