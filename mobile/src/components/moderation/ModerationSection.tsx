import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';
import { useAccount } from '@/hooks/useAccount';

/** A section of Settings, for a suspended rider or a moderator only. */
export function ModerationSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const isSuspended = useSuspensionEnd() !== null;
  if (isSuspended) {
    return (
      <Section title={t('moderation.status.eyebrow')}>
        <ListRow
          icon="pause-circle"
          label={t('moderation.status.suspended.title')}
          onPress={() => router.push('/account-status')}
        />
      </Section>
    );
  }
  if (role !== 'moderator') return null;
  return (
    <Section title={t('moderation.eyebrow')}>
      <ListRow
        icon="flag"
        label={t('moderation.title')}
        onPress={() => router.push('/moderation')}
      />
    </Section>
  );
}
