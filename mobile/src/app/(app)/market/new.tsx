import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingComposer } from '@/components/market/ListingComposer';
import { FormPage } from '@/components/ui/FormPage';
import { listingDraftSchema } from '@/lib/market/listingForm';

const prefillSchema = listingDraftSchema
  .pick({ title: true, category: true, description: true })
  .partial();

export default function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  const prefill = prefillSchema.safeParse(useLocalSearchParams()).data ?? {};
  return (
    <FormPage eyebrow={t('common.tabs.market')} title={t('market.form.newTitle')}>
      <ListingComposer prefill={prefill} />
    </FormPage>
  );
}
