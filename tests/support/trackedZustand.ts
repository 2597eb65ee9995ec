import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetCallbacks: (() => void)[] = [];

function createTrackedStore<State>(createState: Zustand.StateCreator<State>) {
  const store = zustand.create(createState);
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

export function create<State>(createState?: Zustand.StateCreator<State>) {
  return createState ? createTrackedStore(createState) : createTrackedStore;
}

export function resetStores() {
  resetCallbacks.forEach((resetStore) => resetStore());
}
