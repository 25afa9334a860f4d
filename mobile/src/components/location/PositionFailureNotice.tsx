import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PositionRequest } from '@/hooks/usePlace';

import { LocationProblemNotice } from './LocationProblemNotice';

export function PositionFailureNotice({ failure }: Pick<PositionRequest, 'failure'>): ReactNode {
  const { t } = useTranslation();
  if (failure === 'noFix')
    return <Notice tone="warning" icon="map-pin" message={t('places.noFix')} />;
  return failure && <LocationProblemNotice problem={failure} reason={t('places.locationReason')} />;
}
