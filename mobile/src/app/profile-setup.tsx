import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAccountRow } from '@/components/accountData/DeleteAccountRow';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { FormPage } from '@/components/ui/FormPage';

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormPage isRoot eyebrow={t('profile.setupEyebrow')} title={t('profile.setupTitle')}>
      <ProfileForm submitLabel={t('profile.setupSubmit')} />
      <View>
        <SignOutRow />
        <DeleteAccountRow />
      </View>
    </FormPage>
  );
}
