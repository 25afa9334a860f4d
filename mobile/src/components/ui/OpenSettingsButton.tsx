import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';

import { ActionButton } from './ActionButton';

/** Opens the app's page in the system's settings. */
export function OpenSettingsButton({
  appearance = 'link',
}: {
  appearance?: 'link' | 'outlined';
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();

  return (
    <ActionButton
      label={t('common.openSettings')}
      appearance={appearance}
      size="compact"
      onPress={() => services.openAppSettings().catch(showError)}
    />
  );
}
