import { isAdult } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalChecklist } from '@/components/legal/LegalChecklist';
import { LEGAL_DOCUMENTS, type LegalDocument } from '@/components/legal/legalDocuments';
import { ActionButton } from '@/components/ui/ActionButton';
import { useNow } from '@/hooks/useNow';
import { formatCalendarDate } from '@/lib/calendarDates';
import { useSignUpStore } from '@/store/signUpStore';

import { BirthDateField } from './BirthDateField';

/** Collects the date of birth and the acceptance of the legal documents for the next sign-up. */
export function ConsentForm({ onComplete }: { onComplete?: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentDate = formatCalendarDate(useNow(60_000));
  const [birthDate, setBirthDate] = useState<string | null>(null);
  const [acceptedDocuments, setAcceptedDocuments] = useState<LegalDocument[]>([]);
  const isUnderage = birthDate !== null && !isAdult(birthDate, currentDate);
  const isComplete = birthDate !== null && acceptedDocuments.length === LEGAL_DOCUMENTS.length;

  function storeConsent(): void {
    useSignUpStore.setState({ hasCompletedWelcome: true, birthDate });
    onComplete?.();
  }

  return (
    <>
      <BirthDateField
        value={birthDate}
        currentDate={currentDate}
        error={isUnderage ? t('auth.errors.underage') : undefined}
        onChange={setBirthDate}
      />
      <LegalChecklist acceptedDocuments={acceptedDocuments} onChange={setAcceptedDocuments} />
      <ActionButton
        label={t('common.continue')}
        isDisabled={!isComplete || isUnderage}
        onPress={storeConsent}
      />
    </>
  );
}
