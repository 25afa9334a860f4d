import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import type { LocationProblem } from '@/device/LocationProvider';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  /** One sentence on why this screen needs location. */
  reason: string;
}

export function LocationProblemNotice({ problem, reason }: LocationProblemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();
  return (
    <Notice
      tone="warning"
      icon="map-pin"
      title={t(`common.location.${problem}.title`)}
      message={`${reason} ${t(`common.location.${problem}.fix`)}`}
    >
      <ActionButton
        label={t('common.openSettings')}
        appearance="link"
        size="compact"
        onPress={() => services.openAppSettings().catch(showError)}
      />
    </Notice>
  );
}
