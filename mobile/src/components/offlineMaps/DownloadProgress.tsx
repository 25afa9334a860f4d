import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useFreeByteCount } from '@/hooks/queries/useMapRegions';
import { useFormatter } from '@/hooks/useFormatter';
import { RESERVED_BYTE_COUNT } from '@/lib/downloads/downloadFile';
import type { RegionDownload } from '@/lib/maps/regionState';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { formatByteCount } from './formatByteCount';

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
  const styles = useStyles();
  const { region, status, receivedByteCount } = download;
  if (status === 'noSpace')
    return <NoSpaceNotice remainingByteCount={region.byteCount - receivedByteCount} />;
  if (status === 'damaged' || status === 'replaced' || status === 'failed') {
    return <Notice tone="error" icon="alert-circle" message={t(`maps.failures.${status}`)} />;
  }
  const percent = Math.floor((100 * receivedByteCount) / region.byteCount);
  const isStalled = status === 'paused' || status === 'waiting';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={region.name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, isStalled && styles.stalled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: CORNER.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: CORNER.pill, backgroundColor: colors.accent },
  stalled: { backgroundColor: colors.controlBorder },
}));
