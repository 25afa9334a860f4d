import { COUNTDOWN_DURATION_MS } from '@kelok/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownPage } from '@/components/safety/CountdownPage';
import { TestPreview } from '@/components/safety/TestPreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { useAccountRuntime } from '@/hooks/useAccount';
import { navigateBack } from '@/lib/navigateBack';
import type { LocalAlert } from '@/lib/safety/localAlert';

export default function RehearsalScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    safety,
    services: { clock },
  } = useAccountRuntime();
  const [deadlineMs] = useState(() => clock.now() + COUNTDOWN_DURATION_MS);
  const [preview, setPreview] = useState<LocalAlert | null>(null);
  const showPreview = useCallback(() => setPreview(safety.alerts.createAlert('crash')), [safety]);

  useFocusEffect(
    useCallback(() => {
      if (preview) return;
      void safety.refreshPosition();
      safety.signals.setRehearsing(true);
      const cancelTimer = clock.startTimer(showPreview, deadlineMs - clock.now());
      return () => {
        cancelTimer();
        safety.signals.setRehearsing(false);
      };
    }, [clock, deadlineMs, preview, safety, showPreview]),
  );

  if (!preview)
    return (
      <CountdownPage
        isRehearsal
        deadlineMs={deadlineMs}
        onCancel={navigateBack}
        onSend={showPreview}
      />
    );
  return (
    <FormPage eyebrow={t('safety.rehearsal.eyebrow')} title={t('safety.test.title')}>
      <TestPreview alert={preview} />
      <ActionButton label={t('common.done')} onPress={navigateBack} />
    </FormPage>
  );
}
