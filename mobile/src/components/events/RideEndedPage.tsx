import type { GroupEvent } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SosButton } from '@/components/safety/SosButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { navigateBack } from '@/lib/navigateBack';

export function RideEndedPage({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const hasRecording = useRecorderStatus() !== 'idle';
  const message = t('events.live.endedMessage');

  return (
    <Page>
      <PageHeader eyebrow={event.groupName} title={event.title} actions={<SosButton />} />
      <StatusMessage
        icon="flag"
        title={t('events.live.endedTitle')}
        message={hasRecording ? `${message} ${t('events.live.stillRecording')}` : message}
        action={
          hasRecording
            ? { label: t('recorder.backToRide'), onPress: () => router.replace('/recorder') }
            : { label: t('common.done'), onPress: navigateBack }
        }
      />
    </Page>
  );
}
