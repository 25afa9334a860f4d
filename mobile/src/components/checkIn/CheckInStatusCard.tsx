import { createCheckInEndText, createExtensionText, type EmergencyContact } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextContactButton } from '@/components/safety/TextContactButton';
import { StatusCard } from '@/components/ui/StatusCard';
import type { CurrentCheckIn } from '@/hooks/queries/useCheckIn';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { getUtcOffsetMinutes } from '@/lib/calendarDates';

import { CHECK_IN_APPEARANCES } from './statusAppearances';

/** The check-in's status, with the composer for an answer that the server has not confirmed. */
export function CheckInStatusCard({ checkIn }: { checkIn: CurrentCheckIn }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { telephony } = useServices();
  const username = useAccount().username ?? '';
  const contacts = useEmergencyContacts() ?? [];
  const { state, status, arriveByMs } = checkIn;
  const time = formatter.formatDate(arriveByMs, 'time');

  function openComposer({ phoneE164, language }: EmergencyContact): Promise<void> {
    const facts = { username, arriveByMs, utcOffsetMinutes: getUtcOffsetMinutes(arriveByMs) };
    const text =
      state === 'armed'
        ? createExtensionText(facts, language)
        : createCheckInEndText(username, language);
    return telephony.openSmsComposer(phoneE164, text);
  }

  return (
    <>
      <StatusCard
        {...CHECK_IN_APPEARANCES[status]}
        title={t(`checkIn.status.${status}.title`)}
        message={t(`checkIn.status.${status}.message`, { time })}
      />
      {status === 'unconfirmed' &&
        contacts.map((contact) => (
          <TextContactButton
            key={contact.id}
            name={contact.name}
            openComposer={() => openComposer(contact)}
          />
        ))}
    </>
  );
}
