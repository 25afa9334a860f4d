import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logError } from '@/lib/logError';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** For small values only: on Android, AsyncStorage holds 6 MB in all. The runtime hydrates it. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
  onWriteSettled?: (isWritten: boolean) => void,
): PersistedStore<State> {
  async function setItem(key: string, value: string): Promise<void> {
    try {
      await AsyncStorage.setItem(key, value);
      onWriteSettled?.(true);
    } catch (error) {
      logError(`cannot store ${key}`, error);
      onWriteSettled?.(false);
    }
  }

  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage<State>(() => ({ ...AsyncStorage, setItem })),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(`cannot read ${name}`, error);
      },
    }),
  );
}
