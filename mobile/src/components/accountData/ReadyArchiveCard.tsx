import type { DataExport } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useArchiveDownload } from '@/hooks/queries/useDataExport';
import { useFormatter } from '@/hooks/useFormatter';
import { formatByteCount } from '@/i18n/formatByteCount';

import { ArchiveCard } from './ArchiveCard';

export function ReadyArchiveCard({ dataExport }: { dataExport: DataExport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { download, receivedByteCount } = useArchiveDownload(dataExport);
  const size = formatByteCount(formatter, dataExport.byteCount);
  return (
    <ArchiveCard
      label={`${t('settings.export.file')} · ${size}`}
      title={t('settings.export.ready.title')}
      caption={t('settings.export.ready.caption', {
        creationDate: formatter.formatDate(dataExport.createdAt, 'short'),
        expiryDate: formatter.formatDate(dataExport.expiresAt, 'short'),
      })}
      error={download.error}
    >
      {download.isPending ? (
        <>
          <KeepAwake />
          <Typography variant="captionStrong" color="onInk">
            {`${formatByteCount(formatter, receivedByteCount)} / ${size}`}
          </Typography>
          <ProgressBar
            isOnInk
            label={t('settings.export.download')}
            progress={receivedByteCount / dataExport.byteCount}
          />
        </>
      ) : (
        <ActionButton
          label={t(download.isError ? 'common.retry' : 'settings.export.download')}
          icon="download"
          appearance="highlighted"
          onPress={download.mutate}
        />
      )}
    </ArchiveCard>
  );
}
