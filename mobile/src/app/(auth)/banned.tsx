import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPage } from '@/components/moderation/StatusPage';
import { useAccountStatusStore } from '@/store/accountStatusStore';

function returnToSignIn(): void {
  useAccountStatusStore.setState({ isBanScreenDue: false });
}

export default function BannedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      status="banned"
      headline={t('moderation.status.banned.headline')}
      action={{ label: t('moderation.status.backToSignIn'), onPress: returnToSignIn }}
    />
  );
}
