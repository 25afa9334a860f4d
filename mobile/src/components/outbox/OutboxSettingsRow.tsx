import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';

export function OutboxSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const count = useOutboxEntries().length;
  return (
    <ListRow
      icon="upload-cloud"
      label={t('outbox.title')}
      description={count > 0 ? t('outbox.unsent', { count }) : t('outbox.emptyTitle')}
      onPress={() => router.push('/settings/outbox')}
    />
  );
}
