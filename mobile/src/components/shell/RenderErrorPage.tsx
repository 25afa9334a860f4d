import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function RenderErrorPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <StatusMessage
        icon="tool"
        title={t('common.renderErrorTitle')}
        message={t('common.renderErrorMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Page>
  );
}
