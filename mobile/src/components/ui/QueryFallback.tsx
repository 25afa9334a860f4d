import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/RequestError';
import { useErrorText } from '@/hooks/useErrorText';

import { StatusMessage } from './StatusMessage';
import { UnavailableMessage } from './UnavailableMessage';

interface QueryFallbackProps {
  query: { error: Error | null; isPaused: boolean; refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: loading, offline, gone or failed. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  if (hasErrorCode(query.error, 'not_found', 'forbidden')) {
    return <UnavailableMessage />;
  }
  if (query.isPaused) {
    return (
      <StatusMessage
        icon="wifi-off"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return (
      <StatusMessage
        icon="alert-circle"
        title={t('common.loadFailedTitle')}
        message={getErrorText(query.error)}
        action={action}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
