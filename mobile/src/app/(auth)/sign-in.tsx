import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { PlatformConsentPage } from '@/components/auth/PlatformConsentPage';
import { PlatformSignInButtons } from '@/components/auth/PlatformSignInButtons';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useSignInMutation } from '@/hooks/queries/useAuthMutations';
import { usePlatformSignIn } from '@/hooks/queries/usePlatformSignIn';
import { useSessionState } from '@/hooks/useAppRuntime';
import { useSignUpStore } from '@/store/signUpStore';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, account } = useSessionState();
  const challenge = useSignUpStore((progress) => progress.challenge);
  const signIn = useSignInMutation();
  const platformFlow = usePlatformSignIn();
  if (platformFlow.needsConsent) return <PlatformConsentPage flow={platformFlow} />;

  return (
    <FormPage isRoot eyebrow={t('common.appName')} title={t('auth.signIn.title')}>
      {status === 'expired' && (
        <Notice tone="info" icon="lock" message={t('auth.signIn.expired')} />
      )}
      {status === 'banned' && (
        <Notice tone="error" icon="slash" message={t('auth.errors.account_banned')} />
      )}
      {challenge && (
        <Notice
          tone="info"
          icon="mail"
          message={t('auth.signIn.pendingCode', { email: challenge.email })}
        >
          <ActionButton
            label={t('auth.code.title')}
            appearance="link"
            size="compact"
            onPress={() => router.push('/enter-code')}
          />
        </Notice>
      )}
      <PlatformSignInButtons flow={platformFlow} />
      <CredentialsForm
        purpose="signIn"
        initialEmail={account?.email}
        mutation={signIn}
        onSubmit={signIn.mutate}
      />
      <ActionButton
        label={t('auth.signIn.forgotPassword')}
        appearance="link"
        size="compact"
        onPress={() => router.push('/forgot-password')}
      />
      <View style={styles.signUp}>
        <Typography variant="subheading" role="heading">
          {t('auth.signIn.newRider')}
        </Typography>
        <ActionButton
          label={t('auth.signUp.title')}
          appearance="outlined"
          onPress={() => router.push('/sign-up')}
        />
      </View>
    </FormPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  signUp: {
    gap: SPACE.x3,
    paddingTop: SPACE.x4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
