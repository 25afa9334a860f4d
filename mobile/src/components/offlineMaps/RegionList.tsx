import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FigureColumns } from '@/components/ui/FigureColumns';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useFreeByteCount, useOfferedRegionsQuery } from '@/hooks/queries/useMapRegions';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createByteFigure } from '@/i18n/formatByteCount';
import { listRegionItems, type OfflineMapsState, type RegionItem } from '@/lib/maps/regionState';
import { GUTTER, SPACE } from '@/theme/metrics';

import { REGION_TILE_SIZE, RegionRow } from './RegionRow';

function StorageFigures({ installed, downloads }: OfflineMapsState): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const freeByteCount = useFreeByteCount();
  const usedByteCount =
    installed.reduce((sum, { byteCount }) => sum + byteCount, 0) +
    downloads.reduce((sum, { receivedByteCount }) => sum + receivedByteCount, 0);
  const freeFigure =
    freeByteCount === null
      ? { value: formatter.formatNumber(null) }
      : createByteFigure(formatter, freeByteCount);
  return (
    <FigureColumns
      columns={[
        { label: t('maps.figures.regions'), value: formatter.formatNumber(installed.length) },
        { label: t('maps.figures.used'), ...createByteFigure(formatter, usedByteCount) },
        { label: t('maps.figures.free'), ...freeFigure },
      ]}
    />
  );
}

function RegionSection({ title, items }: { title: string; items: RegionItem[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <RegionRow key={item.region.id} item={item} />
      ))}
    </Section>
  );
}

export function RegionList(): ReactNode {
  const { t } = useTranslation();
  const query = useOfferedRegionsQuery();
  const state = useStore(useAccountRuntime().offlineMaps.store);
  const items = listRegionItems(query.data ?? [], state);
  const refreshProps = usePullToRefresh(query);

  if (query.data && items.length === 0) {
    return (
      <StatusMessage
        icon="map"
        title={t('maps.emptyTitle')}
        message={t('maps.emptyMessage')}
        action={{ label: t('common.checkAgain'), onPress: refreshProps.onRefresh }}
      />
    );
  }
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <StorageFigures {...state} />
      <Typography color="textSubtle" style={styles.paragraph}>
        {t('maps.introduction')}
      </Typography>
      <RegionSection
        title={t('maps.installedSection')}
        items={items.filter(({ installed }) => installed)}
      />
      <RegionSection
        title={t('maps.offeredSection')}
        items={items.filter(({ installed }) => !installed)}
      />
      {!query.data && (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={REGION_TILE_SIZE} />} />
      )}
      {items.length > 0 && (
        <Typography variant="caption" color="textSubtle" style={styles.paragraph}>
          {t('maps.licence')}
        </Typography>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.x8 },
  paragraph: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
});
