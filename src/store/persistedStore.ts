import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface PersistedStoreOptions<State> {
  name: string;
  /** The format version. A change to a released `schema` increments it and adds `migrate`. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  schema: ZodType<State>;
  initialState: NoInfer<State>;
}

export type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Creates a store that writes every change to AsyncStorage. `persist.rehydrate()` loads and validates it. */
export function createPersistedStore<State>({
  schema,
  initialState,
  ...options
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
}
