import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/profile/ProfileForm';
import { FormPage } from '@/components/ui/FormPage';
import { navigateBack } from '@/lib/navigateBack';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormPage eyebrow={t('settings.account')} title={t('profile.edit')}>
      <ProfileForm submitLabel={t('common.save')} onSaved={navigateBack} />
    </FormPage>
  );
}
