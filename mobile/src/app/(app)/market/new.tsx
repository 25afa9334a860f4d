import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingComposer } from '@/components/market/ListingComposer';
import { FormPage } from '@/components/ui/FormPage';

export default function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormPage eyebrow={t('common.tabs.market')} title={t('market.form.newTitle')}>
      <ListingComposer />
    </FormPage>
  );
}
