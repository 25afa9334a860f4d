import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordForm } from '@/components/auth/ChangePasswordForm';
import { FormPage } from '@/components/ui/FormPage';
import { Typography } from '@/components/ui/Typography';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormPage eyebrow={t('settings.security.title')} title={t('settings.password.title')}>
      <Typography color="textSubtle">{t('settings.password.intro')}</Typography>
      <ChangePasswordForm />
    </FormPage>
  );
}
