import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { create, type Mutate, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The store is kept in AsyncStorage under `ambermile.<name>`. */
  name: string;
  /** The format version. Raise it, and add `migrate`, when `schema` stops accepting values of earlier releases. */
  version: number;
  /** The fields to store. A stored value that fails this schema is ignored, so the initial state applies. */
  schema: z.ZodType<Partial<State>>;
  migrate?: (storedState: unknown, storedVersion: number) => Partial<State>;
}

type Middleware = [['zustand/persist', unknown]];

const restoreCallbacks: (() => Promise<void> | void)[] = [];

/** Creates a zustand store whose `schema` fields survive a restart. Call it at module level in this directory. */
export function createPersistedStore<State extends object>(
  { name, version, schema, migrate }: PersistedStoreOptions<NoInfer<State>>,
  createState: StateCreator<State, Middleware>,
): UseBoundStore<Mutate<StoreApi<State>, Middleware>> {
  const store = create<State>()(
    persist(createState, {
      name: `ambermile.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (state): unknown => schema.parse(state),
      merge: (storedState, currentState) => ({ ...currentState, ...schema.safeParse(storedState).data }),
    }),
  );
  restoreCallbacks.push(store.persist.rehydrate);
  return store;
}

/** Resolves once every store that has been created holds its stored state. */
export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restoreStore) => restoreStore()));
}
