import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';
import { VerifyEmailForm } from '@/components/auth/VerifyEmailForm';
import { FormPage } from '@/components/ui/FormPage';
import { Typography } from '@/components/ui/Typography';
import { useSignUpStore } from '@/store/signUpStore';

export default function EnterCodeScreen(): ReactNode {
  const { t } = useTranslation();
  // Keeps the first value, because a correct code clears the stored one before the screen closes.
  const [challenge] = useState(useSignUpStore((progress) => progress.challenge));
  if (!challenge) return <Redirect href="/sign-in" />;

  const { purpose, challengeId, email } = challenge;
  return (
    <FormPage eyebrow={t('auth.code.eyebrow')} title={t('auth.code.title')}>
      <Typography color="textSubtle">{t(`auth.code.intro.${purpose}`, { email })}</Typography>
      {purpose === 'signUp' ? (
        <VerifyEmailForm challengeId={challengeId} />
      ) : (
        <ResetPasswordForm challengeId={challengeId} />
      )}
      <ResendCodeButton challengeId={challengeId} />
    </FormPage>
  );
}
