import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentForm } from '@/components/auth/ConsentForm';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { FormPage } from '@/components/ui/FormPage';
import { Typography } from '@/components/ui/Typography';
import { useSignUpMutation } from '@/hooks/queries/useAuthMutations';
import { useSignUpStore } from '@/store/signUpStore';

function SignUpForm({ birthDate }: { birthDate: string }): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUpMutation(birthDate);
  return (
    <>
      <Typography color="textSubtle">{t('auth.signUp.intro')}</Typography>
      <CredentialsForm
        purpose="signUp"
        mutation={signUp}
        onSubmit={(credentials) =>
          signUp.mutate(credentials, { onSuccess: () => router.push('/enter-code') })
        }
      />
    </>
  );
}

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  // Null when another rider has used this phone since Welcome, so consent is asked again.
  const birthDate = useSignUpStore((progress) => progress.birthDate);
  return (
    <FormPage eyebrow={t('common.appName')} title={t('auth.signUp.title')}>
      {birthDate ? <SignUpForm birthDate={birthDate} /> : <ConsentForm />}
    </FormPage>
  );
}
