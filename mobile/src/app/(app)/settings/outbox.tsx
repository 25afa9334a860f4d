import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxList } from '@/components/outbox/OutboxList';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('settings.title')} title={t('outbox.title')} />
      <OutboxList />
    </Page>
  );
}
