import {
  canReceiveLinks,
  createAlertText,
  createResolutionText,
  type AlertDelivery,
} from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountRuntime } from '@/hooks/useAccount';
import { createAlertFacts, type LocalAlert } from '@/lib/safety/localAlert';

export const COMPOSER_MUTATION_KEY = ['safety', 'composer'];

interface ComposerButtonProps {
  alert: LocalAlert;
  recipient: AlertDelivery;
}

/** One per contact, because phones send a text to several people as MMS, which needs data. */
export function ComposerButton({
  alert,
  recipient: { name, phoneE164, language },
}: ComposerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { services, safety } = useAccountRuntime();
  const username = useAccount().username ?? '';

  function openComposer(): Promise<void> {
    if (alert.state === 'cancelled') {
      return services.telephony.openSmsComposer(
        phoneE164,
        createResolutionText(username, language),
      );
    }
    safety.alerts.recordComposerUse(alert.id, phoneE164);
    const facts = createAlertFacts(safety.alerts.attachPosition(alert), username);
    const text = createAlertText(facts, { language, hasLink: canReceiveLinks(phoneE164) });
    return services.telephony.openSmsComposer(phoneE164, text);
  }
  const { mutate, isError } = useMutation({
    mutationKey: COMPOSER_MUTATION_KEY,
    mutationFn: openComposer,
  });

  return (
    <>
      <ActionButton
        label={t('safety.textContact', { name })}
        icon="message-square"
        size="glove"
        onPress={mutate}
      />
      {isError && <Notice tone="error" icon="alert-circle" message={t('safety.composerFailed')} />}
    </>
  );
}
