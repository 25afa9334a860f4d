import type { PositionPrecision } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountRuntime } from '@/hooks/useAccount';
import { requestConfirmation } from '@/store/confirmationStore';

import { RiderNotice } from './RiderNotice';

/** Tells a sharing rider that the others do not see where they are, and offers to show it. */
export function PrivacyZoneNotice({ precision }: { precision: PositionPrecision }): ReactNode {
  const { t } = useTranslation();
  const { positionSharing } = useAccountRuntime();
  if (precision !== 'hidden' && precision !== 'meeting_point') return null;

  async function confirmReveal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('events.zones.revealTitle'),
      message: t('events.zones.revealMessage'),
      confirmLabel: t('events.zones.reveal'),
    });
    if (isConfirmed) positionSharing.revealPosition();
  }

  return (
    <RiderNotice
      kind="info"
      icon="shield"
      title={t(`events.zones.${precision}.title`)}
      details={[t('events.zones.revealHint')]}
      onPress={confirmReveal}
    />
  );
}
