import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** For small values only: on Android, AsyncStorage holds 6 MB in all. The runtime hydrates it. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage<State>(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
