import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArchiveContents } from '@/components/accountData/ArchiveContents';
import { ArchiveStatus } from '@/components/accountData/ArchiveStatus';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDataExportQuery } from '@/hooks/queries/useDataExport';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

export default function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDataExportQuery();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width="100%" height={184} borderRadius={CORNER.card} />
    </View>
  );
  return (
    <SettingsPage title={t('settings.export.title')}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <ArchiveStatus dataExport={query.data} />
      )}
      <ArchiveContents />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER, paddingTop: SPACE.x4 },
});
