import { emergencyContactEndpoints, type EmergencyContact } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import {
  applyPendingContactChanges,
  deleteContactOperation,
  saveContactOperation,
} from '@/lib/safety/safetyOperations';
import { safetyQueryKeys } from '@/lib/safety/safetyQueryKeys';

/** Includes unsent changes, and needs no session. Null until the list has been loaded once. */
export function useEmergencyContacts(): EmergencyContact[] | null {
  const { value: contacts } = useStore(useAccountRuntime().emergencyContacts.store);
  const currentContacts = applyPendingContactChanges(contacts ?? [], useOutboxEntries());
  return contacts === null && currentContacts.length === 0 ? null : currentContacts;
}

/** Keeps the phone's copy of the contacts current. */
export function useEmergencyContactSync(): UseQueryResult {
  const { api, emergencyContacts } = useAccountRuntime();
  return useQuery({
    queryKey: safetyQueryKeys.contacts,
    meta: { isTransient: true },
    async queryFn({ signal }) {
      const { items } = await api.call(emergencyContactEndpoints.list, {}, { signal });
      await emergencyContacts.updateContacts(() => items);
      return items;
    },
  });
}

export function useSaveContactMutation(): UseMutationResult<void, Error, EmergencyContact> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn(contact) {
      // A refused earlier version would hold up its own correction.
      await outbox.enqueueReplacement(saveContactOperation, contact.id, contact);
    },
  });
}

export function useDeleteContactMutation(contactId: string): UseMutationResult<void, Error, void> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn() {
      await outbox.enqueueReplacement(deleteContactOperation, contactId, { contactId });
    },
  });
}
