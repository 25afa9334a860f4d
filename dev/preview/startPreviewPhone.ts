import { getAdapter } from 'axios';
import { del, get, keys, set } from 'idb-keyval';
import { captureRef } from 'react-native-view-shot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createAppRuntime, type AppRuntime } from '@/lib/runtime/createAppRuntime';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { INITIAL_PHONE_STATE, type PhoneState } from '../fakes/phoneState';
import { TrackPlayer } from '../fakes/TrackPlayer';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserGallery } from './browserGallery';
import { BrowserOfflineMap } from './BrowserOfflineMap';

export interface PreviewPhone {
  services: FakeServices;
  runtime: AppRuntime;
  trackPlayer: TrackPlayer;
}

declare global {
  interface Window {
    /** How the panel and the end-to-end tests reach the fakes. */
    kelokPhone?: PreviewPhone;
    /** Set by an end-to-end test, whose server has a port of its own. */
    kelokApiUrl?: string;
  }
}

/** State and files are kept by the browser, so reloading the page acts as a kill and a restart. */
export function startPreviewPhone(): PreviewPhone {
  const state = createStore<PhoneState>()(
    persist(() => INITIAL_PHONE_STATE, { name: 'fake-phone' }),
  );
  state.setState({ isForeground: true });
  const services = createFakeServices({
    state,
    disk: { get, set, delete: del, keys },
    gallery: browserGallery,
    OfflineMap: BrowserOfflineMap,
    documentPicker: browserDocumentPicker,
    captureView: (view) => captureRef(view, { result: 'data-uri' }),
    apiUrl: window.kelokApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    createSocket: (url) => new WebSocket(url),
    sendRequest: getAdapter('xhr'),
  });
  const { clock, location } = services;
  const trackPlayer = new TrackPlayer(state, clock, location);

  // A receiver at rest keeps reporting.
  setInterval(() => {
    if (location.isUpdating && !trackPlayer.isPlaying)
      void location.emitFixes([location.createStationaryFix()]);
  }, 1000);
  setInterval(() => services.motion.emitRest(), 200);
  return { services, trackPlayer, runtime: createAppRuntime(services) };
}
