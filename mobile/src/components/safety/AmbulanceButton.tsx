import { getAmbulanceNumber } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useAppRuntime';
import { useCurrentCountry } from '@/hooks/useCurrentCountry';
import { useCurrentFix } from '@/hooks/useLocation';

export function AmbulanceButton({
  appearance,
}: {
  appearance: 'destructive' | 'outlined';
}): ReactNode {
  const { t } = useTranslation();
  const { telephony } = useServices();
  const number = getAmbulanceNumber(useCurrentCountry(), useCurrentFix());
  const { mutate, isError } = useMutation({ mutationFn: () => telephony.openDialer(number) });
  return (
    <>
      {isError && (
        <Notice tone="error" icon="alert-circle" message={t('safety.dialerFailed', { number })} />
      )}
      <ActionButton
        label={t('safety.callAmbulance', { number })}
        icon="phone"
        appearance={appearance}
        size="glove"
        onPress={mutate}
      />
    </>
  );
}
