import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiClient } from '@/api/ApiClient';
import type { DeviceServices } from '@/device/DeviceServices';
import { releasePushTokenWhile } from '@/lib/notifications/releasePushToken';
import { usePendingInviteStore } from '@/store/pendingInviteStore';
import { useSignUpStore } from '@/store/signUpStore';
import { useSettingsStore } from '@/store/settingsStore';

import { SessionManager } from './SessionManager';

export interface AppRuntime {
  services: DeviceServices;
  /** Sends no token; for the sign-in screens. */
  publicApi: ApiClient;
  session: SessionManager;
  /** Settles once the stored state is loaded. */
  restoration: Promise<void>;
}

function connectQueryManagers({ status }: DeviceServices): void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(status.getState().isOnline);
    return status.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  focusManager.setEventListener((setFocused) =>
    status.subscribe(({ isForeground }) => setFocused(isForeground)),
  );
}

async function restoreState(session: SessionManager): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  await useSignUpStore.persist.rehydrate();
  await usePendingInviteStore.persist.rehydrate();
  await session.restore();
}

/** Starts the part of the app that needs no screen. */
export function createAppRuntime(services: DeviceServices): AppRuntime {
  connectQueryManagers(services);
  const session = new SessionManager(services);
  const restoration = restoreState(session).then(() =>
    releasePushTokenWhile(() => session.store.getState().status !== 'signedIn', services),
  );

  services.location.setFixListener(async (fixes) => {
    await restoration;
    const { accountRuntime } = session.store.getState();
    await (accountRuntime ? accountRuntime.handleFixes(fixes) : services.location.stopUpdates());
  });
  return { services, publicApi: new ApiClient(services.http), session, restoration };
}
