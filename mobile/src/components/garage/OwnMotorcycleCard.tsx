import { listReminderStatuses } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';

import { GarageCard, type GarageCardCaption, type GarageCardProps } from './GarageCard';
import { useGarageTexts } from './useGarageTexts';

interface OwnMotorcycleCardProps extends Pick<GarageCardProps, 'eyebrow' | 'isLarge' | 'onPress'> {
  motorcycle: GarageMotorcycle;
}

function useCaption(motorcycle: GarageMotorcycle): GarageCardCaption {
  const { t } = useTranslation();
  const { describeStatus } = useGarageTexts();
  const outboxEntry = useFirstOutboxEntry(motorcycle.id);
  const [status] = listReminderStatuses(motorcycle, new Date(useNow(60_000)));
  if (outboxEntry?.failure) return { text: t('common.notSent'), alertIcon: 'alert-circle' };
  if (!status) return { text: t('garage.noReminders') };
  return {
    text: describeStatus(status),
    alertIcon: status.urgency === 'later' ? undefined : 'tool',
  };
}

/** Shows what is due next. */
export function OwnMotorcycleCard({ motorcycle, ...cardProps }: OwnMotorcycleCardProps): ReactNode {
  const caption = useCaption(motorcycle);
  return (
    <GarageCard
      {...cardProps}
      photo={motorcycle.photoUrl}
      title={formatMotorcycleName(motorcycle)}
      caption={caption}
    />
  );
}
