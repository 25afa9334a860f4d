import { createPersistedStore } from './createPersistedStore';

/** The code of an opened invitation link. It is stored, because signing up can restart the app. */
export const usePendingInviteStore = createPersistedStore<{ code: string | null }>(
  'pending-invite',
  { code: null },
);
