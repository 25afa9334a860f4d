import { alertEndpoints, emergencyContactEndpoints, type EmergencyContact } from '@kelok/core';

import { indexById } from '@/lib/indexById';
import { selectEntries, type OutboxEntry, type OutboxOperation } from '@/lib/outbox/outboxEntry';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import { createAlertRequest, type LocalAlert } from './localAlert';
import { safetyQueryKeys } from './safetyQueryKeys';

function deduplicateContacts(contacts: readonly EmergencyContact[]): EmergencyContact[] {
  return [...indexById(contacts).values()];
}

async function cacheContacts(
  { queryClient, emergencyContacts }: RuntimeContext,
  update: (contacts: EmergencyContact[]) => EmergencyContact[],
): Promise<void> {
  // A list that was requested before the write would undo it.
  await queryClient.cancelQueries({ queryKey: safetyQueryKeys.contacts });
  await emergencyContacts.updateContacts(update);
  void queryClient.invalidateQueries({ queryKey: safetyQueryKeys.contacts });
}

export const saveContactOperation: OutboxOperation<EmergencyContact> = {
  type: 'emergencyContact.save',
  async send({ id: contactId, ...body }, context) {
    const contact = await context.api.call(emergencyContactEndpoints.save, {
      params: { contactId },
      body,
    });
    await cacheContacts(context, (contacts) => deduplicateContacts([...contacts, contact]));
  },
};

export const deleteContactOperation: OutboxOperation<{ contactId: string }> = {
  type: 'emergencyContact.delete',
  async send(params, context) {
    await context.api.call(emergencyContactEndpoints.delete, { params });
    await cacheContacts(context, (contacts) =>
      contacts.filter(({ id }) => id !== params.contactId),
    );
  },
};

/** Lists a test in the history. Real alerts never pass through the outbox. */
export const recordTestAlertOperation: OutboxOperation<LocalAlert> = {
  type: 'alert.recordTest',
  async send(alert, { api, services, queryClient }) {
    const body = { ...createAlertRequest(alert, services.clock.now()), test: true };
    await api.call(alertEndpoints.submit, { body });
    void queryClient.invalidateQueries({ queryKey: safetyQueryKeys.alerts });
  },
};

export const safetyOperations = [
  saveContactOperation,
  deleteContactOperation,
  recordTestAlertOperation,
];

export function applyPendingContactChanges(
  contacts: readonly EmergencyContact[],
  entries: readonly OutboxEntry[],
): EmergencyContact[] {
  const pendingContacts = selectEntries(entries, saveContactOperation).map(
    ({ payload }) => payload,
  );
  const deletedIds = selectEntries(entries, deleteContactOperation).map(
    ({ payload }) => payload.contactId,
  );
  return deduplicateContacts([...contacts, ...pendingContacts]).filter(
    ({ id }) => !deletedIds.includes(id),
  );
}
