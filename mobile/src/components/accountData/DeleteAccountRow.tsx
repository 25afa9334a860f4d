import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { username } = useAccount();
  return (
    <ListRow
      icon="trash-2"
      label={t('settings.deletion.title')}
      isDestructive
      onPress={() => router.push(username ? '/settings/delete-account' : '/delete-account')}
    />
  );
}
