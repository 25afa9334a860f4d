import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import type { LocationProblem } from '@/device/LocationProvider';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  /** One sentence on why this screen needs location. */
  reason: string;
}

export function LocationProblemNotice({ problem, reason }: LocationProblemNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="map-pin"
      title={t(`common.location.${problem}.title`)}
      message={`${reason} ${t(`common.location.${problem}.fix`)}`}
    >
      <OpenSettingsButton />
    </Notice>
  );
}
