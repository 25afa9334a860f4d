import { getLocalCurrency } from '@kelok/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftStatus } from '@/components/ui/DraftStatus';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useCreateListingMutation } from '@/hooks/queries/useListings';
import { useMarketCenter } from '@/hooks/useMarketCenter';
import { useMapOrigin } from '@/hooks/usePlace';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  isListingDraftEmpty,
  listingFormSchema,
  type ListingDraft,
} from '@/lib/market/listingForm';

import { ListingFormFields } from './ListingFormFields';

interface NewListingFormProps {
  initialValues: Partial<ListingDraft>;
  /** Receives `undefined` when there is nothing to keep. */
  onDraftChange: (draft: ListingDraft | undefined) => void;
}

function useEmptyDraft(): ListingDraft {
  const mapOrigin = useMapOrigin();
  const currency = getLocalCurrency(useMarketCenter().place ?? mapOrigin);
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

export function NewListingForm({ initialValues, onDraftChange }: NewListingFormProps): ReactNode {
  const { t } = useTranslation();
  const emptyDraft = useEmptyDraft();
  const form = useSchemaForm(listingFormSchema, { ...emptyDraft, ...initialValues });
  const [listingId] = useState(() => randomUUID());
  const creation = useCreateListingMutation(listingId);
  const { subscribe, handleSubmit } = form;

  const storeDraft = useEffectEvent((draft: ListingDraft) =>
    onDraftChange(isListingDraftEmpty(draft) || creation.isSuccess ? undefined : { ...draft }),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  function openListing(): void {
    onDraftChange(undefined);
    router.replace(`/market/${listingId}`);
  }

  return (
    <>
      <ListingFormFields form={form} />
      <SubmitButton
        label={t('market.form.publish')}
        mutation={creation}
        onPress={handleSubmit((content) => creation.mutate(content, { onSuccess: openListing }))}
      />
      <DraftStatus>
        <Typography variant="caption" color="textSubtle" align="center">
          {t('market.draft.autosave')}
        </Typography>
      </DraftStatus>
    </>
  );
}
