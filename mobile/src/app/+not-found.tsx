import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { navigateBack } from '@/lib/navigateBack';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <StatusMessage
        icon="compass"
        title={t('common.unavailableTitle')}
        message={t('common.errors.not_found')}
        action={{ label: t('common.back'), onPress: navigateBack }}
      />
    </Page>
  );
}
