import { randomInt, randomUUID } from 'node:crypto';

import type { AlertRequest, EmergencyContact } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { saveContact } from '@kelok/server/features/safety/contactService';

import type { Rider } from './users';

/** Saves a contact with a random Thai mobile number. */
export function createEmergencyContact(
  context: ServerContext,
  user: Rider,
  overrides: Partial<EmergencyContact> = {},
): Promise<EmergencyContact> {
  return saveContact(context, user.id, {
    id: randomUUID(),
    name: 'Mali',
    phoneE164: `+6681${randomInt(1_000_000, 10_000_000)}`,
    language: 'en',
    ...overrides,
  });
}

/** An SOS from the Hai Van Pass, as the phone posts it. */
export function createAlertRequest(overrides: Partial<AlertRequest> = {}): AlertRequest {
  return {
    id: randomUUID(),
    kind: 'sos',
    test: false,
    state: 'sending',
    ageMs: 0,
    position: { lat: 16.1875, lng: 108.1311, ageMs: 0 },
    utcOffsetMinutes: 420,
    ...overrides,
  };
}
