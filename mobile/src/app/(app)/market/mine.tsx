import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingGrid } from '@/components/market/ListingGrid';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ViewSwitch } from '@/components/ui/ViewSwitch';
import { useOwnListings, useSavedListings } from '@/hooks/queries/useListings';
import { navigateBack } from '@/lib/navigateBack';

const SEGMENTS = ['own', 'saved'] as const;

function OwnListings(): ReactNode {
  const { t } = useTranslation();
  const list = useOwnListings();
  const emptyState = (
    <StatusMessage
      icon="tag"
      title={t('market.own.emptyTitle')}
      message={t('market.own.emptyMessage')}
      action={{ label: t('market.form.newTitle'), onPress: () => router.push('/market/new') }}
    />
  );
  return <ListingGrid {...list} center={null} emptyState={emptyState} />;
}

function SavedListings(): ReactNode {
  const { t } = useTranslation();
  const list = useSavedListings();
  const emptyState = (
    <StatusMessage
      icon="bookmark"
      title={t('market.saved.emptyTitle')}
      message={t('market.saved.emptyMessage')}
      action={{ label: t('market.saved.browse'), onPress: navigateBack }}
    />
  );
  return <ListingGrid {...list} center={null} emptyState={emptyState} />;
}

export default function MyItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('own');
  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.market')} title={t('market.myItems')} />
      <OfflineNotice />
      <ViewSwitch
        label={t('market.myItems')}
        options={SEGMENTS}
        getOptionLabel={(option) => t(`market.${option}.title`)}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'own' ? <OwnListings /> : <SavedListings />}
    </Page>
  );
}
