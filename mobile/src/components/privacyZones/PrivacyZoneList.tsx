import { MAX_HIDDEN_RADIUS_M, MIN_HIDDEN_RADIUS_M } from '@kelok/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { usePrivacyZones } from '@/hooks/queries/usePrivacyZones';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { PrivacyZoneMap } from './PrivacyZoneMap';
import { PrivacyZoneRow } from './PrivacyZoneRow';

export function PrivacyZoneList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { zones, query } = usePrivacyZones();
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedZone = zones.find(({ id }) => id === focusedId) ?? zones[0];
  return (
    <>
      {focusedZone && <PrivacyZoneMap zones={zones} focusedZone={focusedZone} />}
      <FlashList
        data={zones}
        keyExtractor={(zone) => zone.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <PrivacyZoneRow
            zone={item}
            isFocused={item === focusedZone}
            onPress={() => setFocusedId(item.id)}
          />
        )}
        ListHeaderComponent={
          <Typography variant="caption" color="textSubtle" style={styles.explanation}>
            {t('rides.zones.explanation', { minM: MIN_HIDDEN_RADIUS_M, maxM: MAX_HIDDEN_RADIUS_M })}
          </Typography>
        }
        ListEmptyComponent={
          query.data ? (
            <StatusMessage
              icon="shield"
              title={t('rides.zones.emptyTitle')}
              message={t('rides.zones.emptyMessage')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={32} isRound />} />
          )
        }
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  explanation: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
