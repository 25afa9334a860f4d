import { create } from 'zustand';

interface SosState {
  /** `automatic` needs no finger: the icon shortcut and screen readers start it. */
  hold: 'touch' | 'automatic' | null;
  isTestMode: boolean;
}

export const IDLE_SOS_STATE: SosState = { hold: null, isTestMode: false };

/** Not a route parameter, because a link must not be able to start an SOS. */
export const useSosStore = create<SosState>(() => IDLE_SOS_STATE);
