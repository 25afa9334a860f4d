import { getLocalCurrency } from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useListingMutation } from '@/hooks/queries/useListings';
import { useServices } from '@/hooks/useAppRuntime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorText, useErrorToast } from '@/hooks/useErrorText';
import { useMarketPlace } from '@/hooks/useMarketPlace';
import { useMapOrigin } from '@/hooks/usePlace';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { listingFormSchema, type ListingDraft } from '@/lib/market/listingForm';
import { createListingOperation, type ListingContent } from '@/lib/market/listingOperations';
import type { ListingDraftFile } from '@/storage/ListingDraftFile';

import { ListingFormFields } from './ListingFormFields';

interface NewListingFormProps {
  initialValues: Partial<ListingDraft>;
  /** Receives every change. */
  draftFile: ListingDraftFile;
}

function useEmptyDraft(): ListingDraft {
  const mapOrigin = useMapOrigin();
  const currency = getLocalCurrency(useMarketPlace().place ?? mapOrigin);
  return {
    photos: [],
    title: '',
    description: '',
    category: 'motorcycles',
    condition: 'used',
    currency,
    priceText: '',
    position: null,
    placeName: '',
  };
}

export function NewListingForm({ initialValues, draftFile }: NewListingFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getErrorText = useErrorText();
  const showError = useErrorToast();
  const creation = useListingMutation(createListingOperation);
  const emptyDraft = useEmptyDraft();
  const form = useSchemaForm(listingFormSchema, { ...emptyDraft, ...initialValues });
  const [listingId] = useState(() => randomUUID());
  const [draftError, setDraftError] = useState<Error | null>(null);
  const releaseGuard = useDiscardGuard(draftError !== null);
  const { subscribe, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void draftFile.write(values).then(() => setDraftError(null), setDraftError),
      }),
    [subscribe, draftFile],
  );

  function openListing(): void {
    draftFile.delete().catch(showError);
    releaseGuard();
    router.replace(`/market/${listingId}`);
  }

  function publishListing(content: ListingContent): void {
    const createdAt = new Date(clock.now()).toISOString();
    creation.mutate({ ...content, listingId, createdAt }, { onSuccess: openListing });
  }

  return (
    <>
      <ListingFormFields form={form} />
      <SubmitButton
        label={t('market.form.publish')}
        mutation={creation}
        onPress={handleSubmit(publishListing)}
      />
      {draftError ? (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('market.draft.notSaved')}
          message={getErrorText(draftError)}
        />
      ) : (
        <Typography variant="caption" color="textSubtle" align="center">
          {t('market.draft.autosave')}
        </Typography>
      )}
    </>
  );
}
