import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingComposer } from '@/components/market/ListingComposer';
import { FormPage } from '@/components/ui/FormPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccountRuntime } from '@/hooks/useAccount';
import { listingDraftSchema } from '@/lib/market/listingForm';
import { ListingDraftFile } from '@/storage/ListingDraftFile';

const prefillSchema = listingDraftSchema
  .pick({ title: true, category: true, description: true })
  .partial();

export default function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useAccountRuntime();
  const prefill = prefillSchema.safeParse(useLocalSearchParams()).data ?? {};
  const [draftFile] = useState(() => new ListingDraftFile(files));
  const screenId = useId();
  const query = useQuery({
    // The file is read once per visit; a cached copy would lack the last visit's changes.
    queryKey: ['listingDraft', screenId],
    queryFn: () => draftFile.read(),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return (
    <FormPage eyebrow={t('common.tabs.market')} title={t('market.form.newTitle')}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<Skeleton height={320} />} />
      ) : (
        <ListingComposer savedDraft={query.data} prefill={prefill} draftFile={draftFile} />
      )}
    </FormPage>
  );
}
