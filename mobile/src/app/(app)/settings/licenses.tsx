import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenseList } from '@/components/settings/LicenseList';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader eyebrow={t('settings.title')} title={t('settings.licenses.title')} />
      <LicenseList />
    </Page>
  );
}
