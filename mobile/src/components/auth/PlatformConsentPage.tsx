import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { Typography } from '@/components/ui/Typography';
import type { PlatformSignInFlow } from '@/hooks/queries/usePlatformSignIn';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { ConsentForm } from './ConsentForm';

export function PlatformConsentPage({ flow }: { flow: PlatformSignInFlow }): ReactNode {
  const { t } = useTranslation();
  useAndroidBack(flow.cancelConsent);
  return (
    <FormPage isRoot eyebrow={t('common.appName')} title={t('auth.signUp.title')}>
      <Typography color="textSubtle">{t('auth.errors.consent_required')}</Typography>
      <ConsentForm onComplete={flow.resumeWithConsent} />
      <ActionButton
        label={t('common.cancel')}
        appearance="link"
        size="compact"
        onPress={flow.cancelConsent}
      />
    </FormPage>
  );
}
