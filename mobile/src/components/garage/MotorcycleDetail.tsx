import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ICON_TILE_SIZE } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { PageHeader } from '@/components/ui/PageHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useServiceEntries } from '@/hooks/queries/useGarage';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { GUTTER } from '@/theme/metrics';

import { MotorcycleMenuButton } from './MotorcycleMenuButton';
import { MotorcycleOverview } from './MotorcycleOverview';
import { ServiceEntryRow } from './ServiceEntryRow';

export function MotorcycleDetail({ motorcycle }: { motorcycle: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const { entries, query } = useServiceEntries(motorcycle);
  return (
    <Page>
      <PageHeader
        eyebrow={`${t('garage.title')} · ${motorcycle.year}`}
        title={formatMotorcycleName(motorcycle)}
        actions={<MotorcycleMenuButton motorcycle={motorcycle} />}
      />
      <OfflineNotice />
      {query.isRefetchError && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t('garage.logIncomplete')}
          style={styles.notice}
        >
          <ActionButton
            label={t('common.retry')}
            appearance="link"
            size="compact"
            onPress={query.refetch}
          />
        </Notice>
      )}
      <PagedList
        items={entries}
        query={query}
        ListHeaderComponent={<MotorcycleOverview motorcycle={motorcycle} />}
        renderItem={({ item }) => <ServiceEntryRow motorcycleId={motorcycle.id} entry={item} />}
        skeleton={<SkeletonRows pictureSize={ICON_TILE_SIZE} />}
        emptyState={
          <Typography color="textSubtle" align="center" style={styles.empty}>
            {t('garage.entry.empty')}
          </Typography>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: GUTTER },
  empty: { padding: GUTTER },
});
