import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DeviceServices } from '@/device/DeviceServices';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';
import type { SessionState } from '@/lib/runtime/SessionManager';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRoot');
  return runtime;
}

export function useServices(): DeviceServices {
  return useAppRuntime().services;
}

export function useSessionState(): SessionState {
  return useStore(useAppRuntime().session.store);
}

export function useIsOnline(): boolean {
  return useStore(useServices().status, (status) => status.isOnline);
}
