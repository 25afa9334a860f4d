import { MAX_EMERGENCY_CONTACT_COUNT, type EmergencyContact } from '@kelok/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { runWithUserLock } from '../account/userQueries';
import { listContacts, upsertContact } from './contactQueries';

export function saveContact(
  { db, clock }: ServerContext,
  userId: string,
  contact: EmergencyContact,
): Promise<EmergencyContact> {
  return runWithUserLock(db, userId, async (transaction) => {
    const contacts = await listContacts(transaction, userId);
    const otherContacts = contacts.filter(({ id }) => id !== contact.id);
    if (otherContacts.length >= MAX_EMERGENCY_CONTACT_COUNT) {
      throw new ApiError(
        'contact_limit_reached',
        `the account has the maximum of ${MAX_EMERGENCY_CONTACT_COUNT} emergency contacts`,
        { maximum: MAX_EMERGENCY_CONTACT_COUNT },
      );
    }
    if (otherContacts.some(({ phoneE164 }) => phoneE164 === contact.phoneE164)) {
      throw new ApiError('contact_number_taken', 'phoneE164 belongs to another emergency contact');
    }
    await upsertContact(transaction, userId, contact, clock.now());
    return contact;
  });
}
