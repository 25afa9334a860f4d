import AsyncStorage from '@react-native-async-storage/async-storage';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';

import type { SosShortcut } from '../SafetyDevices';

const ACTION_ID = 'sos';
const REVISION_KEY = 'sos-shortcut-revision';

/**
 * Android restores a killed app with the intent that first opened it, which would send the SOS
 * again. Each launch publishes a newer revision of the shortcut, so that intent holds an old one.
 */
async function checkShortcutLaunch(): Promise<boolean> {
  const { initial } = QuickActions;
  if (initial?.id !== ACTION_ID) return false;
  const publishedRevision = await AsyncStorage.getItem(REVISION_KEY).catch((error: unknown) =>
    logError(`cannot read ${REVISION_KEY}`, error),
  );
  const isReplay = Number(initial.params?.revision) < Number(publishedRevision ?? 0);
  return !isReplay;
}

// `initial` keeps its value for the life of the process, so only the first listener gets it.
let launchCheck: Promise<boolean> | null = checkShortcutLaunch();

export const nativeSosShortcut: SosShortcut = {
  async setLabels(labels) {
    const revision = String(Date.now());
    const icon = Platform.OS === 'ios' ? 'symbol:sos' : null;
    await QuickActions.setItems([{ ...labels, id: ACTION_ID, icon, params: { revision } }]);
    await AsyncStorage.setItem(REVISION_KEY, revision);
  },

  addListener(listener) {
    const subscription = QuickActions.addListener(({ id }) => {
      if (id === ACTION_ID) listener();
    });
    void launchCheck?.then((isShortcutLaunch) => {
      if (isShortcutLaunch) listener();
    });
    launchCheck = null;
    return () => subscription.remove();
  },
};
