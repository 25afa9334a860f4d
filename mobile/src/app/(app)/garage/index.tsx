import { MAX_MOTORCYCLE_COUNT } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OwnMotorcycleCard } from '@/components/garage/OwnMotorcycleCard';
import { useGarageTexts } from '@/components/garage/useGarageTexts';
import { ActionButton } from '@/components/ui/ActionButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useGarage } from '@/hooks/queries/useGarage';
import { useAccount } from '@/hooks/useAccount';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

export default function GarageScreen(): ReactNode {
  const { t } = useTranslation();
  const { username } = useAccount();
  const { formatDistance } = useGarageTexts();
  const { motorcycles, query } = useGarage();
  const isFull = motorcycles.length >= MAX_MOTORCYCLE_COUNT;
  return (
    <Page>
      <PageHeader eyebrow={`@${username}`} title={t('garage.title')} />
      <OfflineNotice />
      <ScrollView contentContainerStyle={styles.content}>
        {motorcycles.map((motorcycle) => (
          <OwnMotorcycleCard
            key={motorcycle.id}
            isLarge
            motorcycle={motorcycle}
            eyebrow={`${motorcycle.year} · ${formatDistance(motorcycle.odometerKm)}`}
            onPress={() => router.push(`/garage/${motorcycle.id}`)}
          />
        ))}
        {query.data === undefined && (
          <QueryFallback
            query={query}
            skeleton={<Skeleton height={280} borderRadius={CORNER.card} />}
          />
        )}
        {query.data !== undefined && motorcycles.length === 0 && (
          <StatusMessage
            icon="tool"
            title={t('garage.emptyTitle')}
            message={t('garage.emptyMessage')}
          />
        )}
        {motorcycles.length > 0 && (
          <Typography variant="caption" color="textSubtle" align="center">
            {isFull
              ? t('garage.errors.too_many_motorcycles', { maximum: MAX_MOTORCYCLE_COUNT })
              : t('garage.privacyNote')}
          </Typography>
        )}
      </ScrollView>
      <PageFooter>
        <ActionButton
          label={t('garage.add')}
          icon="plus"
          isDisabled={isFull}
          onPress={() => router.push('/garage/new')}
        />
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, gap: SPACE.x3 },
});
