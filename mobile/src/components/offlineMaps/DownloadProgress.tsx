import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFreeByteCount } from '@/hooks/queries/useMapRegions';
import { useFormatter } from '@/hooks/useFormatter';
import { formatByteCount } from '@/i18n/formatByteCount';
import { RESERVED_BYTE_COUNT } from '@/lib/downloads/downloadFile';
import type { RegionDownload } from '@/lib/maps/regionState';

function NoSpaceNotice({ remainingByteCount }: { remainingByteCount: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const missingByteCount = remainingByteCount + RESERVED_BYTE_COUNT - (useFreeByteCount() ?? 0);
  if (missingByteCount <= 0)
    return <Notice tone="info" icon="hard-drive" message={t('maps.spaceFreed')} />;
  return (
    <Notice
      tone="error"
      icon="hard-drive"
      title={t('maps.noSpaceTitle')}
      message={t('maps.noSpaceMessage', { size: formatByteCount(formatter, missingByteCount) })}
    />
  );
}

/** A download's progress bar, or the reason why it stopped. */
export function DownloadProgress({ download }: { download: RegionDownload }): ReactNode {
  const { t } = useTranslation();
  const { region, status, receivedByteCount } = download;
  if (status === 'noSpace')
    return <NoSpaceNotice remainingByteCount={region.byteCount - receivedByteCount} />;
  if (status === 'damaged' || status === 'replaced' || status === 'failed') {
    return <Notice tone="error" icon="alert-circle" message={t(`maps.failures.${status}`)} />;
  }
  return (
    <ProgressBar
      label={region.name}
      progress={receivedByteCount / region.byteCount}
      isStalled={status === 'paused' || status === 'waiting'}
    />
  );
}
