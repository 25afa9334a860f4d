import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyContactForm } from '@/components/safety/EmergencyContactForm';
import { FormPage } from '@/components/ui/FormPage';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';

export default function EmergencyContactScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  const contacts = useEmergencyContacts() ?? [];
  // Kept, so that the screen does not turn into an empty form as its contact is deleted.
  const [contact] = useState(contacts.find(({ id }) => id === contactId));
  return (
    <FormPage
      eyebrow={t('safety.contacts.title')}
      title={t(contact ? 'safety.contacts.edit' : 'safety.contacts.add')}
    >
      <EmergencyContactForm contact={contact} />
    </FormPage>
  );
}
