import {
  canReceiveLinks,
  createAlertText,
  createResolutionText,
  type AlertDelivery,
} from '@kelok/core';
import type { ReactNode } from 'react';

import { useAccount, useAccountRuntime } from '@/hooks/useAccount';
import { createAlertFacts, type LocalAlert } from '@/lib/safety/localAlert';

import { TextContactButton } from './TextContactButton';

interface ComposerButtonProps {
  alert: LocalAlert;
  recipient: AlertDelivery;
}

export function ComposerButton({
  alert,
  recipient: { name, phoneE164, language },
}: ComposerButtonProps): ReactNode {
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

  return <TextContactButton name={name} openComposer={openComposer} />;
}
