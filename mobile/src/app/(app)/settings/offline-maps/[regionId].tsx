import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useInstalledRegions } from '@/hooks/queries/useMapRegions';
import { useTheme } from '@/theme/useTheme';

export default function RegionPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { regionId } = useLocalSearchParams<{ regionId: string }>();
  const region = useInstalledRegions().find(({ id }) => id === regionId);
  if (!region) return <Redirect href="/settings/offline-maps" />;

  const { west, south, east, north } = region.bounds;
  const outline = [
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
    { lat: south, lng: west },
    { lat: north, lng: west },
  ];
  return (
    <Page>
      <PageHeader eyebrow={t('maps.title')} title={region.name} />
      <RouteMap
        region={region}
        focus={{ positions: outline }}
        lines={[{ id: 'bounds', segments: [outline], color: colors.accent }]}
        style={styles.map}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
