import { supportEndpoints } from '@kelok/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { showToast } from '@/store/toastStore';

export function SupportAddressRow(): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useAppRuntime();
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['supportAddress'],
    queryFn: () => publicApi.call(supportEndpoints.getAddress, {}),
  });

  function writeToSupport(): void {
    if (!data) return void refetch();
    Linking.openURL(`mailto:${data.email}`).catch(() =>
      showToast(t('moderation.status.noMailApp', data)),
    );
  }

  return (
    <ListRow
      icon="mail"
      label={t('moderation.status.appeal')}
      description={data?.email ?? t(isLoading ? 'common.loading' : 'common.errors.unreachable')}
      trailingIcon={data ? 'external-link' : 'refresh-cw'}
      onPress={writeToSupport}
    />
  );
}
