import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportForm } from '@/components/support/SupportForm';
import { FormPage } from '@/components/ui/FormPage';

export default function ContactSupportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormPage eyebrow={t('support.title')} title={t('support.contact')}>
      <SupportForm />
    </FormPage>
  );
}
