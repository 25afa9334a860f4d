import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListingFormFields } from '@/components/market/ListingFormFields';
import { FormPage } from '@/components/ui/FormPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useListing } from '@/hooks/queries/useListings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditMutation } from '@/hooks/useEditMutation';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { convertListingToDraft, listingFormSchema } from '@/lib/market/listingForm';
import { createListingOperation, updateListingOperation } from '@/lib/market/listingOperations';
import type { DisplayedListing } from '@/lib/market/pendingListings';
import { navigateBack } from '@/lib/navigateBack';

function EditListingForm({ listing }: { listing: DisplayedListing }): ReactNode {
  const { t } = useTranslation();
  const decimalSeparator = useFormatter().getDecimalSeparator();
  const operations = { create: createListingOperation, update: updateListingOperation };
  const update = useEditMutation(operations, listing.id);
  const form = useSchemaForm(listingFormSchema, convertListingToDraft(listing, decimalSeparator));
  const releaseGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function closeScreen(): void {
    releaseGuard();
    navigateBack();
  }

  return (
    <>
      <ListingFormFields form={form} />
      <SubmitButton
        label={t('common.save')}
        mutation={update}
        onPress={form.handleSubmit((content) =>
          update.mutate({ ...content, listingId: listing.id }, { onSuccess: closeScreen }),
        )}
      />
    </>
  );
}

export default function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { listing, query } = useListing(listingId);
  return (
    <FormPage eyebrow={t('market.own.title')} title={t('market.edit')}>
      {listing ? (
        <EditListingForm listing={listing} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton height={320} />} />
      )}
    </FormPage>
  );
}
