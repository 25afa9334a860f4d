import { useStore } from 'zustand';

import type { ActiveRide } from '@/lib/recorder/RideRecorder';

import { useAccountRuntime } from './useAccount';

/** Re-renders on every fix. */
export function useActiveRide(): ActiveRide | null {
  return useStore(useAccountRuntime().recorder.store, ({ ride }) => ride);
}

export function useRecorderStatus(): ActiveRide['status'] | 'idle' {
  return useStore(useAccountRuntime().recorder.store, ({ ride }) => ride?.status ?? 'idle');
}
