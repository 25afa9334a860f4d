import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import type { RegionItem } from '@/lib/maps/regionState';
import { requestConfirmation } from '@/store/confirmationStore';

import { RegionMenuButton } from './RegionMenuButton';

export function RegionActions({ region, installed, download }: RegionItem): ReactNode {
  const { t } = useTranslation();
  const { offlineMaps } = useAccountRuntime();
  const showError = useErrorToast();
  const { id, name } = region;

  function renderStartButton(action: 'download' | 'update' | 'resume' | 'retry'): ReactNode {
    return (
      <IconButton
        icon={action === 'update' || action === 'retry' ? 'refresh-cw' : 'download'}
        label={t(`maps.actions.${action}`, { name })}
        appearance="filled"
        onPress={() => void offlineMaps.startDownload(region)}
      />
    );
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed =
      !download?.receivedByteCount ||
      (await requestConfirmation({
        title: t('maps.cancelTitle'),
        message: t('maps.cancelMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) await offlineMaps.cancelDownload(id);
  }

  if (download?.status === 'verifying') return null;
  if (download?.status === 'downloading' || download?.status === 'waiting') {
    return (
      <IconButton
        icon="pause"
        label={t('maps.actions.pause', { name })}
        onPress={() => void offlineMaps.pauseDownload(id)}
      />
    );
  }
  if (download) {
    return (
      <>
        <IconButton
          icon="x"
          label={t('maps.actions.cancel', { name })}
          onPress={() => void confirmCancellation().catch(showError)}
        />
        {renderStartButton(download.status === 'paused' ? 'resume' : 'retry')}
      </>
    );
  }
  if (!installed) return renderStartButton('download');
  return (
    <>
      <RegionMenuButton region={installed} />
      {installed.checksum !== region.checksum && renderStartButton('update')}
    </>
  );
}
