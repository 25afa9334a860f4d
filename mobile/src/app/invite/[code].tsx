import { inviteCodeSchema } from '@kelok/core';
import { router, useFocusEffect, useLocalSearchParams, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionState } from '@/hooks/useAppRuntime';
import { usePendingInviteStore } from '@/store/pendingInviteStore';
import { useSignUpStore } from '@/store/signUpStore';
import { showToast } from '@/store/toastStore';

/** The router ignores a path that is protected in the current state of the session. */
function useFirstScreenPath(): Href {
  const { status, account } = useSessionState();
  const hasCompletedWelcome = useSignUpStore((progress) => progress.hasCompletedWelcome);
  if (status !== 'signedIn') return hasCompletedWelcome ? '/sign-in' : '/welcome';
  return account?.username ? '/groups' : '/profile-setup';
}

/** The target of `kelok://invite/<code>`. It keeps the code until a rider is signed in. */
export default function InviteLinkScreen(): null {
  const { t } = useTranslation();
  const code = inviteCodeSchema.safeParse(useLocalSearchParams().code).data;
  const isSignedIn = useSessionState().status === 'signedIn';
  const firstScreenPath = useFirstScreenPath();

  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(firstScreenPath);

      if (!code) return showToast(t('groups.errors.invite_code_not_found'));
      usePendingInviteStore.setState({ code });
      if (!isSignedIn) showToast(t('groups.code.signInFirst'));
    }, [code, firstScreenPath, isSignedIn, t]),
  );
  return null;
}
