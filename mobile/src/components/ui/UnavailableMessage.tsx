import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from './StatusMessage';

export function UnavailableMessage(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="eye-off"
      title={t('common.unavailableTitle')}
      message={t('common.errors.not_found')}
    />
  );
}
