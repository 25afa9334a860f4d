import type { EmergencyContact } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import {
  useDeleteContactMutation,
  useEmergencyContacts,
} from '@/hooks/queries/useEmergencyContacts';
import { useErrorToast } from '@/hooks/useErrorText';
import { requestConfirmation } from '@/store/confirmationStore';

interface DeleteContactButtonProps {
  contact: EmergencyContact;
  onDeleted: () => void;
}

export function DeleteContactButton({
  contact: { id, name },
  onDeleted,
}: DeleteContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const deletion = useDeleteContactMutation(id);
  const isLastContact = useEmergencyContacts()?.length === 1;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('safety.contacts.deleteTitle', { name }),
      message: t(
        isLastContact ? 'safety.contacts.deleteLastMessage' : 'safety.contacts.deleteMessage',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted, onError: showError });
  }

  return (
    <ActionButton
      label={t('safety.contacts.delete')}
      appearance="destructiveLink"
      onPress={confirmDeletion}
    />
  );
}
