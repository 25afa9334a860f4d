import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import type { AddressBookEntry } from '@/device/SafetyDevices';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { showToast } from '@/store/toastStore';

interface ImportContactButtonProps {
  onImport: (name: string, phoneNumber: string) => void;
}

export function ImportContactButton({ onImport }: ImportContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();
  const [isDenied, setIsDenied] = useState(false);
  const [ambiguousEntry, setAmbiguousEntry] = useState<AddressBookEntry | null>(null);

  async function pickEntry(): Promise<void> {
    const entry = await services.addressBook.pickEntry();
    setIsDenied(entry === 'denied');
    if (entry === 'denied' || entry === 'cancelled') return;
    // Chat apps add their own copies of a number to the address book.
    const phoneNumbers = [...new Set(entry.phoneNumbers)];
    if (phoneNumbers.length > 1) setAmbiguousEntry({ name: entry.name, phoneNumbers });
    else if (phoneNumbers[0]) onImport(entry.name, phoneNumbers[0]);
    else showToast(t('safety.form.noNumber', { name: entry.name }));
  }

  return (
    <>
      <ActionButton
        label={t('safety.form.import')}
        icon="book-open"
        appearance="outlined"
        onPress={() => pickEntry().catch(showError)}
      />
      {isDenied && (
        <Notice tone="warning" icon="lock" message={t('safety.form.importDenied')}>
          <OpenSettingsButton />
        </Notice>
      )}
      {ambiguousEntry && (
        <MenuSheet
          title={t('safety.form.chooseNumber', { name: ambiguousEntry.name })}
          items={ambiguousEntry.phoneNumbers.map((phoneNumber) => ({
            icon: 'phone',
            label: phoneNumber,
            onPress: () => onImport(ambiguousEntry.name, phoneNumber),
          }))}
          onClose={() => setAmbiguousEntry(null)}
        />
      )}
    </>
  );
}
