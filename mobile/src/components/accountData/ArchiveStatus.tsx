import type { DataExport } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useStartExportMutation } from '@/hooks/queries/useDataExport';
import { useErrorToast } from '@/hooks/useErrorText';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { ArchiveCard } from './ArchiveCard';
import { ReadyArchiveCard } from './ReadyArchiveCard';

export function ArchiveStatus({ dataExport }: { dataExport: DataExport | null }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showError = useErrorToast();
  const startExport = useStartExportMutation();

  if (dataExport?.state === 'ready') {
    return (
      <>
        <ReadyArchiveCard key={dataExport.id} dataExport={dataExport} />
        <ActionButton
          label={t('settings.export.prepareAgain')}
          appearance="link"
          size="compact"
          isBusy={startExport.isPending}
          onPress={() => startExport.mutate(undefined, { onError: showError })}
          style={styles.link}
        />
      </>
    );
  }
  const state = dataExport?.state ?? 'none';
  return (
    <ArchiveCard
      label={t('settings.export.file')}
      title={t(`settings.export.${state}.title`)}
      caption={t(`settings.export.${state}.caption`)}
      error={startExport.error}
    >
      {state === 'preparing' ? (
        <ActivityIndicator size="large" color={colors.highlight} aria-label={t('common.loading')} />
      ) : (
        <ActionButton
          label={t(state === 'failed' ? 'common.retry' : 'settings.export.prepare')}
          icon="archive"
          appearance="highlighted"
          isBusy={startExport.isPending}
          onPress={startExport.mutate}
        />
      )}
    </ArchiveCard>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', marginTop: SPACE.x1, marginBottom: -SPACE.x4 },
});
