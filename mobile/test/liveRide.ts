import { randomUUID } from 'node:crypto';

import { offsetPosition } from '@kelok/core';

import { FIX_ORIGIN } from '../../test/fakes/locationFixes';

/** A sharing rider, as the server lists them, `northM` metres north of `FIX_ORIGIN`. */
export function createLiveRider(username, northM, id = randomUUID()) {
  const position = { ...offsetPosition(FIX_ORIGIN, 0, northM), ageMs: 0 };
  return {
    id,
    username,
    avatarUrl: null,
    isSharing: true,
    precision: 'exact',
    position,
    signal: null,
    alert: null,
  };
}
